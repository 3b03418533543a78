import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import {
  API_HEADER,
  endpoints,
  problemOf,
  Refusal,
  translatorFor,
  validate,
  worksIn,
} from '@wayload/core';
import { AxiosError } from 'axios';
import { somePartners } from './people';

const FAULTS = {
  403: () => new Refusal('forbidden'),
  409: () => new Refusal('version_conflict'),
  422: (field) => new Refusal('invalid', { fields: { [field]: { key: 'fields.invalid' } } }),
  500: () => new Refusal('internal'),
  timeout: () => new AxiosError('timeout', AxiosError.ETIMEDOUT),
};

const HANDLERS = join(__dirname, 'handlers');

/**
 * The API in memory, beneath the app's real axios client and built on core's own rules. Each file
 * in handlers/ answers for one feature's endpoints. A user's token is their id.
 */
export function fakeApi() {
  const faults = new Map();
  const api = {
    ...somePartners(),
    shipments: [],
    handlers: {},
    calls: [],
    reachable: true,
    isDatabaseUp: true,
    callsTo: (name) => api.calls.filter((call) => call.name === name),
    failNext: (name, fault: keyof typeof FAULTS, field?) =>
      void faults.set(name, FAULTS[fault](field)),

    /** Calls an endpoint directly, as someone else would from another device. */
    as(viewer, name, { params = {}, input = {}, ...extras } = {}) {
      const { access, input: schema } = endpoints[name];
      if (access !== 'public' && !viewer) throw new Refusal('unauthenticated');
      if (access !== 'public' && access !== 'signedIn' && !worksIn(access, viewer))
        throw new Refusal('forbidden');
      const now = new Date().toISOString();
      return api.handlers[name]({
        ...extras,
        viewer,
        now,
        params,
        input: schema && validate(schema, input),
      });
    },

    async adapter(config) {
      if (!api.reachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
      const call = callIn(config);
      api.calls.push(call);
      const viewer = api.users.find(
        ({ id }) => config.headers.get('Authorization') === `Bearer ${id}`,
      );
      const reply = (status, body) => ({
        config,
        status,
        data: JSON.stringify(body),
        headers: { [API_HEADER.toLowerCase()]: '1' },
      });

      try {
        if (!api.isDatabaseUp) throw new Refusal('unavailable');
        const fault = faults.get(call.name);
        if (faults.delete(call.name)) throw fault;
        return reply(200, await api.as(viewer, call.name, call));
      } catch (error) {
        if (error instanceof AxiosError) throw error;
        if (!(error instanceof Refusal))
          console.error(`The fake API failed at ${call.name}`, error);
        const problem = problemOf(
          error instanceof Refusal ? error : FAULTS[500](),
          translatorFor('en'),
        );
        return reply(problem.status, problem);
      }
    },
  };

  for (const file of readdirSync(HANDLERS))
    Object.assign(api.handlers, require(join(HANDLERS, file)).handlersFor(api));
  return api;
}

function callIn({ method, url, data, params: query, headers, timeout }) {
  for (const [name, endpoint] of Object.entries(endpoints)) {
    const match = new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(url);
    if (!match || endpoint.method !== method.toUpperCase()) continue;
    const input = typeof data === 'string' ? JSON.parse(data) : query;
    return {
      name,
      params: { ...match.groups },
      input,
      idempotencyKey: headers.get('Idempotency-Key'),
      timeout,
    };
  }
  throw new Error(`No endpoint answers ${method} ${url}`);
}
