import type { importEndpoints } from '@wayload/core';
import { createSheetReply } from '../exports/sheet-reply';
import type { Routes } from '../platform/call';
import { rememberMapping } from './column-mapping';
import { bookLoads } from './imported-loads';
import { previewImport } from './preview';
import { importTemplate } from './template';

// Both writes are safe to repeat as they are, so neither needs an idempotency key.
export const importRoutes: Routes<typeof importEndpoints> = {
  getImportTemplateXlsx: async (call) =>
    createSheetReply('xlsx', importTemplate(call.language, call.now)),
  getImportTemplateCsv: async (call) =>
    createSheetReply('csv', importTemplate(call.language, call.now)),
  previewImport: (call) => previewImport(call, call.file, call.input),
  mapImportColumns: (call) => rememberMapping(call, call.input.columns),
  bookImportedLoads: async (call) => ({ loads: await bookLoads(call, call.input.loads) }),
};
