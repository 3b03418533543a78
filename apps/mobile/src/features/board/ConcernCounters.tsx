import { CONCERN_KINDS, type BoardRow, type ConcernKind } from '@wayload/core';
import { countBy, partition } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useMember } from '../../api';
import { Counter, Row, space, useIsDesk, useIsWide, type IconName, type Tone } from '../../ui';

const APPEARANCE_BY_KIND: Record<ConcernKind, { icon: IconName; tone: Tone }> = {
  to_accept: { icon: 'inbox', tone: 'warning' },
  needs_driver: { icon: 'user-plus', tone: 'indigo' },
  amended: { icon: 'edit-3', tone: 'violet' },
  late: { icon: 'clock', tone: 'danger' },
  issue: { icon: 'alert-triangle', tone: 'danger' },
  silent: { icon: 'wifi-off', tone: 'neutral' },
};

interface ConcernCountersProps {
  rows: BoardRow[];
  value: ConcernKind | null;
  onChange: (kind: ConcernKind | null) => void;
}

export function ConcernCounters({ rows, value, onChange }: ConcernCountersProps): ReactElement {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const isWide = useIsWide();
  const isCarrier = useMember().workspace.kind === 'carrier';
  const counts: Partial<Record<ConcernKind, number>> = countBy(
    rows.flatMap(({ concerns }) => concerns),
    ({ kind }) => kind,
  );

  // A phone shows about two counters at a time, so those at zero come last.
  const kinds = isDesk ? CONCERN_KINDS : partition(CONCERN_KINDS, (kind) => kind in counts).flat();
  const counters = kinds.map((kind) => (
    <View key={kind} style={[styles.slot, isDesk && (isWide ? styles.flexible : styles.oneThird)]}>
      <Counter
        {...APPEARANCE_BY_KIND[kind]}
        label={t(`board.counter.${kind === 'to_accept' && !isCarrier ? 'unaccepted' : kind}`)}
        value={counts[kind] ?? 0}
        selected={kind === value}
        onPress={() => onChange(kind === value ? null : kind)}
      />
    </View>
  ));

  if (isDesk) {
    return (
      <Row wrap={!isWide} align="stretch">
        {counters}
      </Row>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {counters}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  slot: { flexDirection: 'row' },
  flexible: { flexGrow: 1, flexShrink: 1, minWidth: 158 },
  oneThird: { flexGrow: 1, flexBasis: '30%' },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  scrollerContent: { gap: space.sm, paddingHorizontal: space.lg },
});
