import { createTranslations } from '@wayload/core';
import type { Backend } from '@wayload/mobile/src/api';
import { Stack, useAppFonts } from '@wayload/mobile/src/ui';
import { useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DemoBar } from './DemoBar';

interface DemoFrameProps {
  backend: Backend;
  children: ReactNode;
}

/** Puts the demo-account switcher below the app, where it covers nothing. It speaks only English. */
export function DemoFrame({ backend, children }: DemoFrameProps): ReactElement {
  const fontsReady = useAppFonts();
  const [english] = useState(() => createTranslations('en'));
  return (
    <SafeAreaProvider>
      <Stack grow>{children}</Stack>
      <I18nextProvider i18n={english}>
        {fontsReady && <DemoBar backend={backend} />}
      </I18nextProvider>
    </SafeAreaProvider>
  );
}
