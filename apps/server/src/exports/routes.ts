import type { exportEndpoints } from '@wayload/core';
import type { Routes } from '../platform/call';
import { buildFuelSheet } from './fuel-sheet';
import { createSheetReply } from './sheet-reply';
import { buildShipmentSheet } from './shipment-sheet';

export const exportRoutes: Routes<typeof exportEndpoints> = {
  exportShipmentsXlsx: async (call) =>
    createSheetReply('xlsx', buildShipmentSheet(call, call.input)),
  exportShipmentsCsv: async (call) => createSheetReply('csv', buildShipmentSheet(call, call.input)),
  exportFuelStopsXlsx: async (call) => createSheetReply('xlsx', buildFuelSheet(call, call.input)),
  exportFuelStopsCsv: async (call) => createSheetReply('csv', buildFuelSheet(call, call.input)),
};
