import { addProtocol, MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import { PMTiles, Protocol, type Source } from 'pmtiles';
import workerScript from '../../../../assets/map/worker.inline.json';
import type { MapTexts } from '../map-content';
import { drawMarker, MARKER_PIXEL_RATIO } from './marker-images';

export interface MapSetup {
  tiles: Source;
  /** Leaves the wheel and one-finger drags to the page around the map. */
  letsPageScroll: boolean;
  texts: MapTexts;
}

const protocol = new Protocol();
addProtocol('pmtiles', protocol.tile);
setWorkerUrl(URL.createObjectURL(new Blob([workerScript], { type: 'text/javascript' })));

/** An empty map that always stays flat, with north at the top. Throws without WebGL. */
export function createMap(
  container: HTMLElement,
  { tiles, letsPageScroll, texts }: MapSetup,
): MapLibreMap {
  protocol.add(new PMTiles(tiles));
  const map = new MapLibreMap({
    container,
    maxZoom: 10,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    // Otherwise a truck would fade in anew with each position.
    fadeDuration: 0,
    cooperativeGestures: letsPageScroll,
    locale: {
      'CooperativeGesturesHandler.WindowsHelpText': texts.zoomWithCtrl,
      'CooperativeGesturesHandler.MacHelpText': texts.zoomWithCommand,
      'CooperativeGesturesHandler.MobileHelpText': texts.panWithTwoFingers,
    },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.setMissingStyleImageResolver((id) => {
    map.addImage(id, drawMarker(id), { pixelRatio: MARKER_PIXEL_RATIO });
  });
  return map;
}
