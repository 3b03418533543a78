import { say } from '@wayload/core';
import { compact, partition } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../api';
import { isUnsent, isWaiting, useEntries } from '../../outbox';
import { Banner } from '../../ui';
import { UnsentSheet } from './UnsentSheet';
import { useIsRecent } from './use-is-recent';

// With signal an action is gone sooner, and a banner that came and went would move the buttons.
const QUIET_MS = 2000;

/** Says that the phone is offline or has something unsent, and leads to the list of it. */
export function SyncBanner(): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [isListOpen, setListOpen] = useState(false);
  const unsent = useEntries().filter(isUnsent);
  const [waiting, refused] = partition(unsent, isWaiting);
  const [oldest] = waiting;
  const isHeldUp = !useIsRecent(oldest?.at, QUIET_MS) && oldest !== undefined;
  const hasRefused = refused.length > 0;

  const parts = compact([
    isOffline && t('common.offline'),
    hasRefused && t('outbox.refusedCount', { count: refused.length }),
    oldest &&
      (waiting.length === 1
        ? t('outbox.pendingNamed', { label: say(t, oldest.label) })
        : t('outbox.pendingCount', { count: waiting.length })),
    unsent.length === 0 && t('outbox.carryOn'),
  ]);

  return (
    <>
      {(isOffline || hasRefused || isHeldUp) && (
        <Banner
          tone={hasRefused ? 'danger' : 'warning'}
          icon={isOffline ? 'cloud-off' : 'upload-cloud'}
          message={parts.join(' · ')}
          action={unsent[0] && { label: t('outbox.show'), onPress: () => setListOpen(true) }}
          testID="sync-banner"
        />
      )}
      {isListOpen && <UnsentSheet entries={unsent} onClose={() => setListOpen(false)} />}
    </>
  );
}
