import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconTile, ListGroup, ListRow, Sheet } from '../../ui';

const CHOICES = [
  { type: 'road', icon: 'truck', screen: 'RoadBooking' },
  { type: 'container', icon: 'box', screen: 'ContainerBooking' },
] as const;

export function NewBookingButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <Button icon="plus" label={t('booking.new')} onPress={() => setIsChoosing(true)} />
      <Sheet visible={isChoosing} title={t('booking.new')} onClose={() => setIsChoosing(false)}>
        <ListGroup>
          {CHOICES.map(({ type, icon, screen }) => (
            <ListRow
              key={type}
              leading={<IconTile icon={icon} tone="danger" />}
              title={t(`common.shipmentType.${type}`)}
              subtitle={t(`booking.choice.${type}`)}
              onPress={() => {
                setIsChoosing(false);
                navigation.navigate(screen);
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
