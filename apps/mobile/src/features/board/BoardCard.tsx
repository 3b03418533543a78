import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormats } from '../../device/locale';
import {
  Card,
  Divider,
  Row,
  space,
  Stack,
  Tappable,
  Text,
  useFontScale,
  useIsCompact,
} from '../../ui';
import { AttentionNote } from './AttentionNote';
import { RouteLine } from './RouteLine';
import { formatCaption } from './row-labels';
import { RowAction, type RowActionProps } from './RowAction';
import { RowStatus } from './RowStatus';

/** The summed line heights at a font scale of 1, and everything else, with the bottom margin. */
const REGULAR_HEIGHTS = { text: 84, spacing: 61 };
const COMPACT_HEIGHTS = { text: 136, spacing: 92 };

export function useCardHeight(): number {
  const { text, spacing } = useIsCompact() ? COMPACT_HEIGHTS : REGULAR_HEIGHTS;
  return text * useFontScale() + spacing;
}

export const BoardCard = memo(function BoardCard({
  now,
  ...actionProps
}: RowActionProps & { now: string }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const formats = useFormats();
  const isCompact = useIsCompact();
  const { row, hasUnread } = actionProps;
  const status = <RowStatus row={row} />;
  const note = <AttentionNote row={row} now={now} hasUnread={hasUnread} />;

  return (
    <Card grow padding="none" gap="none" style={styles.card} testID={`board-row-${row.id}`}>
      <Tappable onPress={() => navigate('Shipment', { id: row.id })} style={styles.header}>
        <RouteLine entry={row} variant="subtitle" />
        <Row justify="between">
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {formatCaption(row, t, formats)}
          </Text>
          {!isCompact && status}
        </Row>
        {isCompact && (
          <Stack gap="xxs" style={styles.details}>
            {status}
            {note}
          </Stack>
        )}
      </Tappable>
      <Divider />
      {isCompact ? (
        <Stack grow justify="center" style={styles.footer}>
          <RowAction {...actionProps} />
        </Stack>
      ) : (
        <Row grow style={styles.footer}>
          <Stack grow gap="none">
            {note}
          </Stack>
          <RowAction {...actionProps} />
        </Row>
      )}
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create({
  card: { marginBottom: space.md },
  header: { paddingVertical: space.md, paddingHorizontal: space.lg, outlineOffset: -3 },
  details: { marginTop: space.xs },
  footer: { marginHorizontal: space.lg },
});
