import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { FixedPalette, IconButton, ModalLayer, palettes, Row, Text } from '../../ui';
import { Magnifier } from './Magnifier';
import { PhotoImage } from './PhotoImage';

interface PhotoViewerProps {
  photos: string[];
  first: number;
  onClose: () => void;
}

export function PhotoViewer({ photos, first, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const [index, setIndex] = useState(first);
  const [zoomed, setZoomed] = useState(false);
  const total = photos.length;
  const photo = photos[index];
  const title = t('photos.numbered', { number: index + 1, total });

  function turn(by: 1 | -1): void {
    setIndex((index + by + total) % total);
    setZoomed(false);
  }

  return (
    <ModalLayer label={title} onClose={onClose}>
      <StatusBar style="light" />
      <FixedPalette value={palettes.night}>
        <SafeAreaView style={styles.page}>
          <Row padding="lg">
            <Text variant="subtitle" heading={2} aria-live="polite" grow>
              {title}
            </Text>
            <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          </Row>
          <Magnifier zoomed={zoomed}>
            {photo && <PhotoImage key={photo} photo={photo} whole />}
          </Magnifier>
          <Row padding="lg" gap="xl" justify="center">
            {total > 1 && (
              <IconButton
                icon="chevron-left"
                label={t('photos.previous')}
                onPress={() => turn(-1)}
              />
            )}
            <IconButton
              icon={zoomed ? 'zoom-out' : 'zoom-in'}
              label={t(zoomed ? 'photos.zoomOut' : 'photos.zoomIn')}
              onPress={() => setZoomed(!zoomed)}
            />
            {total > 1 && (
              <IconButton icon="chevron-right" label={t('photos.next')} onPress={() => turn(1)} />
            )}
          </Row>
        </SafeAreaView>
      </FixedPalette>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: palettes.night.page } });
