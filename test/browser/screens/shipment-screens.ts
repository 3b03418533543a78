/** A phone keeps most of a shipment's actions in a sheet. */
async function pressAction(app, action) {
  const key = `shipment.action.${action}`;
  if (!(await app.hasControl('button', key))) await app.pressButton('shipment.action.more');
  await app.pressButton(key);
}

export const SHIPMENT_SCREENS = [
  {
    name: 'shipments',
    viewer: 'booker',
    route: 'Shipments',
    states: {
      'filter sheet': (app) => app.pressButton('home.filter.title'),
      'export sheet': async (app) => {
        await app.closeDialog();
        await app.pressButton('exporting.shipments.title');
      },
      'new booking sheet': async (app) => {
        await app.closeDialog();
        await app.pressButton('booking.new');
      },
      'no search results': async (app) => {
        await app.closeDialog();
        await app.page.getByRole('searchbox').fill('Timbuktu');
        await app.page.getByText(app.t('home.noMatches.title')).waitFor();
      },
    },
  },
  { name: 'no shipments', viewer: 'newAdmin', route: 'Shipments' },
  {
    name: 'requested container',
    viewer: 'carrierAdmin',
    route: 'Shipment',
    shipment: 'requested',
    states: {
      'no messages': (app) => app.selectTab('shipment.tab.messages'),
      'no issues': (app) => app.selectTab('shipment.tab.issues'),
      'rejection with form errors': async (app) => {
        await pressAction(app, 'reject');
        await app.pressButton('shipment.reject.confirm');
      },
    },
  },
  {
    name: 'running shipment',
    viewer: 'carrierAdmin',
    route: 'Shipment',
    shipment: 'running',
    states: {
      'record arrival': (app) => app.pressButton('shipment.record.arrived'),
      'history tab': async (app) => {
        await app.closeDialog();
        await app.selectTab('shipment.tab.history');
      },
      'messages tab': (app) => app.selectTab('shipment.tab.messages'),
      'issues tab': (app) => app.selectTab('shipment.tab.issues'),
      'photo viewer': (app) => app.pressButton('photos.numbered', { number: 1, total: 1 }),
      'resolve issue': async (app) => {
        await app.closeDialog();
        await app.pressButton('issues.resolved.action');
      },
      'more actions': async (app) => {
        await app.closeDialog();
        if (await app.hasControl('button', 'shipment.action.more'))
          await app.pressButton('shipment.action.more');
      },
      'end trip': (app) => app.pressButton('shipment.action.abandon'),
    },
  },
  {
    name: 'delivered shipment',
    viewer: 'booker',
    route: 'Shipment',
    shipment: 'delivered',
    states: { 'book again': (app) => pressAction(app, 'bookAgain') },
  },
  { name: 'cancelled shipment', viewer: 'booker', route: 'Shipment', shipment: 'cancelled' },
  {
    name: 'assign driver',
    viewer: 'carrierAdmin',
    route: 'AssignDriver',
    shipment: 'accepted',
    states: {
      'form errors': (app) => app.pressButton('shipment.assign.confirm'),
      'overlap warning': (app, { carrier }) => app.selectRadio(carrier.driver.name),
    },
  },
];
