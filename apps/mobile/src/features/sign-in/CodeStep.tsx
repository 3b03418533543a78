import { CODE_DIGITS, CODE_LIFE_MINUTES, codeEntrySchema, digitsIn } from '@wayload/core';
import { useTransition, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { beginSession, showFailure, useApi, useSchemaForm } from '../../api';
import { useSubmit } from '../../api/use-submit';
import { Button, fonts, FormErrorBanner, Row, TextField, toast } from '../../ui';
import { Entrance } from './Entrance';

interface CodeStepProps {
  email: string;
  onChangeAddress: () => void;
}

export function CodeStep({ email, onChangeAddress }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const [resending, startResending] = useTransition();
  const form = useSchemaForm(codeEntrySchema, {
    defaultValues: { email, code: '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const { submit, busy, failure } = useSubmit(form, async (input) =>
    beginSession(await api.call('verifyCode', { input })),
  );

  // The field has no maxLength, which would cut a pasted code before its spaces are gone.
  function type(text: string): void {
    const code = codeAfterTyping(field.value, digitsIn(text));
    if (code === field.value) return;
    form.clearErrors();
    field.onChange(code);
    if (code.length === CODE_DIGITS) submit();
  }

  async function resend(): Promise<void> {
    try {
      await api.call('requestCode', { input: { email } });
      form.clearErrors();
      field.onChange('');
      form.setFocus('code');
      toast(t('signIn.resent'));
    } catch (error) {
      showFailure(form, error, t);
    }
  }

  return (
    <Entrance
      title={t('signIn.codeTitle')}
      lead={t('signIn.codeLead', { email, minutes: CODE_LIFE_MINUTES })}
    >
      <TextField
        ref={field.ref}
        label={t('signIn.code')}
        value={field.value}
        onChangeText={type}
        error={fieldState.error?.message}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submit}
        style={styles.code}
      />
      <FormErrorBanner message={failure} />
      <Button label={t('signIn.submit')} busy={busy} onPress={submit} />
      <Row justify="center" wrap>
        <Button
          variant="link"
          label={t('signIn.resend')}
          busy={resending}
          onPress={() => startResending(resend)}
        />
        <Button variant="link" label={t('signIn.changeAddress')} onPress={onChangeAddress} />
      </Row>
    </Entrance>
  );
}

/** Typing or pasting after a complete code begins another, so a wrong one needs no deleting. */
function codeAfterTyping(before: string, digits: string): string {
  const beginsAnother =
    before.length === CODE_DIGITS && digits.length > CODE_DIGITS && digits.startsWith(before);
  return digits.slice(beginsAnother ? CODE_DIGITS : 0).slice(0, CODE_DIGITS);
}

const styles = StyleSheet.create({
  code: {
    minHeight: 60,
    fontFamily: fonts.semibold,
    fontSize: 26,
    letterSpacing: 10,
    textAlign: 'center',
  },
});
