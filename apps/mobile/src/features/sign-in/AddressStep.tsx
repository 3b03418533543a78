import { useNavigation } from '@react-navigation/native';
import { codeRequestSchema } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi, useSchemaForm, useSession } from '../../api';
import { useSubmit } from '../../api/use-submit';
import { Banner, Button, EmailField, FormErrorBanner, Stack, useIsDesk } from '../../ui';
import { Entrance } from './Entrance';
import { LanguageSwitch } from './LanguageSwitch';

interface AddressStepProps {
  email: string;
  onHasCode: (email: string) => void;
}

export function AddressStep({ email, onHasCode }: AddressStepProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const isDesk = useIsDesk();
  const expired = useSession((state) => state.ending === 'expired');
  const deleted = useSession((state) => state.deletion === 'done');
  const form = useSchemaForm(codeRequestSchema, { defaultValues: { email } });
  const { submit, busy, failure } = useSubmit(form, async (input) => {
    await api.call('requestCode', { input });
    onHasCode(input.email);
  });
  // A phone may close the app while its owner reads the mail.
  const skipSending = form.handleSubmit((input) => onHasCode(input.email));

  return (
    <Entrance title={t('signIn.title')} lead={t('signIn.lead')} foot={<VisitorChoices />}>
      {deleted && <Banner tone="success" message={t('privacy.deletion.done')} />}
      {expired && <Banner message={t('signIn.expired')} />}
      <EmailField
        control={form.control}
        name="email"
        autoComplete="email"
        autoFocus={isDesk}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <FormErrorBanner message={failure} />
      <Button label={t('signIn.sendCode')} busy={busy} onPress={submit} />
      <Button variant="link" label={t('signIn.haveCode')} onPress={() => skipSending()} />
    </Entrance>
  );
}

function VisitorChoices(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Stack gap="none" align="center">
      <LanguageSwitch />
      <Button
        variant="link"
        size="small"
        label={t('privacy.notice.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </Stack>
  );
}
