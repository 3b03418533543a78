import { App, type Services } from '@wayload/mobile/src/app/App';
import { thisDevice } from '@wayload/mobile/src/device/device';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { localPushGateway } from './local-push-gateway';
import { DemoFrame } from './src/DemoFrame';

// The API runs on the machine that the app was loaded from.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? location.hostname;
const origin = `http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`;

const services: Services = {
  backend: { origin },
  device: { ...thisDevice, pushGateway: localPushGateway(origin) },
};

registerRootComponent(() => (
  <DemoFrame backend={services.backend}>
    <App services={services} />
  </DemoFrame>
));
