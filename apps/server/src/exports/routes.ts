import type { exportEndpoints } from '@wayload/core';
import type { Routes } from '../platform/call';
import { fuelSheet } from './fuel-sheet';
import { sheetReply } from './sheet-reply';
import { buildShipmentSheet } from './shipment-sheet';

export const exportRoutes: Routes<typeof exportEndpoints> = {
  exportShipmentsXlsx: async (call) => sheetReply('xlsx', buildShipmentSheet(call, call.input)),
  exportShipmentsCsv: async (call) => sheetReply('csv', buildShipmentSheet(call, call.input)),
  exportFuelStopsXlsx: async (call) => sheetReply('xlsx', fuelSheet(call, call.input)),
  exportFuelStopsCsv: async (call) => sheetReply('csv', fuelSheet(call, call.input)),
};
