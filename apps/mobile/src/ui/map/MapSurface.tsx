import type { ReactElement } from 'react';
import EmbeddedMap from './EmbeddedMap';
import type { MapSurfaceProps } from './map-content';

export function MapSurface(props: MapSurfaceProps): ReactElement {
  return (
    <EmbeddedMap
      {...props}
      dom={{
        // A drag pans the map: neither the web view nor a ScrollView around it may take it.
        scrollEnabled: false,
        nestedScrollEnabled: true,
        contentInsetAdjustmentBehavior: 'never',
        testID: 'map-web-view',
      }}
    />
  );
}
