import type { PreviewLoad } from '@wayload/core';
import { groupBy } from 'es-toolkit';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native';
import { useFormats } from '../../device/locale';
import { useNow } from '../../device/use-now';
import { Banner, PillTabs, space, Stack, TableHeader, useIsWide } from '../../ui';
import { LOAD_STATES, stateOf, type LoadState } from './load-state';
import { LoadCard } from './LoadCard';
import { LoadSheet } from './LoadSheet';
import { LoadTableRow, useLoadColumns } from './LoadTableRow';

type Tab = LoadState | 'all';

interface LoadListProps {
  loads: PreviewLoad[];
  /** Stands above the loads and scrolls away with them, which leaves a phone its room. */
  children: ReactNode;
}

export function LoadList({ loads, children }: LoadListProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();
  const isWide = useIsWide();
  const columns = useLoadColumns();
  const [chosenTab, setTab] = useState<Tab>('all');
  const [opened, setOpened] = useState<PreviewLoad>();

  const loadsByTab = useMemo((): Partial<Record<Tab, PreviewLoad[]>> => {
    const byState: Partial<Record<Tab, PreviewLoad[]>> = groupBy(loads, stateOf);
    const validLoads = loads.filter((load) => stateOf(load) !== 'faulty');
    return { ...byState, all: [...(byState.faulty ?? []), ...validLoads] };
  }, [loads]);
  const tab = loadsByTab[chosenTab] ? chosenTab : 'all';
  const tabs = (['all', ...LOAD_STATES] as const).flatMap((key) => {
    const count = loadsByTab[key]?.length;
    return count ? { key, label: t(`importing.state.${key}`), count: formats.number(count) } : [];
  });

  const renderLoad = useCallback<ListRenderItem<PreviewLoad>>(
    ({ item }) =>
      isWide ? (
        <LoadTableRow load={item} now={now} columns={columns} onOpen={setOpened} />
      ) : (
        <LoadCard load={item} now={now} onOpen={setOpened} />
      ),
    [isWide, now, columns],
  );

  return (
    <>
      <FlatList
        data={loadsByTab[tab]}
        keyExtractor={getLoadKey}
        renderItem={renderLoad}
        ListHeaderComponent={
          <Stack gap="md">
            {children}
            {loadsByTab.faulty && (
              <Banner
                tone="warning"
                message={t('importing.leftOut', { count: loadsByTab.faulty.length })}
              />
            )}
            <PillTabs
              label={t('importing.column.state')}
              tabs={tabs}
              value={tab}
              onChange={setTab}
            />
            {isWide && <TableHeader columns={columns} />}
          </Stack>
        }
        initialNumToRender={isWide ? 14 : 6}
        windowSize={7}
        contentContainerStyle={!isWide && styles.cards}
      />
      <LoadSheet load={opened} onClose={() => setOpened(undefined)} />
    </>
  );
}

function getLoadKey({ rows }: PreviewLoad): string {
  return String(rows[0]);
}

const styles = StyleSheet.create({ cards: { gap: space.md, paddingBottom: space.md } });
