import type { consignmentNoteEndpoints } from '@wayload/core';
import type { Routes } from '../platform/call';

export const consignmentNoteRoutes: Routes<typeof consignmentNoteEndpoints> = {};
