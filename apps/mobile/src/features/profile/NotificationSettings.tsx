import { NOTIFY_TOGGLES, type NotifyToggle } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf, rememberUser, useApiMutation, useUser } from '../../api';
import { ListGroup, SwitchRow, type IconName } from '../../ui';

const ICONS: Record<NotifyToggle, IconName> = {
  status_change: 'package',
  amendment: 'edit-3',
  assignment: 'truck',
  issue: 'alert-triangle',
  eta_slip: 'clock',
  message: 'message-square',
  email: 'mail',
};

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('common.section.notifications')}>
      {NOTIFY_TOGGLES.map((toggle) => (
        <NotificationSwitch key={toggle} toggle={toggle} />
      ))}
    </ListGroup>
  );
}

/** Moves at once, and moves back with the reason if the change cannot be saved. */
function NotificationSwitch({ toggle }: { toggle: NotifyToggle }): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const update = useApiMutation('updateMe');
  const prefs = update.isPending ? update.variables.input?.notifyPrefs : user.notifyPrefs;

  return (
    <SwitchRow
      icon={ICONS[toggle]}
      label={t(`profile.notify.${toggle}.label`)}
      hint={t(`profile.notify.${toggle}.hint`)}
      error={update.error ? messageOf(update.error, t) : undefined}
      value={prefs?.[toggle] ?? true}
      onChange={(on) =>
        update.mutate({ input: { notifyPrefs: { [toggle]: on } } }, { onSuccess: rememberUser })
      }
    />
  );
}
