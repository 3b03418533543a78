import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { secureOriginOf } from './src/app/api-origin';
import { App, type Services } from './src/app/App';
import { prepareOfflineStart } from './src/app/offline-start';
import { thisDevice } from './src/device/device';

const services: Services = {
  backend: {
    origin: secureOriginOf(process.env.EXPO_PUBLIC_API_URL ?? globalThis.location?.origin),
  },
  device: thisDevice,
};

registerRootComponent(() => createElement(App, { services }));
prepareOfflineStart();
