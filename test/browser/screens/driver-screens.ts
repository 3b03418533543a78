export const DRIVER_SCREENS = [
  {
    name: 'no trips',
    viewer: 'newDriver',
    route: 'Trips',
    states: {
      'notifications unavailable offline': async (app) => {
        await app.page.context().setOffline(true);
        await app.navigateTo('/notifications');
      },
    },
  },
  { name: 'trips', viewer: 'driver', route: 'Trips' },
  { name: "driver's profile", viewer: 'driver', route: 'Profile' },
  {
    name: 'assigned trip',
    viewer: 'driver',
    route: 'Trip',
    shipment: 'assigned',
    states: {
      'early start confirmation': (app) => app.pressButton('trip.start'),
      // The desk layout lists the stops beside the current one, and has no sheet for them.
      'all stops': async (app) => {
        await app.closeDialog();
        if (await app.hasControl('button', 'trip.allStops')) await app.pressButton('trip.allStops');
      },
    },
  },
  { name: 'delivered trip', viewer: 'driver', route: 'Trip', shipment: 'delivered' },
  { name: 'cancelled trip', viewer: 'driver', route: 'Trip', shipment: 'cancelled' },
  { name: 'trip messages', viewer: 'driver', route: 'Messages', shipment: 'running' },
  {
    name: 'fuel stop',
    viewer: 'driver',
    route: 'FuelStop',
    shipment: 'running',
    states: { 'form errors': (app) => app.pressButton('fuel.confirm') },
  },
  {
    name: 'report issue',
    viewer: 'driver',
    route: 'ReportIssue',
    shipment: 'running',
    states: { 'form errors': (app) => app.pressButton('issues.send') },
  },
  {
    // The driver's last entry: it stays offline, so that the server's trip never changes.
    name: 'running trip',
    viewer: 'driver',
    route: 'Trip',
    shipment: 'running',
    states: {
      'navigation apps': (app) => app.pressButton('trip.navigate.action'),
      'arrived offline': async (app) => {
        await app.closeDialog();
        await app.page.context().setOffline(true);
        await app.pressButton('trip.arrive');
      },
      'sync status': (app) => app.pressButton('outbox.show'),
      'finish confirmation': async (app) => {
        await app.closeDialog();
        await app.pressButton('trip.finish.delivery');
      },
      'proof of delivery': async (app) => {
        await app.closeDialog();
        await app.pressButton('proof.add');
      },
      'signature pad': (app) => app.pressButton('proof.takeSignature'),
    },
  },
];
