import { randomUUID } from 'node:crypto';
import { getToday } from '@hakobicho/domain/dates';
import { z } from 'zod';

const STRING_EXAMPLES = {
  date: getToday(),
  'date-time': new Date().toISOString(),
  email: 'someone@example.com',
};

function buildString(schema, name, knownIds) {
  if (schema.format === 'uuid') return knownIds[name.replace(/s$/, '')] ?? randomUUID();
  return STRING_EXAMPLES[schema.format] ?? 'テスト'.padEnd(schema.minLength ?? 0, 'ア');
}

function buildValue(schema, name, knownIds) {
  const [firstVariant] = schema.anyOf ?? schema.oneOf ?? schema.allOf ?? [];
  if (firstVariant) return buildValue(firstVariant, name, knownIds);
  const literal = schema.const ?? schema.enum?.[0] ?? schema.examples?.[0];
  if (literal !== undefined) return literal;
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([key, property]) => [
          key,
          buildValue(property, key, knownIds),
        ]),
      );
    case 'array':
      return (schema.prefixItems ?? Array(schema.minItems || 1).fill(schema.items)).map((item) =>
        buildValue(item, name, knownIds),
      );
    case 'string':
      return buildString(schema, name, knownIds);
    case 'integer':
    case 'number':
      return name === 'year' ? 2026 : Math.max(0, Math.ceil(schema.minimum ?? 0));
    case 'boolean':
      return schema.default ?? true;
    default:
      return null;
  }
}

/**
 * Builds a value that sets every field of `schema`, except optional fields that break a cross-field rule.
 * A UUID field takes the entry of `knownIds` with its name.
 */
export function buildExample(schema: z.ZodType | undefined, knownIds: Record<string, string>) {
  if (!schema) return undefined;
  const jsonSchema = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  let example = buildValue(jsonSchema, '', knownIds);
  // With a fixed id, only the first of several requests would have an effect.
  if (!jsonSchema.required?.includes('id')) delete example.id;
  for (const { path } of schema.safeParse(example).error?.issues ?? []) {
    if (!jsonSchema.required?.includes(path[0])) example = { ...example, [path[0]]: undefined };
  }
  return example;
}

/** The path of `value` itself and of everything nested in it. */
export function listPaths(value, path = []) {
  if (typeof value !== 'object' || value === null) return [path];
  return [path, ...Object.entries(value).flatMap(([key, child]) => listPaths(child, [...path, key]))];
}

export function replaceAtPath(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(Array.isArray(value) ? [] : {}, value, {
    [key]: replaceAtPath(value[key], rest, replacement),
  });
}
