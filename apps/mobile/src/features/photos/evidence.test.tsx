import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fakeApi, fakeDevice, openApp, shipmentIn } from '@wayload/test/app/open-app';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Image } from 'react-native';
import { devicePhotoSource } from '../../device/photo-source';

jest.mock('expo-image-picker', () => ({
  CameraType: { back: 'back' },
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const drafts = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('wayload.draft.'));

async function driverOn(form, device = fakeDevice()) {
  const api = fakeApi();
  const { id } = shipmentIn(api, 'delivered');
  const path = form === 'fuel' ? `/trips/${id}/fuel` : `/shipments/${id}/report`;
  const start = () => openApp(api, api.carrier.driver, { path, device });
  return { api, start, ...(await start()) };
}

test('a fuel stop is read as drivers type it, and is not lost to a full disk', async () => {
  const { api, device } = await driverOn('fuel');
  await type('Litres', '1501');
  await press('Confirm fuel stop');
  await screen.findByText('Must be at most 1,500');

  await type('Litres', '300,5');
  await type('Odometer', '412 300 km');
  await press('Camera');
  await screen.findByLabelText('Photo 1 of 1');
  jest.spyOn(device.photoStore, 'keep').mockRejectedValueOnce(new Error('No space left'));
  await press('Confirm fuel stop');
  await screen.findByText(/could not be saved on your device/);
  await press('Confirm fuel stop');

  const filling = { litres: 300.5, odometerKm: 412_300, lat: null, receiptUrl: expect.any(String) };
  await waitFor(() => expect(api.fuelStops).toMatchObject([filling]));
  expect(await drafts()).toEqual([]);
});

test('a report and its photo survive the app being ended while the camera is open', async () => {
  const { api, device, close, start } = await driverOn('issue');
  const pick = jest.spyOn(device.photoSource, 'pick').mockReturnValue(new Promise(() => {}));
  await press('Damage', 'radio');
  await type('Description', 'Two pallets crushed');
  await press('Camera');
  await waitFor(() => expect(pick).toHaveBeenCalledWith('camera', 5));

  close();
  device.photoSource.pending.push('file:///camera/pallet.heic');
  await start();
  await screen.findByLabelText('Photo 1 of 1');
  await press('Send report');

  await waitFor(() =>
    expect(api.shipments[0].issues).toMatchObject([
      { category: 'damage', description: 'Two pallets crushed', photoUrls: [expect.any(String)] },
    ]),
  );
});

test('a report explains what it cannot take, and asks before it is thrown away', async () => {
  const { device } = await driverOn('issue');
  await press('Other', 'radio');
  await press('Send report');
  await screen.findByText('Say what happened');

  device.photoSource.next = 'denied';
  await press('Camera');
  await screen.findByText(/isn't allowed to use the camera/);
  device.photoSource.next = [...'123456'].map((name) => `file:///library/${name}.heic`);
  await press('Library');
  await screen.findByLabelText('Photo 5 of 5');
  expect(screen.getByText('At most 5 photos can be added.')).toBeOnTheScreen();

  await press('Back');
  await press('Discard');
  await waitFor(() => expect(screen.queryByText('Send report')).toBeNull());
  expect(await drafts()).toEqual([]);
});

test('a phone asks for a thumbnail with the bearer token', async () => {
  const api = fakeApi();
  const { driver, dispatcher } = api.carrier;
  const { id } = shipmentIn(api, 'assigned');
  const issue = api.as(driver, 'reportIssue', { input: { shipmentId: id, category: 'damage' } });
  const { url } = api.as(driver, 'uploadPhoto', { input: { issueId: issue.id } });
  await openApp(api, dispatcher, { path: `/shipments/${id}?tab=issues` });

  const thumbnail = (await screen.findByLabelText('Photo 1 of 1')).findByType(Image);
  expect(thumbnail.props.source).toEqual([
    {
      uri: `https://wayload.example${url}/thumbnail`,
      headers: { Authorization: `Bearer ${dispatcher.id}` },
    },
  ]);
});

describe("the phone's photo source", () => {
  test('opens no camera without permission', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await devicePhotoSource.pick('camera', 1)).toBe('denied');
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test.each([
    [3000, 4000, { width: 1920, height: 2560 }],
    [800, 600, { width: 800, height: 600 }],
  ])('turns %d × %d into a JPEG of %j', async (width, height, size) => {
    const saveAsync = async ({ format }) => ({ uri: `file:///cache/shrunk.${format}` });
    const context = {
      resize: jest.fn(() => context),
      renderAsync: async () => ({ width, height, saveAsync, release: context.release }),
      release: jest.fn(),
    };
    ImageManipulator.manipulate.mockReturnValue(context);

    expect(await devicePhotoSource.shrink('file:///a.heic')).toBe('file:///cache/shrunk.jpeg');
    expect(context.resize).toHaveBeenCalledWith(size);
    expect(context.release).toHaveBeenCalledTimes(3);
  });
});
