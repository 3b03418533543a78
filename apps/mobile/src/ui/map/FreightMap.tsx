import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useColorScheme, View, type StyleProp, type ViewStyle } from 'react-native';
import { Deferred } from '../Deferred';
import type { MapActions, MapContent } from './map-content';
import { mapColors } from './map-tokens';
import { MapSurface } from './MapSurface';
import { MapUnavailable } from './MapUnavailable';

export interface FreightMapProps extends MapContent, MapActions {
  /** What the map shows, for those who can't see it. */
  label: string;
  /** The map has no size of its own: give it a `height` or a `flex`. */
  style: StyleProp<ViewStyle>;
}

export function FreightMap(props: FreightMapProps): ReactElement {
  const { stops, trail, onward, trucks, selectedTruckId, pin } = props;
  const { t, i18n } = useTranslation();
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [hasFailed, setHasFailed] = useState(false);
  const content = useMemo(
    () => ({ stops, trail, onward, trucks, selectedTruckId, pin }),
    [stops, trail, onward, trucks, selectedTruckId, pin],
  );

  return (
    <View style={[styles.frame, { backgroundColor: mapColors[scheme].land }, props.style]}>
      {hasFailed ? (
        <MapUnavailable onRetry={() => setHasFailed(false)} />
      ) : (
        <Deferred>
          <MapSurface
            // MapLibre takes its own texts only once.
            key={i18n.language}
            content={content}
            scheme={scheme}
            language={i18n.language}
            texts={{ ...t('map.surface', { returnObjects: true }), label: props.label }}
            onTruckPress={props.onTruckPress}
            onPick={props.onPick}
            onFailure={() => setHasFailed(true)}
          />
        </Deferred>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
