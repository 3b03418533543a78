import * as z from 'zod';
import type { EndpointTable } from '../api/endpoint';
import { idField } from '../api/fields';
import { boardSchema, MAX_BOARD_IDS } from './board-entry';

/** `?ids=a,b` and `?ids=a&ids=b` are equivalent. */
const idsField = z.preprocess(
  (ids: string | readonly string[]) => String(ids).split(','),
  z.array(idField).max(MAX_BOARD_IDS),
);

export const boardEndpoints = {
  getBoard: {
    method: 'GET',
    path: '/board',
    summary:
      'Read the open shipments, and closed ones that have an unresolved issue: all, or those among `ids`',
    topic: 'shipments',
    access: 'office',
    input: z.object({ ids: idsField.optional() }),
    output: boardSchema,
  },
} as const satisfies EndpointTable;
