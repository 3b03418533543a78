import { endpoints, ROLES, SHEET_MEDIA_TYPES } from '@wayload/core';
import { createLog } from '@wayload/server/platform/log';
import { difference, intersection, noop, omit } from 'es-toolkit';
import { readSheet } from 'read-excel-file/node';
import { beforeAll, describe, expect, test } from 'vitest';
import { testServer } from '../test-server';
import { createExampleFactory } from './examples';
import { sendRequest } from './send-request';

// Independent of the endpoint table, so that marking an endpoint public there is not enough.
const PUBLIC_ROUTES = [
  'GET /health',
  'GET /openapi.json',
  'POST /auth/code',
  'POST /auth/verify',
  'POST /auth/link',
  'GET /trackers/:secret',
  'POST /trackers/:secret',
];
const ALL_ENDPOINTS = Object.entries(endpoints);
const PRIVATE_ENDPOINTS = ALL_ENDPOINTS.filter(
  ([, { method, path }]) => !PUBLIC_ROUTES.includes(`${method} ${path}`),
);

const OWNER_CONTENT = /Maasdal|Warta|Mainmarkt|Kowalski|Jansen|PO 4471K|SH-\d\d-\d{5}/;
const EMPTY_LIST_BODY = /^{"\w+":\[\]}$/;

const logEntries = [];
const server = await testServer({
  log: createLog('info', { write: (line) => logEntries.push(JSON.parse(line)) }),
  // Without the real jobs, only requests change the database.
  jobs: [{ name: 'noop', run: noop }],
});
const tables = await server.db.rows(`select tablename from pg_tables where schemaname = 'public'`);

async function readAllRows() {
  const queries = tables.map(
    ({ tablename }) => `select '${tablename} ' || t::text as content from ${tablename} t`,
  );
  const rows = await server.db.rows(queries.join(' union all '));
  return rows.map(({ content }) => content);
}

function findUuids(value) {
  return JSON.stringify(value).match(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g) ?? [];
}

async function decodeBody({ contentType, body }) {
  const isWorkbook = contentType.startsWith(SHEET_MEDIA_TYPES.xlsx);
  return isWorkbook ? JSON.stringify(await readSheet(body)) : String(body);
}

/** One user for each role of an unrelated company, and one without a workspace. */
async function createOutsiders() {
  const company = await server.company('Rheinbrücke Spedition', 'forwarder');
  return [...ROLES.map((role) => company[role]), await server.person('Nina Neu')];
}

function getSuccessStatus({ creates, output, produces }) {
  if (creates) return 201;
  return output || produces ? 200 : 204;
}

describe.each(ALL_ENDPOINTS)('a valid request to %s', (name, endpoint) => {
  let response;

  beforeAll(async () => {
    const createExample = await createExampleFactory(server, name);
    const request = await createExample();
    logEntries.length = 0;
    response = await sendRequest(server, name, request);
  });

  test('gets the declared response', () => {
    expect(response.status, String(response.body)).toBe(getSuccessStatus(endpoint));
    expect(endpoint.output?.safeParse(JSON.parse(response.body)).error).toBeUndefined();
  });

  test('is logged by method, route pattern and status only', () => {
    expect(logEntries.map((entry) => omit(entry, ['level', 'time', 'pid', 'ms']))).toEqual([
      { method: endpoint.method, route: endpoint.path, status: response.status },
    ]);
  });
});

describe.each(PRIVATE_ENDPOINTS)('%s', (name) => {
  const outsiderResponses = [];
  let request, rowsBefore, rowsAfter;

  beforeAll(async () => {
    const createExample = await createExampleFactory(server, name);
    request = await createExample();
    rowsBefore = await readAllRows();
    for (const user of await createOutsiders()) {
      const response = await sendRequest(server, name, { ...request, user });
      outsiderResponses.push({ status: response.status, text: await decodeBody(response) });
    }
    rowsAfter = await readAllRows();
  });

  test.each([
    ['a missing', undefined],
    ['an unknown', { token: 'unknown' }],
  ])('rejects %s token', async (_, user) => {
    const { status } = await sendRequest(server, name, { ...request, user });
    expect(status).toBe(401);
  });

  test("returns none of a company's data to outsiders", () => {
    const ownerIds = findUuids(rowsBefore);
    const referencesRecord = findUuids([request.params, request.input]).length > 0;

    for (const { status, text } of outsiderResponses) {
      expect(status).toBeLessThan(500);
      expect(text).not.toMatch(OWNER_CONTENT);
      expect(intersection(findUuids(text), ownerIds)).toEqual([]);
      if (referencesRecord && status < 400) expect(text).toMatch(EMPTY_LIST_BODY);
    }
  });

  test("lets outsiders change none of a company's data", () => {
    const changedRows = difference(rowsBefore, rowsAfter);
    const insertedRows = difference(rowsAfter, rowsBefore);

    expect(changedRows).toEqual([]);
    expect(intersection(findUuids(insertedRows), findUuids(rowsBefore))).toEqual([]);
  });
});
