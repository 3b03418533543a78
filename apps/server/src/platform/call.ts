import type {
  Access,
  Endpoint,
  EndpointTable,
  InputOf,
  Language,
  Member,
  OutputOf,
  ParamsOf,
} from '@wayload/core';
import type { Request, Response } from 'express';
import type { Context, Viewer } from './context';

type ViewerWith<A extends Access> = A extends 'public'
  ? null
  : A extends 'signedIn'
    ? Viewer
    : Viewer & Member;

/** A request that has passed its endpoint's checks of access and input. */
export interface Call<E extends Endpoint> extends Context {
  viewer: ViewerWith<E['access']>;
  params: ParamsOf<E>;
  input: InputOf<E>;
  file: E extends { upload: object } ? Express.Multer.File : undefined;
  language: Language;
  clockLagMs: number;
  request: Request;
}

/** An answer that writes itself: a file, a stream, or JSON that PostgreSQL has already spelt. */
export type Reply = (response: Response) => unknown;

export type Route<E extends Endpoint> = (call: Call<E>) => Promise<OutputOf<E> | Reply>;

export type Routes<Table extends EndpointTable> = { [Name in keyof Table]: Route<Table[Name]> };

export function bearerTokenOf(request: Request): string {
  return /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';
}
