import { useNavigation } from '@react-navigation/native';
import { shownStatusOf } from '@wayload/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../api';
import { useFormats } from '../../device/locale';
import { Card, Divider, Icon, Row, Stack, StatusBadge, Text } from '../../ui';
import { joinDetails } from '../../ui/join-details';
import { UnreadBadge } from '../messages/UnreadBadge';
import { CardHeading } from './CardHeading';
import { RouteTitle } from './RouteTitle';
import { containerOf, extraStopsOf, partnerOn } from './summary-words';
import { WhenLine, type SummaryProps } from './WhenLine';

export const ShipmentCard = memo(function ShipmentCard({
  shipment,
  now,
  hasUnread,
}: SummaryProps & { hasUnread?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const formats = useFormats();
  const { id, ref, status, digest } = shipment;
  const load = containerOf(digest, t) ?? formats.kg(digest.weightKg);

  return (
    <Card
      variant={status === 'cancelled' ? 'filled' : 'plain'}
      onPress={() => navigation.navigate('Shipment', { id })}
      testID={`home-shipment-${id}`}
    >
      <Stack gap="xs">
        <CardHeading badge={<StatusBadge status={shownStatusOf(shipment)} />}>
          <RouteTitle shipment={shipment} variant="subtitle" />
        </CardHeading>
        <Text variant="caption" color="secondary" numberOfLines={2}>
          {joinDetails(ref, load, extraStopsOf(digest, t), partnerOn(shipment, member, t))}
        </Text>
        {hasUnread && <UnreadBadge shipmentId={id} />}
      </Stack>
      <Divider />
      <Row justify="between">
        <WhenLine shipment={shipment} now={now} />
        <Icon name="chevron-right" size={18} color="secondary" />
      </Row>
    </Card>
  );
});
