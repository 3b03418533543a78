import { DELETION_WORD } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsentCount } from '../../outbox';
import { Banner, FormTextField } from '../../ui';
import type { Deletion } from './use-deletion';

export function ConfirmationField({ deletion }: { deletion: Deletion }): ReactElement {
  const { t } = useTranslation();
  const count = useUnsentCount();
  const { phrase, control } = deletion;
  return (
    <>
      {count > 0 && <Banner tone="warning" message={t('privacy.deletion.unsent', { count })} />}
      <FormTextField
        control={control}
        name="confirmation"
        label={t('privacy.typeToConfirm', { phrase })}
        autoCapitalize={phrase === DELETION_WORD ? 'characters' : 'words'}
        autoComplete="off"
        autoCorrect={false}
      />
    </>
  );
}
