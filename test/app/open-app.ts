import { render } from '@testing-library/react-native';
import { createElement } from 'react';
import { Linking } from 'react-native';
import { beginSession, useSession } from '../../apps/mobile/src/api';
import { App } from '../../apps/mobile/src/app/App';
import { fakeDevice } from './stand-ins';

export { fakeApi } from './fake-api';
export { shipmentIn } from './fake-api/shipment-in';
export { fakeDevice };

/** Starts the whole app on a fake API, signed in as `user` if there is one, at a link's `path`. */
export async function openApp(api, user?, { path = '', device = fakeDevice() } = {}) {
  if (user) await beginSession({ token: user.id, user });
  useSession.setState(useSession.getInitialState(), true);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `wayload:/${path}` : null);

  const backend = { origin: 'https://wayload.example', adapter: api.adapter };
  const onCrash = jest.fn();
  const { unmount } = render(createElement(App, { services: { backend, device, onCrash } }));
  return { device, onCrash, close: unmount };
}
