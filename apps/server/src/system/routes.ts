import type { systemEndpoints } from '@wayload/core';
import { once } from 'es-toolkit';
import type { Reply, Routes } from '../platform/call';
import { buildOpenApiDocument } from './openapi';

const getOpenApiJson = once(() => JSON.stringify(buildOpenApiDocument()));
const sendOpenApiJson: Reply = (response) => response.type('json').send(getOpenApiJson());

export const systemRoutes: Routes<typeof systemEndpoints> = {
  async checkHealth({ db }) {
    await db.rows('select');
    return { status: 'ok' };
  },
  describeApi: async () => sendOpenApiJson,
};
