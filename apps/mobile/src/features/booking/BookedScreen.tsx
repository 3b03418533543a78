import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, useApiQuery } from '../../api';
import { Button, Screen, Stack } from '../../ui';
import { Confirmation } from './Confirmation';

export function BookedScreen({ route, navigation }: ScreenOf<'Booked'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useApiQuery('getShipment', { params: { id } });
  const another = query.data?.type === 'container' ? 'ContainerBooking' : 'RoadBooking';

  return (
    <Screen width="narrow">
      <Loaded query={query}>{(shipment) => <Confirmation shipment={shipment} />}</Loaded>
      <Stack gap="sm">
        <Button
          label={t('booking.booked.open')}
          onPress={() => navigation.replace('Shipment', { id })}
        />
        <Button
          variant="outline"
          label={t('booking.booked.another')}
          onPress={() => navigation.replace(another)}
        />
        <Button
          variant="link"
          label={t('booking.booked.all')}
          onPress={() => navigation.popTo('Sections', { screen: 'Shipments' })}
        />
      </Stack>
    </Screen>
  );
}
