import 'intl-pluralrules';
import { createTranslations } from '@wayload/core';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useSession } from '../api';
import { deviceLanguage, ReaderTimeZone, useDeviceTimeZone } from '../device/locale';
import { ConfirmHost, Splash, ToastHost, useAppFonts } from '../ui';
import { GestureRoot } from './GestureRoot';

/** The providers and overlays that every screen needs. None of them depends on the API. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const fontsReady = useAppFonts();
  const language = useSession((state) => state.session?.user.language);
  const [translations] = useState(() => createTranslations(deviceLanguage()));

  useEffect(() => {
    if (language) void translations.changeLanguage(language);
  }, [language, translations]);

  return (
    <GestureRoot>
      <SafeAreaProvider>
        <I18nextProvider i18n={translations}>
          <ReaderTimeZone value={useDeviceTimeZone()}>
            {fontsReady ? children : <Splash />}
            <ConfirmHost />
            <ToastHost />
            <StatusBar />
          </ReaderTimeZone>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
