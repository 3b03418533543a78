import { writePosition, type Coordinates } from '@wayload/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, radius, Sheet, Text } from '../../ui';
import { FreightMap } from '../../ui/map';

interface PinSheetProps {
  current?: Coordinates;
  onPick: (pin: Coordinates) => void;
  onClose: () => void;
}

export function PinSheet({ current, onPick, onClose }: PinSheetProps): ReactElement {
  const { t } = useTranslation();
  const [pin, setPin] = useState<Coordinates>();
  return (
    <Sheet
      visible
      scroll={false}
      width="regular"
      title={t('places.pin.title')}
      subtitle={pin ? writePosition(pin) : t('places.pin.how')}
      onClose={onClose}
      footer={
        <Button label={t('places.pin.use')} disabled={!pin} onPress={() => pin && onPick(pin)} />
      }
    >
      <FreightMap
        label={t('places.pin.map')}
        pin={pin ?? current}
        onPick={setPin}
        style={styles.map}
      />
      <Text variant="caption" color="secondary">
        {t('places.pin.approximate')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ map: { height: 440, flexShrink: 1, borderRadius: radius.md } });
