import { FetchSource } from 'pmtiles';
import type { ReactElement } from 'react';
import tilesUrl from '../../../assets/map/tiles.pmtiles';
import { MapCanvas } from './canvas/MapCanvas';
import type { MapSurfaceProps } from './map-content';

const servedTiles = new FetchSource(tilesUrl);

/** The browser fetches only the tiles in view, as byte ranges of the archive. */
export default function BrowserMap(props: MapSurfaceProps): ReactElement {
  return <MapCanvas {...props} tiles={servedTiles} letsPageScroll />;
}
