import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { boardEndpoints } from '@wayload/core';
import type { Routes } from '../platform/call';
import { readBoardJson } from './read-board';

const gzipAsync = promisify(gzip);

export const boardRoutes: Routes<typeof boardEndpoints> = {
  async getBoard(call) {
    const json = await readBoardJson(call, call.input);
    // The JSON takes about 1 KB per entry.
    const compressed = call.request.acceptsEncodings('gzip') ? await gzipAsync(json) : null;

    return (response) => {
      if (compressed) response.set('Content-Encoding', 'gzip');
      response
        .vary('Accept-Encoding')
        .type('json')
        .send(compressed ?? json);
    };
  },
};
