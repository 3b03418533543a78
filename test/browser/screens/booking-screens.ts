import { aRow, gridOf, workbookOf } from '../../load-sheets';

/** From the review step of a prefilled booking. */
const editStep = (app, step) =>
  app.pressRow(`${app.t('common.edit')}: ${app.t(`booking.step.${step}`)}`);

const IMPORT_ROWS = [aRow({ Dock: 'B4' }), aRow({ Reference: 'PO-2', Weight: 0 })];

export const BOOKING_SCREENS = [
  {
    name: 'road booking',
    viewer: 'booker',
    route: 'RoadBooking',
    states: {
      'parties with form errors': (app) => app.pressButton('common.continue'),
      'stops step': async (app, { carrier }) => {
        await app.selectRadio(carrier.name);
        await app.page
          .getByRole('group', { name: app.t('shipment.term.consignee'), exact: true })
          .getByLabel(app.t('booking.partyName'), { exact: true })
          .fill('Hessenfrucht');
        await app.pressButton('common.continue');
      },
      'stops with form errors': (app) => app.pressButton('common.continue'),
      'place suggestions': async (app) => {
        await app.fillField('shipment.term.address', 'Waal');
        await app.page.getByText('Maasdal Cold Store').waitFor();
      },
      'saved places': (app) => app.pressButton('places.saved'),
      'discard confirmation': async (app) => {
        await app.closeDialog();
        await app.pressButton('booking.draft.discard');
      },
    },
  },
  {
    name: 'container booking',
    viewer: 'booker',
    route: 'ContainerBooking',
    states: { 'form errors': (app) => app.pressButton('common.continue') },
  },
  {
    name: 'amendment',
    viewer: 'booker',
    route: 'Amend',
    shipment: 'assigned',
    states: {
      'stops step': (app) => editStep(app, 'stops'),
      'cargo step': async (app) => {
        await app.pressButton('common.back');
        await editStep(app, 'cargo');
      },
      'cargo with form errors': async (app) => {
        await app.fillField('booking.cargo.weight', '');
        await app.pressButton('common.continue');
      },
      'review of changes': async (app) => {
        await app.fillField('booking.cargo.weight', '19200');
        await app.pressButton('common.continue');
      },
    },
  },
  { name: 'amendment closed', viewer: 'booker', route: 'Amend', shipment: 'delivered' },
  { name: 'booking sent', viewer: 'booker', route: 'Booked', shipment: 'requested' },
  {
    name: 'import',
    viewer: 'booker',
    route: 'Import',
    states: {
      'file preview': async (app) =>
        app.uploadFile('importing.start.choose', await workbookOf(gridOf(IMPORT_ROWS))),
      'load details': (app) => app.pressRow('PO-1'),
      'column matching': async (app) => {
        await app.closeDialog();
        await app.pressButton('importing.columns.title');
      },
      'field choice': (app) => app.pressRow(app.t('importing.columns.leaveOut')),
    },
  },
];
