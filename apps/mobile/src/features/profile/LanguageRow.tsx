import { useQueryClient } from '@tanstack/react-query';
import { LANGUAGE_NAMES, LANGUAGES, type User } from '@wayload/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner, refreshTopic, rememberUser, useApiMutation, useUser } from '../../api';
import { ChoiceGroup, ListRow, Sheet } from '../../ui';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const client = useQueryClient();
  const [open, setOpen] = useState(false);
  const update = useApiMutation('updateMe');

  function onSuccess(updated: User): void {
    setOpen(false);
    void rememberUser(updated);
    // The server words these, in the reader's language.
    void refreshTopic(client, { topic: 'notifications' });
  }

  return (
    <>
      <ListRow
        icon="globe"
        title={t('profile.language')}
        value={LANGUAGE_NAMES[user.language]}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t('profile.language')} onClose={() => setOpen(false)}>
        <FailureBanner error={update.error} />
        <ChoiceGroup
          label={t('profile.language')}
          hideLabel
          selectOnFocus={false}
          options={LANGUAGES.map((value) => ({
            value,
            label: LANGUAGE_NAMES[value],
          }))}
          value={update.isPending ? update.variables.input?.language : user.language}
          onChange={(language) => update.mutate({ input: { language } }, { onSuccess })}
        />
      </Sheet>
    </>
  );
}
