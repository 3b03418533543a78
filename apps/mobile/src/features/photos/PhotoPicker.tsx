import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';
import type { PhotoOrigin } from '../../device/photo-source';
import {
  Banner,
  Field,
  Icon,
  radius,
  space,
  Spinner,
  Tappable,
  Text,
  themedStyles,
  useIsDesk,
} from '../../ui';
import { PhotoStrip, TILE_SIZE } from './PhotoStrip';
import { usePicking, type Picking } from './use-picking';

interface PhotoPickerProps extends Picking {
  label: string;
}

/** A form's optional photos, as local URIs of JPEGs that are ready for the queue. */
export function PhotoPicker({ label, ...picking }: PhotoPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const atComputer = useIsDesk() && Platform.OS === 'web';
  const { add, preparing, setback } = usePicking(picking);
  const { photos, onChange, max } = picking;
  const origins: PhotoOrigin[] = atComputer ? ['library'] : ['camera', 'library'];
  const remove = (photo: string): void => onChange(photos.filter((other) => other !== photo));

  return (
    <Field
      label={label}
      optional
      error={setback === 'unreadable' ? t('photos.notAPhoto') : undefined}
      warning={setback === 'tooMany' ? t('photos.tooMany', { count: max }) : undefined}
      hint={max > 1 ? t('photos.soFar', { number: photos.length, max }) : undefined}
    >
      <PhotoStrip photos={photos} onRemove={preparing ? undefined : remove}>
        {preparing && (
          <View style={styles.tile}>
            <Spinner size="small" color="secondary" />
          </View>
        )}
        {photos.length < max &&
          origins.map((origin) => (
            <Tappable key={origin} onPress={() => void add(origin)} style={styles.tile}>
              <Icon name={origin === 'camera' ? 'camera' : 'image'} size={22} />
              <Text variant="badge" align="center">
                {t(atComputer ? 'photos.add' : `photos.origin.${origin}`)}
              </Text>
            </Tappable>
          ))}
      </PhotoStrip>
      {setback === 'noCamera' && (
        <Banner
          tone="warning"
          icon="camera-off"
          message={t('photos.noCamera')}
          action={{ label: t('photos.openSettings'), onPress: () => void Linking.openSettings() }}
        />
      )}
    </Field>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: space.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.textSecondary,
    borderRadius: radius.md,
    outlineOffset: 2,
  },
}));
