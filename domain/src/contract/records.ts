import { z } from 'zod';
import { id, optionalText, wholeNumber } from './fields';
import { BUSINESS_PATH, noReply } from './route';

export const MAX_PAGE_SIZE = 100;

export const pageQuery = z.object({
  cursor: id.optional(),
  limit: wholeNumber(1, MAX_PAGE_SIZE).default(20),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageSchema<Item extends z.ZodType>(item: Item): z.ZodType<Page<z.output<Item>>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** Why a record is changed or deleted, for its history. */
export const reasonQuery = z.object({ reason: optionalText(200) });

type WithId<Input extends z.ZodType> = z.ZodType<
  z.output<Input> & { id?: string },
  z.input<Input> & { id?: string }
>;

/** Adds the client-generated `id` that makes a request idempotent. */
export function withOptionalId<Input extends z.ZodObject>(input: Input): WithId<Input> {
  return (input as z.ZodObject).safeExtend({ id: id.optional() }) as unknown as WithId<Input>;
}

type BusinessAccess = 'member' | 'admin';

interface RecordType {
  path: `/${string}`;
  read: BusinessAccess;
  write: BusinessAccess;
  input: z.ZodObject;
  record: z.ZodType;
  /** `pageQuery`, extended with the list's filters. */
  listQuery: z.ZodType;
}

type ListPath<Type extends RecordType> = `${typeof BUSINESS_PATH}${Type['path']}`;
type RecordPath<Type extends RecordType> = `${ListPath<Type>}/:id`;

type RecordRoutes<Type extends RecordType> = {
  list: {
    method: 'GET';
    path: ListPath<Type>;
    access: Type['read'];
    query: Type['listQuery'];
    reply: z.ZodType<Page<z.output<Type['record']>>>;
  };
  get: { method: 'GET'; path: RecordPath<Type>; access: Type['read']; reply: Type['record'] };
  create: {
    method: 'POST';
    path: ListPath<Type>;
    access: Type['write'];
    body: WithId<Type['input']>;
    reply: Type['record'];
  };
  update: {
    method: 'PUT';
    path: RecordPath<Type>;
    access: Type['write'];
    query: typeof reasonQuery;
    body: Type['input'];
    reply: Type['record'];
  };
  remove: {
    method: 'DELETE';
    path: RecordPath<Type>;
    access: Type['write'];
    query: typeof reasonQuery;
    reply: typeof noReply;
  };
};

/** The five routes of a record type that belongs to a business. */
export function defineRecordRoutes<const Type extends RecordType>(type: Type): RecordRoutes<Type> {
  const { read, write, input, record: reply, listQuery } = type;
  const listPath: ListPath<Type> = `${BUSINESS_PATH}${type.path as Type['path']}`;
  const itemPath: RecordPath<Type> = `${listPath}/:id`;
  return {
    list: {
      method: 'GET',
      path: listPath,
      access: read,
      query: listQuery,
      reply: pageSchema<Type['record']>(reply),
    },
    get: { method: 'GET', path: itemPath, access: read, reply },
    create: {
      method: 'POST',
      path: listPath,
      access: write,
      body: withOptionalId<Type['input']>(input),
      reply,
    },
    update: { method: 'PUT', path: itemPath, access: write, query: reasonQuery, body: input, reply },
    remove: { method: 'DELETE', path: itemPath, access: write, query: reasonQuery, reply: noReply },
  };
}
