import type { Figure } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormats } from '../../device/locale';
import { Card, Row, Text, type ColorRole } from '../../ui';
import type { ReportPartProps } from './opened-figure';
import { punctualityOf } from './punctuality';

type Total = Exclude<Figure, 'fuel'> | 'weight';

export function ReportTotals({ report: { totals }, onOpen }: ReportPartProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const pickups = punctualityOf(totals.pickupsOnTime, totals.loads);
  const deliveries = punctualityOf(totals.deliveriesOnTime, totals.loads);
  const wait = totals.averageWaitMinutes;

  function tile(total: Total, summary: string, color?: ColorRole): ReactElement {
    const title = t(`reports.total.${total}`);
    const figure = total === 'weight' ? 'loads' : total;
    return (
      <Card gap="xxs" style={styles.tile} onPress={() => onOpen({ figure, title, summary })}>
        <Text variant="title" color={color}>
          {summary}
        </Text>
        <Text variant="caption" color="secondary">
          {title}
        </Text>
      </Card>
    );
  }

  return (
    <Row wrap gap="md" align="stretch">
      {tile('loads', formats.number(totals.loads))}
      {tile('weight', formats.tonnes(totals.weightKg))}
      {tile('pickups', formats.percent(pickups.share), pickups.color)}
      {tile('deliveries', formats.percent(deliveries.share), deliveries.color)}
      {tile('waiting', wait === null ? '–' : formats.duration(wait))}
      {tile('issues', formats.number(totals.issues))}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, flexBasis: 136 } });
