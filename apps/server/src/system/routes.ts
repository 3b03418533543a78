import type { systemEndpoints } from '@wayload/core';
import type { Routes } from '../platform/call';

export const systemRoutes: Routes<typeof systemEndpoints> = {
  async checkHealth({ db }) {
    await db.rows('select');
    return { status: 'ok' };
  },
};
