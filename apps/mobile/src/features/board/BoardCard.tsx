import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormats } from '../../device/locale';
import { Card, Divider, Row, space, Stack, Tappable, Text } from '../../ui';
import { AttentionNote } from './AttentionNote';
import { RouteLine } from './RouteLine';
import { formatCaption } from './row-labels';
import { RowAction, type RowActionProps } from './RowAction';
import { RowStatus } from './RowStatus';

/** Includes the bottom margin. */
export const CARD_HEIGHT = 145;

export const BoardCard = memo(function BoardCard({
  now,
  ...actionProps
}: RowActionProps & { now: string }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const formats = useFormats();
  const { row, hasUnread } = actionProps;

  return (
    <Card grow padding="none" gap="none" style={styles.card} testID={`board-row-${row.id}`}>
      <Tappable onPress={() => navigate('Shipment', { id: row.id })} style={styles.header}>
        <RouteLine entry={row} variant="subtitle" />
        <Row justify="between">
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {formatCaption(row, t, formats)}
          </Text>
          <RowStatus row={row} />
        </Row>
      </Tappable>
      <Divider />
      <Row grow style={styles.footer}>
        <Stack grow gap="none">
          <AttentionNote row={row} now={now} hasUnread={hasUnread} />
        </Stack>
        <RowAction {...actionProps} />
      </Row>
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create({
  card: { marginBottom: space.md },
  header: { paddingVertical: space.md, paddingHorizontal: space.lg, outlineOffset: -3 },
  footer: { marginHorizontal: space.lg },
});
