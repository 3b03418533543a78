import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { translatorFor } from '@wayload/core';
import { fakeApi, openApp, shipmentIn } from '@wayload/test/app/open-app';

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

test('a figure leads to its shipments, and a failed export can be tried again', async () => {
  const api = fakeApi();
  const { id, ownerWorkspaceId: key } = shipmentIn(api, 'delivered');
  const tally = { loads: 400, pickupsOnTime: 400, deliveriesOnTime: 399 };
  Object.assign(api.report.totals, tally);
  api.report.partners = [{ key, name: 'Maasdal Foods', ...tally }];
  api.report.vehicles = [
    { key: 'PO4471K', plate: 'PO 4471K', fuelStops: 1, litres: 300, consumption: null },
  ];
  api.amounts[id] = 40;
  api.handlers.exportFuelStopsCsv = () => '';
  const { device } = await openApp(api, api.carrier.admin, { path: '/reports' });

  await press('button', 'Maasdal Foods, Deliveries on time: 99%, 399 of 400');
  expect(await screen.findByText('40 min late')).toBeOnTheScreen();
  expect(api.callsTo('listCountedShipments')[0].input).toMatchObject({ figure: 'deliveries', key });
  await press('button', 'Close');

  api.failNext('exportFuelStopsCsv', 'timeout');
  await press('button', 'Export fuel stops');
  await press('radio', /CSV file/);
  await press('button', 'Download');
  expect(await screen.findByText(translatorFor('en')('problems.timeout'))).toBeOnTheScreen();
  await press('button', 'Download');
  await waitFor(() =>
    expect(device.fileSaver.save).toHaveBeenCalledWith(
      expect.objectContaining({
        name: expect.stringMatching(/^Fuel stops .*\.csv$/),
        type: 'text/csv',
      }),
    ),
  );
});
