import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { restoreSession, useSession, type Backend } from '../api';
import { DeviceContext, type Device } from '../device/device';
import { Splash } from '../ui';
import { AppFrame } from './AppFrame';
import { CrashScreen } from './CrashScreen';
import { SessionGate } from './SessionGate';

/** The app's outside world, which its entry point hands in. */
export interface Services {
  backend: Backend;
  device: Device;
  onCrash?: (error: unknown) => void;
}

export function App({ services }: { services: Services }): ReactElement {
  const { backend, device, onCrash } = services;
  const restored = useSession((state) => state.restored);
  useEffect(() => void restoreSession(), []);

  return (
    <DeviceContext value={device}>
      <AppFrame>
        <ErrorBoundary fallback={<CrashScreen backend={backend} />} onError={onCrash}>
          {restored ? <SessionGate backend={backend} /> : <Splash />}
        </ErrorBoundary>
      </AppFrame>
    </DeviceContext>
  );
}
