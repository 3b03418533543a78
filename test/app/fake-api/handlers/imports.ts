import { bookingSchema } from '@wayload/core';
import { range } from 'es-toolkit';
import { aBooking } from '../../../freight';

/** Whatever is uploaded holds 60 loads, whose weights raise the question of the decimal mark. */
export const handlersFor = (api) => ({
  previewImport: ({ viewer, input }) => ({
    tabs: [''],
    tab: 0,
    columns: [],
    missing: [],
    questions: { carrier: false, dateOrder: null, decimalMark: '24.000' },
    loads: range(2, 62).map((row) => ({
      rows: [row],
      route: ['Venlo', 'Poznań'],
      customerRef: '',
      ready: input.decimalMark
        ? {
            key: `${'k'.repeat(43)}/${row}`,
            booking: bookingSchema.parse(aBooking(viewer.workspaceId)),
          }
        : null,
      bookedAs: null,
      flaws: [],
      warnings: [],
    })),
  }),

  bookImportedLoads: ({ viewer, input }) => ({
    loads: input.loads.map(({ key, booking }) => {
      const { id, ref } = api.as(viewer, 'bookShipment', { input: booking });
      return { key, id, ref };
    }),
  }),
});
