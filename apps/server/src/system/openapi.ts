import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import {
  DEVICE_TIME_HEADER,
  endpoints,
  IDEMPOTENCY_HEADER,
  isIdParam,
  MAX_IDEMPOTENCY_KEY_LENGTH,
  getParamNames,
  problemSchema,
  shipmentSchema,
  takesJsonBody,
  userSchema,
  type Access,
  type Endpoint,
} from '@wayload/core';
import * as z from 'zod';
import { version } from '../../package.json';

const ACCESS_DESCRIPTIONS: Record<Access, string> = {
  public: 'Needs no session.',
  signedIn: 'For anyone who is signed in.',
  member: 'For members of a workspace.',
  office: 'For admins, bookers and dispatchers.',
  dispatch: 'For admins and dispatchers.',
  admin: 'For admins.',
};

/** Response schemas that many endpoints share become named components. */
const COMPONENT_SCHEMAS = new Map<z.ZodType, z.ZodType>([
  [shipmentSchema, shipmentSchema.meta({ id: 'Shipment' })],
  [userSchema, userSchema.meta({ id: 'User' })],
]);

const BINARY_SCHEMA = { type: 'string', format: 'binary' } as const;
const PROBLEM_RESPONSE = {
  description: 'A refusal or a failure',
  content: { 'application/problem+json': { schema: problemSchema.meta({ id: 'Problem' }) } },
};

const writeHeadersSchema = z
  .object({
    [IDEMPOTENCY_HEADER]: z
      .string()
      .max(MAX_IDEMPOTENCY_KEY_LENGTH)
      .describe('A repeat with the same key changes nothing'),
    [DEVICE_TIME_HEADER]: z.iso
      .datetime()
      .describe("The sender's clock, by which the times that it reports are corrected"),
  })
  .partial();

function describeRequest(endpoint: Endpoint): RouteConfig['request'] {
  const { method, access, input, upload } = endpoint;
  const params = getParamNames(endpoint).map(
    (name) => [name, isIdParam(name) ? z.uuid() : z.string()] as const,
  );
  const request: RouteConfig['request'] = { params: z.object(Object.fromEntries(params)) };

  if (method !== 'GET' && access !== 'public') request.headers = writeHeadersSchema;
  if (input && takesJsonBody(endpoint))
    request.body = { required: true, content: { 'application/json': { schema: input } } };
  else request.query = input as z.ZodObject | undefined;
  if (upload) {
    const schema = {
      type: 'object' as const,
      properties: { file: BINARY_SCHEMA },
      required: ['file'],
    };
    const description = `A file of at most ${upload.maxBytes} bytes`;
    request.body = { required: true, description, content: { 'multipart/form-data': { schema } } };
  }
  return request;
}

function describeSuccessResponse({
  output,
  produces,
  creates,
}: Endpoint): RouteConfig['responses'] {
  const description = 'Success';
  if (produces) return { 200: { description, content: { [produces]: { schema: {} } } } };
  if (!output) return { 204: { description } };

  const content = { 'application/json': { schema: COMPONENT_SCHEMAS.get(output) ?? output } };
  return { [creates ? 201 : 200]: { description, content } };
}

function describeOperation(name: string, endpoint: Endpoint): RouteConfig {
  return {
    operationId: name,
    method: endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>,
    path: endpoint.path.replace(/:(\w+)/g, '{$1}'),
    summary: endpoint.summary,
    description: ACCESS_DESCRIPTIONS[endpoint.access],
    tags: [endpoint.topic],
    security: endpoint.access === 'public' ? [] : [{ session: [] }],
    request: describeRequest(endpoint),
    responses: { ...describeSuccessResponse(endpoint), default: PROBLEM_RESPONSE },
  };
}

export function buildOpenApiDocument(): object {
  return new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'session',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...Object.entries<Endpoint>(endpoints).map(([name, endpoint]) => ({
      type: 'route' as const,
      route: describeOperation(name, endpoint),
    })),
  ]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Wayload', version },
    servers: [{ url: '/api' }],
  });
}
