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

  function openScreen(screen: (typeof CHOICES)[number]['screen'] | 'Import'): void {
    setIsChoosing(false);
    navigation.navigate(screen);
  }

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
              onPress={() => openScreen(screen)}
            />
          ))}
          <ListRow
            leading={<IconTile icon="upload" tone="danger" />}
            title={t('importing.choice.title')}
            subtitle={t('importing.choice.hint')}
            onPress={() => openScreen('Import')}
          />
        </ListGroup>
      </Sheet>
    </>
  );
}
