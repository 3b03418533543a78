'use dom';

import type { DOMProps } from 'expo/dom';
import type { Source } from 'pmtiles';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import tilesBase64 from '../../../assets/map/tiles.inline.json';
import { MapCanvas } from './canvas/MapCanvas';
import type { MapSurfaceProps } from './map-content';

const archive = atob(tilesBase64);

const embeddedTiles: Source = {
  getKey: () => 'embedded',
  getBytes: async (offset, length) => ({
    data: Uint8Array.from(archive.slice(offset, offset + length), (byte) => byte.charCodeAt(0))
      .buffer,
  }),
};

/** An iOS web view cannot read the files beside it, so on phones the tiles are in its script. */
export default function EmbeddedMap(props: MapSurfaceProps & { dom: DOMProps }): ReactElement {
  return (
    <ErrorBoundary fallback={null} onError={() => props.onFailure()}>
      <MapCanvas {...props} tiles={embeddedTiles} letsPageScroll={false} />
    </ErrorBoundary>
  );
}
