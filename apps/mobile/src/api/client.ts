import { onlineManager } from '@tanstack/react-query';
import {
  API_HEADER,
  DEVICE_TIME_HEADER,
  endpoints,
  IDEMPOTENCY_HEADER,
  pathTo,
  takesJsonBody,
  type Endpoint,
  type EndpointName,
  type Endpoints,
  type OutputOf,
  type ParamsOf,
  type Problem,
  type SentInputOf,
} from '@wayload/core';
import axios, { AxiosError, type AxiosAdapter, type AxiosResponse } from 'axios';
import { ApiFailure } from './failure';

const TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 120_000;

/** The reportable fields of a failed call. `route` is the path pattern, never the URL. */
export interface FailedCall {
  method: Endpoint['method'];
  route: string;
  status: number | NetworkFailure;
}

type NetworkFailure = 'unreachable' | 'timeout';

/** Where the API is. `origin` has no `/api` and no trailing slash. */
export interface Backend {
  origin: string;
  adapter?: AxiosAdapter;
  onFailedCall?: (call: FailedCall) => void;
}

/** `{ [key]: Value }`, where the key may be left out if the value needs nothing. */
type Part<Key extends string, Value> = undefined extends Value
  ? Partial<Record<Key, Value>>
  : object extends Value
    ? Partial<Record<Key, Value>>
    : Record<Key, Value>;

export type RequestOf<Name extends EndpointName> = Part<'params', ParamsOf<Endpoints[Name]>> &
  Part<'input', SentInputOf<Endpoints[Name]>>;

export type AnswerOf<Name extends EndpointName> = OutputOf<Endpoints[Name]>;

export interface CallOptions {
  idempotencyKey?: string;
  /** For an upload: a form whose one part is named `file`. */
  form?: FormData;
}

export interface Api {
  origin: string;
  /** For the requests that don't go through `call`: pictures, downloads and the event stream. */
  headers: Record<string, string>;
  call<Name extends EndpointName>(
    name: Name,
    request: RequestOf<Name>,
    options?: CallOptions,
  ): Promise<AnswerOf<Name>>;
}

interface Caller {
  headers: Record<string, string>;
  onUnauthenticated?: () => void;
}

type AnyRequest = { params?: Record<string, string>; input?: unknown };

export function createApi(
  { origin, adapter, onFailedCall }: Backend,
  { headers, onUnauthenticated }: Caller,
): Api {
  const http = axios.create({
    baseURL: `${origin}/api`,
    // Expo's fetch cannot upload a file by its URI.
    adapter: adapter ?? 'xhr',
    headers,
    validateStatus: () => true,
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true },
  });

  function send(
    endpoint: Endpoint,
    { params, input }: AnyRequest,
    { form, idempotencyKey }: CallOptions = {},
  ): Promise<AxiosResponse<unknown>> {
    return http.request({
      method: endpoint.method,
      url: pathTo(endpoint, params),
      ...(takesJsonBody(endpoint) ? { data: input } : { params: input, data: form }),
      responseType: endpoint.produces ? 'arraybuffer' : undefined,
      timeout: endpoint.upload || endpoint.produces ? FILE_TIMEOUT_MS : TIMEOUT_MS,
      headers: {
        [DEVICE_TIME_HEADER]: new Date().toISOString(),
        [IDEMPOTENCY_HEADER]: idempotencyKey,
      },
    });
  }

  function reportFailedCall({ method, path }: Endpoint, status: FailedCall['status']): void {
    onFailedCall?.({ method, route: path, status });
  }

  /** Marks the app offline. Only the first network failure of an outage is reported. */
  function handleNetworkFailure(
    endpoint: Endpoint,
    cause: NetworkFailure,
    proxyStatus?: number,
  ): ApiFailure {
    if (onlineManager.isOnline()) reportFailedCall(endpoint, proxyStatus ?? cause);
    onlineManager.setOnline(false);
    return new ApiFailure(cause, proxyStatus);
  }

  /** A proxy's 413 concerns one request body. Any other status may mean an outage. */
  function handleProxyResponse(endpoint: Endpoint, status: number): ApiFailure {
    if (status !== 413) return handleNetworkFailure(endpoint, 'unreachable', status);
    reportFailedCall(endpoint, status);
    return new ApiFailure('too_large', status);
  }

  async function call<Name extends EndpointName>(
    name: Name,
    request: RequestOf<Name>,
    options?: CallOptions,
  ): Promise<AnswerOf<Name>> {
    const endpoint: Endpoint = endpoints[name];
    const response = await send(endpoint, request as AnyRequest, options).catch(
      (error: AxiosError) => {
        throw handleNetworkFailure(
          endpoint,
          error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable',
        );
      },
    );
    if (!response.headers[API_HEADER.toLowerCase()])
      throw handleProxyResponse(endpoint, response.status);

    const failure = response.status >= 400 ? new ApiFailure(problemOf(response)) : undefined;
    onlineManager.setOnline(failure?.code !== 'unavailable');
    if (!failure) return response.data as AnswerOf<Name>;
    reportFailedCall(endpoint, response.status);
    if (failure.code === 'unauthenticated') onUnauthenticated?.();
    throw failure;
  }

  return { origin, headers, call };
}

function problemOf({ data }: AxiosResponse<unknown>): Problem {
  return (
    data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data
  ) as Problem;
}
