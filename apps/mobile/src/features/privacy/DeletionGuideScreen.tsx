import { DELETION_WORD } from '@wayload/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, Text } from '../../ui';
import { LanguageSwitch } from '../sign-in/LanguageSwitch';
import { SignInScreen } from '../sign-in/SignInScreen';
import { Consequences } from './Consequences';
import { useWayBack } from './use-way-back';

/** Signing in happens in place, because for a member this same address is the deletion itself. */
export function DeletionGuideScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useWayBack();
  const [signingIn, setSigningIn] = useState(false);
  if (signingIn) return <SignInScreen />;

  return (
    <Screen
      width="narrow"
      title={t('privacy.guide.title')}
      onBack={goBack}
      footer={<Button label={t('privacy.guide.signIn')} onPress={() => setSigningIn(true)} />}
    >
      <Text>{t('privacy.guide.lead', { phrase: DELETION_WORD })}</Text>
      <Consequences />
      <Text variant="small" color="secondary">
        {t('privacy.guide.inApp')}
      </Text>
      <LanguageSwitch />
    </Screen>
  );
}
