import { endpoints, MAX_STOPS } from '@wayload/core';
import { expect, test } from 'vitest';
import { buildOpenApiDocument } from './openapi';

const { paths, components } = buildOpenApiDocument();

function listParameters(operation) {
  return operation.parameters.map(({ name, in: location, required }) => [name, location, required]);
}

test('the document has one operation for each endpoint', () => {
  const operations = Object.values(paths).flatMap(Object.values);
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
    Object.keys(endpoints).sort(),
  );
});

test('a request body has its required fields and limits', () => {
  const { required, properties } =
    paths['/shipments'].post.requestBody.content['application/json'].schema;

  expect(required).toEqual([
    'type',
    'carrierWorkspaceId',
    'shipper',
    'consignee',
    'stops',
    'cargo',
  ]);
  expect(properties.stops.maxItems).toBe(MAX_STOPS);
  expect(properties.cargo.items.properties.weightKg.maximum).toBe(44_000);
});

test('a shared response schema is referenced as a component', () => {
  const { schema } = paths['/shipments'].post.responses[201].content['application/json'];
  expect(schema).toEqual({ $ref: '#/components/schemas/Shipment' });
});

test('the Problem schema lists the error codes', () => {
  expect(components.schemas.Problem.properties.code.enum).toContain('version_conflict');
});

test('only private operations require a session', () => {
  expect(paths['/shipments'].post.security).toEqual([{ session: [] }]);
  expect(paths['/auth/code'].post.security).toEqual([]);
});

test('path and query parameters are described', () => {
  expect(listParameters(paths['/shipments/{id}/pings'].get)).toEqual([
    ['id', 'path', true],
    ['cursor', 'query', false],
    ['limit', 'query', false],
  ]);
});

test('a write accepts an Idempotency-Key header', () => {
  expect(listParameters(paths['/photos'].post)).toContainEqual([
    'Idempotency-Key',
    'header',
    false,
  ]);
});

test('an upload has a multipart body', () => {
  expect(paths['/photos'].post.requestBody.content).toHaveProperty(['multipart/form-data']);
});
