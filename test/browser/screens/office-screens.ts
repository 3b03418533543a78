export const OFFICE_SCREENS = [
  {
    name: 'board',
    viewer: 'carrierAdmin',
    route: 'Board',
    states: {
      // A wide window shows the map beside the list, and has no tabs.
      'map pane': async (app) => {
        if (await app.hasControl('tab', 'board.tab.map')) await app.selectTab('board.tab.map');
      },
    },
  },
  { name: 'notifications', viewer: 'booker', route: 'Notifications' },
  {
    name: 'places',
    viewer: 'booker',
    route: 'Places',
    states: {
      'edit place': (app) => app.pressRow('Maasdal Cold Store'),
      'delete confirmation': (app) => app.pressButton('places.delete'),
      'pin on map': async (app) => {
        await app.closeDialog();
        await app.pressButton('places.pin.pick');
      },
    },
  },
  {
    name: 'fleet',
    viewer: 'carrierAdmin',
    route: 'Fleet',
    states: {
      'new vehicle with form errors': async (app) => {
        await app.pressButton('fleet.add');
        await app.pressButton('common.save');
      },
      'tracker setup': async (app) => {
        await app.closeDialog();
        await app.pressRow(app.t('fleet.tracker.setUp'));
      },
      'tracker address': (app) => app.pressButton('fleet.tracker.create'),
    },
  },
  {
    name: 'reports',
    viewer: 'carrierAdmin',
    route: 'Reports',
    states: {
      'custom period': (app) => app.selectTab('reports.period.custom'),
      'counted shipments': (app) => app.pressRow(app.t('reports.total.loads')),
      'fuel export': async (app) => {
        await app.closeDialog();
        await app.pressButton('exporting.fuelStops.title');
      },
    },
  },
  {
    name: 'workspace',
    viewer: 'carrierAdmin',
    route: 'Workspace',
    states: {
      'edit company': (app) => app.pressRow(app.t('workspace.company.edit')),
      'edit member': async (app, { carrier }) => {
        await app.closeDialog();
        await app.pressRow(carrier.driver.name);
      },
      'open invitation': async (app, { viewers }) => {
        await app.closeDialog();
        await app.pressRow(viewers.newcomer.email);
      },
      'invite colleague with form errors': async (app) => {
        await app.closeDialog();
        await app.pressButton('workspace.members.invite');
        await app.pressButton('workspace.invitation.send');
      },
      'partners tab': async (app) => {
        await app.closeDialog();
        await app.selectTab('workspace.partners.title');
      },
      'end partnership': (app, { shipper }) => app.pressRow(shipper.name),
      'invite partner': async (app) => {
        await app.closeDialog();
        await app.pressButton('workspace.partners.invite');
      },
    },
  },
  { name: 'empty board', viewer: 'newAdmin', route: 'Board' },
  { name: 'no notifications', viewer: 'newAdmin', route: 'Notifications' },
  {
    name: 'no places',
    viewer: 'newAdmin',
    route: 'Places',
    states: {
      'new place with form errors': async (app) => {
        await app.pressButton('places.add');
        await app.pressButton('common.save');
      },
    },
  },
  { name: 'no vehicles', viewer: 'newAdmin', route: 'Fleet' },
  { name: 'empty reports', viewer: 'newAdmin', route: 'Reports' },
  {
    name: 'new workspace',
    viewer: 'newAdmin',
    route: 'Workspace',
    states: { 'no partners': (app) => app.selectTab('workspace.partners.title') },
  },
];
