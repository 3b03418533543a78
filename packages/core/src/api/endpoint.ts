import type * as z from 'zod';
import type { Access } from '../accounts/access';

/** What an endpoint is about. A change to a topic makes the app's copies of it stale. */
export type Topic =
  | 'account'
  | 'workspace'
  | 'shipments'
  | 'places'
  | 'positions'
  | 'notifications'
  | 'messages'
  | 'fleet'
  | 'spreadsheets'
  | 'reports'
  | 'system';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `/api`. A parameter named `id` or `…Id` is a UUID. */
  path: string;
  summary: string;
  topic: Topic;
  access: Access;
  /** The JSON body; for a GET, a DELETE or an upload, the query string. */
  input?: z.ZodType;
  /** The body is multipart, with one part named `file`. */
  upload?: { maxBytes: number };
  /** The JSON answer. With neither this nor `produces`, the answer is 204. */
  output?: z.ZodType;
  /** The media type of an answer that isn't JSON. */
  produces?: string;
  /** The answer is 201. */
  creates?: true;
}

export type EndpointTable = Record<string, Endpoint>;

type ParamNames<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>;
export type SentInputOf<E extends Endpoint> = E extends { input: infer Schema }
  ? z.input<Schema>
  : undefined;
export type InputOf<E extends Endpoint> = E extends { input: infer Schema }
  ? z.output<Schema>
  : undefined;
export type OutputOf<E extends Endpoint> = E extends { output: infer Schema }
  ? z.output<Schema>
  : unknown;

export const IDEMPOTENCY_HEADER = 'Idempotency-Key';
export const MAX_IDEMPOTENCY_KEY_LENGTH = 255;
export const DEVICE_TIME_HEADER = 'Device-Time';
/** On every answer, which tells it from one by a hotel's Wi-Fi portal or a proxy. */
export const API_HEADER = 'Wayload-Api';

export function takesJsonBody({ method, upload }: Endpoint): boolean {
  return method !== 'GET' && method !== 'DELETE' && !upload;
}

export function getParamNames({ path }: Endpoint): string[] {
  return path.match(/:\w+/g)?.map((param) => param.slice(1)) ?? [];
}

export function isIdParam(name: string): boolean {
  return /^id$|Id$/.test(name);
}

export function pathTo({ path }: Endpoint, params: Record<string, string> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}
