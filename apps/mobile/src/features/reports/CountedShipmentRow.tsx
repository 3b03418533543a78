import { useNavigation } from '@react-navigation/native';
import {
  formatRoute,
  type CountedShipment,
  type Figure,
  type Formats,
  type Translate,
} from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../api';
import { useFormats } from '../../device/locale';
import { ListRow, Text, type ColorRole } from '../../ui';
import { joinDetails } from '../../ui/join-details';
import { partnerOn } from '../home/summary-words';

interface CountedShipmentRowProps {
  shipment: CountedShipment;
  figure: Figure;
}

export function CountedShipmentRow({ shipment, figure }: CountedShipmentRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const formats = useFormats();
  const { id, ref, digest, amount } = shipment;
  const pickupDay = formats.day(digest.origin.windowFrom, undefined, digest.origin.timeZone);
  const [words, color] = wordsFor(figure, amount, formats, t);

  return (
    <ListRow
      title={formatRoute(digest)}
      subtitle={`${joinDetails(ref, partnerOn(shipment, member, t))}\n${pickupDay}`}
      trailing={
        <Text variant="small" weight="semibold" color={color}>
          {words}
        </Text>
      }
      onPress={() => navigation.navigate('Shipment', { id })}
    />
  );
}

function wordsFor(
  figure: Figure,
  amount: number,
  formats: Formats,
  t: Translate,
): [words: string, color?: ColorRole] {
  switch (figure) {
    case 'loads':
      return [formats.kg(amount)];
    case 'pickups':
    case 'deliveries':
      return amount > 0
        ? [t('home.when.late', { duration: formats.duration(amount) }), 'danger']
        : [t('reports.punctuality.onTime'), 'success'];
    case 'waiting':
      return [formats.duration(amount)];
    case 'issues':
      return [t('reports.issues.count', { count: amount })];
    case 'fuel':
      return [formats.litres(amount)];
  }
}
