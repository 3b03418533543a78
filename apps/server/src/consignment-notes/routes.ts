import { consignmentNoteFileName, type consignmentNoteEndpoints } from '@wayload/core';
import type { Reply, Routes } from '../platform/call';
import { readShipment } from '../shipments/read-shipment';
import { buildCmrForm, type CompanyAddresses } from './cmr-form';
import { printForm } from './print-form';

export const consignmentNoteRoutes: Routes<typeof consignmentNoteEndpoints> = {
  async getConsignmentNote(call): Promise<Reply> {
    const shipment = await readShipment(call, call.params.id);
    const addresses = await call.db.one<CompanyAddresses>(
      `select (select address from workspaces where id = $1) as "ownerAddress",
              (select address from workspaces where id = $2) as "carrierAddress"`,
      [shipment.ownerWorkspaceId, shipment.carrierWorkspaceId],
    );
    const pdf = await printForm(buildCmrForm({ ...shipment, ...addresses }, call));
    return (response) => response.attachment(consignmentNoteFileName(shipment)).send(pdf);
  },
};
