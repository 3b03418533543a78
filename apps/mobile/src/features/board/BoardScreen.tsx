import { BOARD_LIMIT_PER_STATUS, MAX_TEXT_LENGTH } from '@wayload/core';
import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner, Loaded, OfflineBanner, useIsOffline } from '../../api';
import { useFormats } from '../../device/locale';
import {
  Banner,
  EmptyState,
  IconButton,
  PillTabs,
  Screen,
  SearchField,
  useIsCompact,
  useIsDesk,
  useIsWide,
} from '../../ui';
import { NewBookingButton } from '../booking/NewBookingButton';
import { AcceptFailure } from './AcceptFailure';
import { BoardPanes } from './BoardPanes';
import { ConcernCounters } from './ConcernCounters';
import type { FailedAccept } from './RowAction';
import { useBoard } from './use-board';
import { useBoardFilter } from './use-board-filter';

const TABS = ['list', 'map'] as const;

export function BoardScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const isDesk = useIsDesk();
  const isCompact = useIsCompact();
  const isWide = useIsWide();
  const isOffline = useIsOffline();
  const { query, rows, now } = useBoard();
  const filter = useBoardFilter(rows);
  const [tab, setTab] = useState<(typeof TABS)[number]>('list');
  const [failedAccept, setFailedAccept] = useState<FailedAccept | null>(null);
  const visiblePanes = isWide ? 'both' : tab;
  const hasRows = rows.length > 0;
  const isFailureObsolete = rows.some(
    (row) => row.id === failedAccept?.row.id && row.status !== 'requested',
  );

  function reloadBoard(): void {
    setFailedAccept(null);
    void query.refetch();
  }

  const search = (
    <SearchField
      value={filter.searchText}
      onChangeText={filter.setSearchText}
      placeholder={t('home.searchHint')}
      maxLength={MAX_TEXT_LENGTH}
      width={isWide ? 320 : undefined}
    />
  );
  const otherTab = tab === 'list' ? 'map' : 'list';
  const tabs = isCompact ? (
    <IconButton
      icon={otherTab}
      label={t(`board.tab.${otherTab}`)}
      onPress={() => setTab(otherTab)}
    />
  ) : (
    <PillTabs
      tabs={TABS.map((key) => ({ key, label: t(`board.tab.${key}`) }))}
      value={tab}
      onChange={setTab}
    />
  );
  // Banners are docked at the bottom so that they do not shift rows under the pointer.
  const banners = compact([
    failedAccept && !isFailureObsolete && (
      <AcceptFailure key="accept" {...failedAccept} onReload={reloadBoard} />
    ),
    isOffline && query.data && <OfflineBanner key="offline" />,
    !isOffline && query.isRefetchError && <FailureBanner key="stale" error={query.error} />,
    query.data?.truncated && (
      <Banner
        key="truncated"
        message={t('board.truncated', { limit: formats.number(BOARD_LIMIT_PER_STATUS) })}
      />
    ),
  ]);

  return (
    <Screen
      title={t('common.section.board')}
      width="full"
      scroll={!hasRows}
      actions={
        <>
          {hasRows && (isWide ? search : tabs)}
          {isDesk && <NewBookingButton />}
        </>
      }
      pinned={
        hasRows &&
        visiblePanes !== 'map' && (
          <>
            {!isWide && search}
            <ConcernCounters rows={rows} value={filter.kind} onChange={filter.setKind} />
          </>
        )
      }
      dock={banners.length > 0 && banners}
    >
      <Loaded query={query}>
        {() =>
          hasRows ? (
            <BoardPanes
              visiblePanes={visiblePanes}
              rows={rows}
              filter={filter}
              now={now}
              onAcceptFailed={setFailedAccept}
            />
          ) : (
            <EmptyState
              icon="map"
              title={t('board.empty.title')}
              message={t('board.empty.hint')}
              action={!isDesk && <NewBookingButton />}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
