import {
  endpoints,
  pathTo,
  takesJsonBody,
  type Endpoint,
  type EndpointName,
  type Endpoints,
  type OutputOf,
  type ParamsOf,
  type SentInputOf,
} from '@wayload/core';

/** Calls the API as one person. */
export type Caller = <Name extends EndpointName>(
  name: Name,
  input?: SentInputOf<Endpoints[Name]>,
  params?: ParamsOf<Endpoints[Name]>,
) => Promise<OutputOf<Endpoints[Name]>>;

export function callerOf(origin: string, token?: string): Caller {
  return async (name, input, params) => {
    const endpoint: Endpoint = endpoints[name];
    const url = new URL(`/api${pathTo(endpoint, params)}`, origin);
    if (!takesJsonBody(endpoint))
      url.search = String(new URLSearchParams(input as Record<string, string>));

    const response = await fetch(url, {
      method: endpoint.method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: takesJsonBody(endpoint) ? JSON.stringify(input) : undefined,
    });
    if (!response.ok) throw new Error(`${name} was refused: ${await response.text()}`);
    return (response.status === 204 ? undefined : await response.json()) as never;
  };
}
