import type { EndpointTable } from '../api/endpoint';
import { periodSchema } from '../reports/period';
import { shipmentFilterSchema } from '../search/filter';
import { SHEET_MEDIA_TYPES } from './sheet-format';

const download = { method: 'GET', topic: 'spreadsheets', access: 'office' } as const;

export const exportEndpoints = {
  exportShipmentsXlsx: {
    ...download,
    path: '/exports/shipments.xlsx',
    summary: 'Export the filtered shipment list as a workbook',
    input: shipmentFilterSchema,
    produces: SHEET_MEDIA_TYPES.xlsx,
  },
  exportShipmentsCsv: {
    ...download,
    path: '/exports/shipments.csv',
    summary: 'Export the filtered shipment list as CSV',
    input: shipmentFilterSchema,
    produces: SHEET_MEDIA_TYPES.csv,
  },
  exportFuelStopsXlsx: {
    ...download,
    path: '/exports/fuel-stops.xlsx',
    summary: "Export a period's fuel stops of the company's own trucks as a workbook",
    input: periodSchema,
    produces: SHEET_MEDIA_TYPES.xlsx,
  },
  exportFuelStopsCsv: {
    ...download,
    path: '/exports/fuel-stops.csv',
    summary: "Export a period's fuel stops of the company's own trucks as CSV",
    input: periodSchema,
    produces: SHEET_MEDIA_TYPES.csv,
  },
} as const satisfies EndpointTable;
