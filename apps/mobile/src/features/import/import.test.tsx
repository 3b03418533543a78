import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fakeApi, fakeDevice, openApp } from '@wayload/test/app/open-app';
import { getDocumentAsync } from 'expo-document-picker';
import { deviceDocumentPicker } from '../../device/document-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

function choose(size) {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///a.csv', name: 'a.csv', size }] });
  return press('button', 'Choose a file');
}

test('a file is previewed, its question answered, and a failed booking taken up again', async () => {
  const api = fakeApi();
  const device = { ...fakeDevice(), documentPicker: deviceDocumentPicker };
  await openApp(api, api.shipper.booker, { device });
  await press('button', 'New booking');
  await press('button', /Spreadsheet/);

  await choose(6_000_000);
  await screen.findByText(/larger than 5 MB/);
  expect(api.callsTo('previewImport')).toEqual([]);

  await choose(900);
  expect(await screen.findByRole('button', { name: 'Answer to book' })).toBeDisabled();
  await press('radio', /24000/);

  api.failNext('bookImportedLoads', 500);
  await press('button', 'Book 60 loads');
  await screen.findByText(/0 of 60 booked. Booking stopped/);
  await press('button', 'Book 60 loads');
  await screen.findByText('60 loads booked');

  expect(api.callsTo('previewImport').at(-1).input).toEqual({ decimalMark: ',' });
  expect(api.callsTo('bookImportedLoads').map(({ input }) => input.loads.length)).toEqual([
    50, 50, 10,
  ]);
  expect(api.shipments).toHaveLength(60);
});

test('the shipment list is exported with its current filter', async () => {
  const api = fakeApi();
  api.handlers.exportShipmentsXlsx = () => '';
  const { device } = await openApp(api, api.shipper.booker);

  await press('tab', /Delivered/);
  await press('button', 'Export shipments');
  await press('button', 'Download');

  await waitFor(() => expect(device.fileSaver.save).toHaveBeenCalled());
  expect(api.callsTo('exportShipmentsXlsx')[0].input).toMatchObject({ status: ['delivered'] });
});
