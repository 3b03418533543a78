import './src/app/zod-config';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { parseHttpsOrigin } from './src/app/api-origin';
import { App, type Services } from './src/app/App';
import { InsecureAddressNotice } from './src/app/InsecureAddressNotice';
import { prepareOfflineStart } from './src/app/offline-start';
import { startCrashReporter } from './src/crash-reports/crash-reporter';
import { thisDevice } from './src/device/device';

const origin = parseHttpsOrigin(process.env.EXPO_PUBLIC_API_URL || globalThis.location?.origin);

if (origin) {
  const crashReporter = startCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN);
  const services: Services = {
    backend: { origin, onFailedCall: crashReporter?.reportFailedCall },
    device: thisDevice,
    onCrash: crashReporter?.reportCrash,
  };
  registerRootComponent(() => createElement(App, { services }));
  prepareOfflineStart();
} else {
  registerRootComponent(InsecureAddressNotice);
}
