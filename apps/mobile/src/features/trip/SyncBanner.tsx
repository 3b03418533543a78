import { say } from '@wayload/core';
import { compact, partition } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../api';
import { isUnsent, isWaiting, useEntries } from '../../outbox';
import { Banner, useIsCompact } from '../../ui';
import { joinDetails } from '../../ui/join-details';
import { UnsentSheet } from './UnsentSheet';
import { useIsRecent } from './use-is-recent';

// With signal an action is gone sooner, and a banner that came and went would move the buttons.
const QUIET_MS = 2000;
// The banner doesn't scroll, so a long site name would push the trip's buttons off the screen.
const MAX_LABEL_LENGTH = 32;

/** Says that the phone is offline or has something unsent, and leads to the list of it. */
export function SyncBanner(): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isCompact = useIsCompact();
  const [isListOpen, setListOpen] = useState(false);
  const unsent = useEntries().filter(isUnsent);
  const [waiting, refused] = partition(unsent, isWaiting);
  const [oldest] = waiting;
  const isHeldUp = !useIsRecent(oldest?.at, QUIET_MS) && oldest !== undefined;
  const hasRefused = refused.length > 0;
  const label = oldest ? say(t, oldest.label) : '';
  const shouldShowLabel = waiting.length === 1 && label.length <= MAX_LABEL_LENGTH && !isCompact;

  const parts = compact([
    isOffline && t('common.offline'),
    hasRefused && t('outbox.refusedCount', { count: refused.length }),
    oldest &&
      (shouldShowLabel
        ? t('outbox.pendingNamed', { label })
        : t('outbox.pendingCount', { count: waiting.length })),
    unsent.length === 0 && t('outbox.carryOn'),
  ]);

  return (
    <>
      {(isOffline || hasRefused || isHeldUp) && (
        <Banner
          tone={hasRefused ? 'danger' : 'warning'}
          icon={isOffline ? 'cloud-off' : 'upload-cloud'}
          message={joinDetails(...parts)}
          action={unsent[0] && { label: t('outbox.show'), onPress: () => setListOpen(true) }}
          testID="sync-banner"
        />
      )}
      {isListOpen && <UnsentSheet entries={unsent} onClose={() => setListOpen(false)} />}
    </>
  );
}
