import { z } from 'zod';
import type { Feature } from '../plans';

export const API_PREFIX = '/api/v1';
export const BUSINESS_PATH = '/businesses/:businessId';

/** Who may call: anyone, anyone signed in, any member of the business in the path, or its admin. */
export type Access = 'public' | 'user' | 'member' | 'admin';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** A parameter named `id` or `…Id` is a UUID. */
  path: string;
  access: Access;
  /** The business's plan must include this. */
  feature?: Feature;
  /** Also authorizes a driver who has been removed from the business. */
  formerMembers?: boolean;
  /** Raises the limit on the size of the request. */
  maxBytes?: number;
  /** The request is one file, sent as the multipart field `file`. */
  upload?: true;
  query?: z.ZodType;
  body?: z.ZodType;
  reply: z.ZodType;
}

export type RouteGroup = Record<string, Route>;

export interface FileReply {
  name: string;
  contentType: string;
  bytes: Uint8Array;
}

/** As a route's reply, sends the file itself instead of an envelope. */
export const fileReply = z.custom<FileReply>();
export const noReply = z.null();

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

/** The business is left out: both sides take it from their context. */
export type ParamsOf<R extends Route> = Record<Exclude<ParamNames<R['path']>, 'businessId'>, string>;
export type ReplyOf<R extends Route> = z.output<R['reply']>;

/** What a caller sends. */
export type RequestOf<R extends Route, Upload = never> = ([keyof ParamsOf<R>] extends [never]
  ? { params?: undefined }
  : { params: ParamsOf<R> }) &
  (R extends { query: z.ZodType } ? { query?: z.input<R['query']> } : { query?: undefined }) &
  (R extends { body: z.ZodType } ? { body: z.input<R['body']> } : { body?: undefined }) &
  (R extends { upload: true } ? { file: Upload } : { file?: undefined });

/** What a handler receives, after validation. */
export interface InputOf<R extends Route> {
  params: ParamsOf<R>;
  query: R extends { query: z.ZodType } ? z.output<R['query']> : undefined;
  body: R extends { body: z.ZodType } ? z.output<R['body']> : undefined;
  file: R extends { upload: true } ? Uint8Array : undefined;
}

const PARAMETER = /:(\w+)/g;

export function getParamNames(route: Route): string[] {
  return (route.path.match(PARAMETER) ?? []).map((parameter) => parameter.slice(1));
}

export function buildPath(route: Route, params: Record<string, string | undefined>): string {
  return (
    API_PREFIX + route.path.replace(PARAMETER, (_, name: string) => encodeURIComponent(params[name] ?? ''))
  );
}
