import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, radius, Row, space, Tappable, themedStyles, TOUCH_TARGET } from '../../ui';
import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';

export const TILE_SIZE = 83;

interface PhotoStripProps {
  /** Uploaded photos' addresses, or local URIs. */
  photos: string[];
  onRemove?: (photo: string) => void;
  /** Further tiles, after the photos. */
  children?: ReactNode;
}

/** Thumbnails that open full size. */
export function PhotoStrip({ photos, onRemove, children }: PhotoStripProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [opened, setOpened] = useState<number | null>(null);
  if (photos.length === 0 && !children) return null;

  return (
    <Row wrap>
      {photos.map((photo, index) => (
        <View key={photo}>
          <Tappable
            aria-label={t('photos.numbered', { number: index + 1, total: photos.length })}
            onPress={() => setOpened(index)}
            style={styles.tile}
          >
            <PhotoImage photo={photo} />
          </Tappable>
          {onRemove && (
            <Tappable
              aria-label={t('photos.remove', { number: index + 1 })}
              onPress={() => onRemove(photo)}
              style={styles.corner}
            >
              <View style={styles.cross}>
                <Icon name="x" size={14} color="inverse" />
              </View>
            </Tappable>
          )}
        </View>
      ))}
      {children}
      {opened !== null && (
        <PhotoViewer photos={photos} first={opened} onClose={() => setOpened(null)} />
      )}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.md,
    backgroundColor: palette.fill,
    outlineOffset: 2,
  },
  // Overhangs, so that a tap on the middle of a photo never removes it.
  corner: {
    position: 'absolute',
    top: -space.sm,
    right: -space.sm,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'flex-end',
    padding: space.md,
    borderRadius: radius.md,
  },
  cross: { padding: space.xs, borderRadius: radius.pill, backgroundColor: palette.text },
}));
