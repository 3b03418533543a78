import type { Figure } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';
import { useFormats } from '../../device/locale';
import { Card, Row, Text, useEffectiveWidth, widths, type ColorRole } from '../../ui';
import type { ReportPartProps } from './opened-figure';
import { punctualityOf } from './punctuality';

type Total = Exclude<Figure, 'fuel'> | 'weight';

export function ReportTotals({ report: { totals }, onOpen }: ReportPartProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const tileStyle = { flexGrow: 1, flexBasis: getTileBasis(useEffectiveWidth()) };
  const pickups = punctualityOf(totals.pickupsOnTime, totals.loads);
  const deliveries = punctualityOf(totals.deliveriesOnTime, totals.loads);
  const wait = totals.averageWaitMinutes;

  function renderTile(total: Total, value: string, color?: ColorRole): ReactElement {
    const title = t(`reports.total.${total}`);
    const figure = total === 'weight' ? 'loads' : total;
    const summary = total === 'loads' ? t('reports.loads', { count: totals.loads }) : value;
    return (
      <Card gap="xxs" style={tileStyle} onPress={() => onOpen({ figure, title, summary })}>
        <Text variant="title" color={color}>
          {value}
        </Text>
        <Text variant="caption" color="secondary">
          {title}
        </Text>
      </Card>
    );
  }

  return (
    <Row wrap gap="md" align="stretch">
      {renderTile('loads', formats.number(totals.loads))}
      {renderTile('weight', formats.tonnes(totals.weightKg))}
      {renderTile('pickups', formats.percent(pickups.share), pickups.color)}
      {renderTile('deliveries', formats.percent(deliveries.share), deliveries.color)}
      {renderTile('waiting', wait === null ? '–' : formats.duration(wait))}
      {renderTile('issues', formats.number(totals.issues))}
    </Row>
  );
}

/** Lays the six tiles out in full rows of six, three, two or one. */
function getTileBasis(width: number): DimensionValue {
  if (width >= widths.wide) return '15%';
  if (width >= widths.narrow) return '30%';
  return width >= widths.compact ? '45%' : '100%';
}
