import 'intl-pluralrules';
import { createTranslations } from '@wayload/core';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { restoreSession, useSession, type Backend } from '../api';
import { DeviceContext, type Device } from '../device/device';
import { deviceLanguage, ReaderTimeZone, useDeviceTimeZone } from '../device/locale';
import { ConfirmHost, Splash, ToastHost, useAppFonts } from '../ui';
import { GestureRoot } from './GestureRoot';
import { SessionGate } from './SessionGate';

/** The app's outside world, which its entry point hands in. */
export interface Services {
  backend: Backend;
  device: Device;
}

export function App({ services }: { services: Services }): ReactElement {
  const fontsReady = useAppFonts();
  const restored = useSession((state) => state.restored);
  const language = useSession((state) => state.session?.user.language);
  const [translations] = useState(() => createTranslations(deviceLanguage()));

  useEffect(() => void restoreSession(), []);
  useEffect(() => {
    if (language) void translations.changeLanguage(language);
  }, [language, translations]);

  return (
    <GestureRoot>
      <SafeAreaProvider>
        <I18nextProvider i18n={translations}>
          <ReaderTimeZone value={useDeviceTimeZone()}>
            <DeviceContext value={services.device}>
              {fontsReady && restored ? <SessionGate backend={services.backend} /> : <Splash />}
              <ConfirmHost />
              <ToastHost />
              <StatusBar />
            </DeviceContext>
          </ReaderTimeZone>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
