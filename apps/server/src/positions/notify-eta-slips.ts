import type { Estimate } from '@wayload/core';
import { notify } from '../notifications/notify';
import type { Context } from '../platform/context';

/** Notifies of each ETA slip in `estimates`. `actorId`, by default the driver, is not notified. */
export async function notifyEtaSlips(
  context: Context,
  estimates: Estimate[],
  actorId?: string,
): Promise<void> {
  await Promise.all(
    estimates.map(async ({ track: { shipmentId, trip }, eta, slipMinutes }) => {
      if (!eta || !slipMinutes) return;
      const notice = { type: 'eta_slip', eta, slipMinutes } as const;
      await notify(context, shipmentId, notice, actorId ?? trip.driverId);
    }),
  );
}
