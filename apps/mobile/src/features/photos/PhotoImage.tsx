import { isUploaded, thumbnailUrlOf } from '@wayload/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useIsOffline } from '../../api';
import { Icon, Spinner, Stack, Text } from '../../ui';
import { useImageSource } from './use-image-source';

interface PhotoImageProps {
  /** An uploaded photo's address, or a local URI. */
  photo: string;
  /** All of it at full resolution, in place of its square thumbnail. */
  whole?: boolean;
}

/** Fills its parent, which gives it its name. */
export function PhotoImage({ photo, whole }: PhotoImageProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [progress, setProgress] = useState<'loading' | 'shown' | 'failed'>('loading');
  const path = whole ? photo : thumbnailUrlOf(photo);
  const uploaded = useImageSource(isUploaded(photo) ? path : null);
  const source = isUploaded(photo) ? uploaded.source : { uri: photo };
  const failed = uploaded.failed || progress === 'failed';

  useEffect(() => {
    if (!isOffline) setProgress((last) => (last === 'failed' ? 'loading' : last));
  }, [isOffline]);

  // Stable, because react-native-web loads the picture again whenever a handler changes.
  const [handlers] = useState({
    onLoad: () => setProgress('shown'),
    onError: () => setProgress('failed'),
  });

  return (
    <Stack grow align="center" justify="center">
      {failed && <Icon name="cloud-off" color="secondary" />}
      {failed && whole && (
        <Text color="secondary" align="center">
          {t('photos.notLoaded')}
        </Text>
      )}
      {!failed && progress === 'loading' && <Spinner size="small" color="secondary" />}
      {!failed && source && (
        <Image
          {...handlers}
          source={source}
          resizeMode={whole ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Stack>
  );
}
