import { screen, within } from '@testing-library/react-native';
import { fakeApi, openApp } from '@wayload/test/app/open-app';

test.each([
  ['booker', ['Shipments', 'Board', 'Notifications', 'Workspace', 'Profile']],
  ['driver', ['Trips', 'Notifications', 'Profile']],
])('a %s gets the tabs of their job', async (role, tabs) => {
  const api = fakeApi();
  await openApp(api, api.carrier[role]);

  const bar = await screen.findByLabelText('Main navigation');
  expect(
    within(bar)
      .getAllByRole('tab')
      .map((tab) => tab.props.accessibilityLabel),
  ).toEqual(tabs);
});
