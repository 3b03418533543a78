import './polyfills';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ReaderLanguage, ReaderTimeZone, useDeviceTimeZone } from '../device/locale';
import { ConfirmHost, Splash, SystemPalette, ToastHost, useAppFonts } from '../ui';
import { GestureRoot } from './GestureRoot';
import { useAppTranslations } from './use-app-translations';

/** The providers and overlays that every screen needs. None of them depends on the API. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const fontsReady = useAppFonts();
  const { translations, currentLanguage, isLoading } = useAppTranslations();

  // Latched, so that a later change of language does not unmount the app.
  const [isReady, setIsReady] = useState(false);
  if (!isReady && fontsReady && !isLoading) setIsReady(true);

  return (
    <GestureRoot>
      <SafeAreaProvider>
        <I18nextProvider i18n={translations}>
          <ReaderLanguage value={currentLanguage}>
            <ReaderTimeZone value={useDeviceTimeZone()}>
              <SystemPalette>
                {isReady ? children : <Splash />}
                <ConfirmHost />
                <ToastHost />
                <StatusBar />
              </SystemPalette>
            </ReaderTimeZone>
          </ReaderLanguage>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
