import { endpoints, pathTo, takesJsonBody } from '@wayload/core';
import { asUpload } from '../../photos';

/**
 * Calls the endpoint `name` as `user`. `input` and `file` are encoded as the endpoint expects them;
 * `query`, `body` and `headers` are sent unchanged and take precedence.
 */
export async function sendRequest(server, name, request) {
  const { user, params, input, file, query, body, headers } = request;
  const endpoint = endpoints[name];
  const hasJsonBody = takesJsonBody(endpoint);
  const queryString = encodeQuery(query ?? (hasJsonBody ? {} : input));
  const encodedBody = hasJsonBody ? JSON.stringify(input) : file && asUpload(file);

  const response = await fetch(`${server.url}/api${pathTo(endpoint, params)}?${queryString}`, {
    method: endpoint.method,
    headers: { ...(user && { Authorization: `Bearer ${user.token}` }), ...headers },
    body: body ?? encodedBody,
  });
  const contentType = response.headers.get('Content-Type') ?? '';
  return { status: response.status, contentType, body: await readBody(response, contentType) };
}

function encodeQuery(query) {
  const searchParams = new URLSearchParams();
  for (const [key, values] of Object.entries(query ?? {})) {
    for (const value of [values ?? []].flat())
      searchParams.append(key, typeof value === 'string' ? value : JSON.stringify(value));
  }
  return searchParams;
}

async function readBody(response, contentType) {
  if (contentType !== 'text/event-stream') return Buffer.from(await response.arrayBuffer());
  await response.body.cancel();
  return Buffer.alloc(0);
}
