import type { EndpointTable } from '../api/endpoint';
import { SHEET_MEDIA_TYPES } from '../exports/sheet-format';
import {
  bookedLoadsSchema,
  columnMappingSchema,
  importChoicesSchema,
  importPreviewSchema,
  readyLoadsSchema,
} from './preview';
import { MAX_IMPORT_BYTES } from './sheet';

const onImport = { topic: 'spreadsheets', access: 'office' } as const;

export const importEndpoints = {
  getImportTemplateXlsx: {
    ...onImport,
    method: 'GET',
    path: '/imports/template.xlsx',
    summary: 'Get a workbook with the headings and example loads',
    produces: SHEET_MEDIA_TYPES.xlsx,
  },
  getImportTemplateCsv: {
    ...onImport,
    method: 'GET',
    path: '/imports/template.csv',
    summary: 'Get a CSV file with the headings and example loads',
    produces: SHEET_MEDIA_TYPES.csv,
  },
  previewImport: {
    ...onImport,
    method: 'POST',
    path: '/imports/preview',
    summary: 'Read the loads in an .xlsx or CSV file, without booking or storing anything',
    input: importChoicesSchema,
    upload: { maxBytes: MAX_IMPORT_BYTES },
    output: importPreviewSchema,
  },
  mapImportColumns: {
    ...onImport,
    method: 'PATCH',
    path: '/imports/columns',
    summary: "Say what headings mean in this workspace's files",
    input: columnMappingSchema,
  },
  bookImportedLoads: {
    ...onImport,
    topic: 'shipments',
    method: 'POST',
    path: '/imports/loads',
    summary: "Book a preview's ready loads, except those that are booked already",
    input: readyLoadsSchema,
    output: bookedLoadsSchema,
  },
} as const satisfies EndpointTable;
