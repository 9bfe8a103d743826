import { randomUUID } from 'node:crypto';
import { allRoutes } from '@hakobicho/domain/contract/index';
import { assignmentRoutes } from '@hakobicho/domain/contract/monthEnd/assignments';
import type { Page } from '@hakobicho/domain/contract/records';
import { getParamNames, type Route } from '@hakobicho/domain/contract/route';
import { getToday } from '@hakobicho/domain/dates';
import { z } from 'zod';
import type { Actor } from './actors';
import type { Sample } from './sample/business';

type JsonSchema = z.core.JSONSchema.JSONSchema;

/** Record ids by the name of the field that references them. */
type KnownIds = Record<string, string | undefined>;

const SAMPLE_YEAR = 2026;
const STRINGS_BY_FORMAT: Record<string, string> = {
  date: getToday(),
  'date-time': new Date().toISOString(),
  email: 'someone@example.com',
};

export async function getSampleIds({ owner, drivers, clients, vehicles }: Sample): Promise<KnownIds> {
  return {
    clientId: clients.carrier.id,
    vehicleId: vehicles[0].id,
    userId: drivers[0].user.id,
    driverUserId: drivers[0].user.id,
    conductorUserId: owner.user.id,
    assignmentId: (await owner.call(assignmentRoutes.list)).items[0]?.id,
  };
}

function buildValue(schema: JsonSchema, name: string, knownIds: KnownIds): unknown {
  const buildChild = (child: unknown, childName = name): unknown =>
    buildValue(child as JsonSchema, childName, knownIds);
  const [firstVariant] = schema.anyOf ?? schema.oneOf ?? schema.allOf ?? [];
  if (firstVariant) return buildChild(firstVariant);
  const literal = schema.const ?? schema.enum?.[0] ?? schema.examples?.[0];
  if (literal !== undefined) return literal;
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([key, child]) => [key, buildChild(child, key)]),
      );
    case 'array':
      return (schema.prefixItems ?? Array<unknown>(schema.minItems || 1).fill(schema.items)).map((item) =>
        buildChild(item),
      );
    case 'string':
      if (schema.format === 'uuid') return knownIds[name.replace(/s$/, '')] ?? randomUUID();
      return STRINGS_BY_FORMAT[schema.format ?? ''] ?? 'テスト'.padEnd(schema.minLength ?? 0, 'ア');
    case 'integer':
    case 'number':
      return name === 'year' ? SAMPLE_YEAR : Math.max(0, Math.ceil(schema.minimum ?? 0));
    case 'boolean':
      return schema.default ?? true;
    default:
      return null;
  }
}

/** Builds a value that sets every field of `schema`, except optional fields that break a cross-field rule. */
export function buildExample(
  schema: z.ZodType | undefined,
  knownIds: KnownIds,
): Record<string, unknown> | undefined {
  if (!schema) return undefined;
  const jsonSchema = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  const example = buildValue(jsonSchema, '', knownIds) as Record<string, unknown>;
  const invalidFields = (schema.safeParse(example).error?.issues ?? []).map(({ path }) => path[0]);
  // With a fixed id, only the first of several requests would have an effect.
  const omittedFields = ['id', ...invalidFields].filter(
    (field) => !jsonSchema.required?.includes(String(field)),
  );
  return Object.fromEntries(Object.entries(example).filter(([field]) => !omittedFields.includes(field)));
}

/** Path parameters for `route`. `id` is that of a record in the matching list, when there is one. */
export async function findParams(
  actor: Actor,
  route: Route,
  knownIds: KnownIds,
): Promise<Record<string, string>> {
  const listRoute = allRoutes.find(
    ({ method, path }) => method === 'GET' && route.path.startsWith(`${path}/:id`),
  );
  const page = (listRoute && (await actor.call(listRoute))) as Partial<Page<{ id: string }>> | undefined;
  const values: KnownIds = {
    ...knownIds,
    businessId: actor.businessId,
    year: String(SAMPLE_YEAR),
    id: page?.items?.[0]?.id,
  };
  return Object.fromEntries(getParamNames(route).map((name) => [name, values[name] ?? randomUUID()]));
}
