import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Refusal } from '@wayload/core';
import { fakeApi, openApp, shipmentIn } from '@wayload/test/app/open-app';
import { tokenVault } from '../../device/token-vault';

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

test('a newcomer gets past a failed mail and a wrong code to a workspace of their own', async () => {
  const api = fakeApi();
  jest.spyOn(api.handlers, 'requestCode').mockRejectedValueOnce(new Refusal('mail_failed'));
  await openApp(api);

  await type('E-mail address', ' Agata@Odra.example ');
  await press('Send code');
  await screen.findByText(/Sending the e-mail failed/);
  await press('Send code');
  await type('Six-digit code', '000000');
  await screen.findByText('This code is wrong or has expired');
  await type('Six-digit code', `000000 ${api.mails[0].code}\n`);

  await type('Your name', 'Agata Nowak');
  await type('Company name', 'Odra Cargo');
  await press(/Carrier/, 'radio');
  await press('Create workspace');

  await screen.findByLabelText('Main navigation');
  const user = api.users.at(-1);
  expect(user).toMatchObject({
    email: 'agata@odra.example',
    name: 'Agata Nowak',
    workspace: { name: 'Odra Cargo', kind: 'carrier' },
  });
  expect(await tokenVault.read()).toBe(user.id);
});

test('a sign-in link is used by its button, not by opening it', async () => {
  const api = fakeApi();
  api.as(null, 'requestCode', { input: api.carrier.driver });
  await openApp(api, undefined, { path: `/sign-in/${api.mails[0].token}` });

  await screen.findByText('Almost there');
  expect(api.callsTo('redeemLink')).toEqual([]);
  await press('Sign in');
  expect(await screen.findByRole('tab', { name: 'Trips' })).toBeOnTheScreen();
});

describe('a sign-in link opened during a session', () => {
  async function openLinkAsAdmin(api, recipient) {
    api.as(null, 'requestCode', { input: recipient });
    await openApp(api, api.carrier.admin, { path: `/sign-in/${api.mails[0].token}` });
    await screen.findByText('Already signed in');
  }

  test('is not redeemed if the user stays signed in', async () => {
    const api = fakeApi();
    await openLinkAsAdmin(api, api.carrier.driver);
    await press('Stay signed in');

    expect(await screen.findByRole('tab', { name: 'Shipments' })).toBeOnTheScreen();
    expect(api.callsTo('redeemLink')).toEqual([]);
  });

  test("switches to the link's account", async () => {
    const api = fakeApi();
    await openLinkAsAdmin(api, api.carrier.driver);
    await press('Use the link');

    expect(await screen.findByRole('tab', { name: 'Trips' })).toBeOnTheScreen();
    expect(await tokenVault.read()).toBe(api.carrier.driver.id);
  });

  test('leads to Home if it belongs to the same account', async () => {
    const api = fakeApi();
    await openLinkAsAdmin(api, api.carrier.admin);
    await press('Use the link');

    expect(await screen.findByRole('tab', { name: 'Shipments' })).toBeOnTheScreen();
  });

  test('keeps the session if the link has expired', async () => {
    const api = fakeApi();
    await openApp(api, api.carrier.admin, { path: '/sign-in/expired' });
    await press('Use the link');

    await screen.findByText(/This link has expired/);
    expect(await tokenVault.read()).toBe(api.carrier.admin.id);
  });
});

test('an unreadable stored session leads to sign-in', async () => {
  const api = fakeApi();
  jest.spyOn(tokenVault, 'read').mockRejectedValueOnce(new Error('Decryption failed'));
  await openApp(api, api.carrier.driver);

  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});

test('Home leads an admin to a pending partner request', async () => {
  const api = fakeApi();
  const { admin } = api.carrier;
  const [partnership] = api.handlers.listPartnerships({ viewer: admin }).items;
  const request = { ...partnership, status: 'pending', workspaceB: null, email: admin.email };
  jest
    .spyOn(api.handlers, 'listPartnerships')
    .mockReturnValue({ items: [request], nextCursor: null });
  await openApp(api, admin, { path: '/shipments' });

  await screen.findByText('Maasdal Foods wants to be your partner');
  fireEvent.press(screen.getByText('Answer'));

  expect(await screen.findByText('Accept')).toBeOnTheScreen();
});

test('Home leads a member to an invitation from another workspace', async () => {
  const api = fakeApi();
  const { id, email } = api.carrier.admin;
  const { workspace, workspaceId } = api.shipper.admin;
  const invite = { id, email, role: 'booker', workspace, workspaceId, sentAt: workspace.createdAt };
  jest.spyOn(api.handlers, 'listMyInvites').mockReturnValue({ items: [invite], nextCursor: null });
  await openApp(api, api.carrier.admin, { path: '/shipments' });

  await screen.findByText('Maasdal Foods invites you to join its workspace');
  fireEvent.press(screen.getByText('Answer'));

  expect(await screen.findByText('Join')).toBeOnTheScreen();
});

test('a refused role change says why, and keeps the choice for another try', async () => {
  const api = fakeApi();
  api.failNext('changeRole', 403);
  await openApp(api, api.carrier.admin, { path: '/workspace' });

  await press(/Piotr Kowalski/);
  await press(/Dispatcher/, 'radio');
  await press('Save');
  await screen.findByText("Your role doesn't allow this.");
  await press('Save');
  expect(await screen.findByText('Dispatcher driver@carrier.example')).toBeOnTheScreen();
});

test('a setting that cannot be saved moves back, with the reason', async () => {
  const api = fakeApi();
  await openApp(api, api.carrier.driver, { path: '/profile' });
  await press(/Delays/, 'switch');
  await waitFor(() => expect(api.carrier.driver.notifyPrefs).toEqual({ eta_slip: false }));

  api.reachable = false;
  await press(/Messages/, 'switch');
  await screen.findByText(/No connection to Wayload/);
  expect(screen.getByRole('switch', { checked: false })).toHaveTextContent(/Delays/);
});

test('signing out works offline, after a warning of what is unsent', async () => {
  const api = fakeApi();
  await openApp(api, api.carrier.driver, { path: `/trips/${shipmentIn(api, 'in_transit').id}` });
  const arrived = await screen.findByText('Arrived');
  api.reachable = false;
  fireEvent.press(arrived);
  await screen.findAllByText(/pending sync/);

  fireEvent.press(screen.getByLabelText('Back'));
  fireEvent.press(await screen.findByLabelText('Profile'));
  fireEvent.press(await screen.findByText('Sign out'));
  await screen.findByText(/1 item is still pending sync/);
  fireEvent.press(screen.getByLabelText('Sign out'));

  await screen.findByText('Send code');
  expect(await tokenVault.read()).toBeNull();
});

test('deleting an account warns of what is unsent, and leaves nothing of it on the device', async () => {
  const api = fakeApi();
  const { driver } = api.carrier;
  const theirKeys = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.includes(driver.id));
  await AsyncStorage.setItem(`wayload.draft.${driver.id}.issue`, '{}');
  api.failNext('recordStopEvent', 422, 'at');
  await openApp(api, driver, { path: `/trips/${shipmentIn(api, 'in_transit').id}` });
  fireEvent.press(await screen.findByText('Arrived'));
  await waitFor(() => expect(api.callsTo('recordStopEvent')).toHaveLength(1));

  fireEvent.press(screen.getByLabelText('Back'));
  fireEvent.press(await screen.findByLabelText('Profile'));
  fireEvent.press(await screen.findByText('Delete account'));
  await screen.findByText(/1 item is still pending sync, and will be lost/);
  await type('Type DELETE to confirm', 'DELETE');
  api.failNext('deleteMe', 500);
  fireEvent.press(screen.getByText('Delete my account'));
  await screen.findByText(/went wrong/);
  expect(await theirKeys()).toContainEqual(expect.stringContaining('outbox'));

  fireEvent.press(screen.getByText('Delete my account'));
  await screen.findByText('Your account has been deleted.');
  await waitFor(async () => expect(await theirKeys()).toEqual([]));
  expect(await tokenVault.read()).toBeNull();
});

test('a user changes their name and phone number', async () => {
  const api = fakeApi();
  await openApp(api, api.carrier.driver, { path: '/profile' });

  await press('Edit profile');
  await type('Name', 'Piotr Lis');
  await type(/^Phone/, '+48 601 234 567');
  await press('Save');

  await screen.findByText('Piotr Lis');
  expect(api.carrier.driver).toMatchObject({ name: 'Piotr Lis', phone: '+48 601 234 567' });
});

test('choosing a language saves it and translates the screen', async () => {
  const api = fakeApi();
  await openApp(api, api.carrier.driver, { path: '/profile' });

  await press(/^Language/);
  await press('Deutsch', 'radio');

  await screen.findByText('Abmelden');
  expect(api.carrier.driver.language).toBe('de');
});
