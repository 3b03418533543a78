import type { boardEndpoints } from '@wayload/core';
import type { Routes } from '../platform/call';
import { readBoardJson } from './read-board';

export const boardRoutes: Routes<typeof boardEndpoints> = {
  async getBoard(call) {
    const board = await readBoardJson(call);
    return (response) => response.type('json').send(board);
  },
};
