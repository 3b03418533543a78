import 'maplibre-gl/dist/maplibre-gl.css';
import './map-canvas.css';
import { useRef, type CSSProperties, type ReactElement } from 'react';
import { fonts } from '../../tokens';
import type { MapSurfaceProps } from '../map-content';
import { mapColors } from '../map-tokens';
import type { MapSetup } from './create-map';
import { MapButton } from './MapButton';
import { useMap } from './use-map';
import { useMapActions } from './use-map-actions';

function cssVariables(tokens: Record<string, string>): CSSProperties {
  return Object.fromEntries(Object.entries(tokens).map(([name, value]) => [`--${name}`, value]));
}

/** The map itself, in plain DOM: the same code runs in a browser and in a phone's web view. */
export function MapCanvas(props: MapSurfaceProps & MapSetup): ReactElement {
  const { scheme, language, texts, onPick } = props;
  const container = useRef<HTMLDivElement>(null);
  const { map, camera } = useMap(container, props) ?? {};
  useMapActions(map, props);

  return (
    <div
      className={onPick ? 'map map-picking' : 'map'}
      lang={language}
      style={cssVariables({ ...mapColors[scheme], font: fonts.medium })}
    >
      <div ref={container} className="map-drawing" data-testid="map-drawing" />
      {onPick && (
        <div className="map-sight">
          <p>{texts.pickByKeyboard}</p>
        </div>
      )}
      <div className="map-buttons">
        <div className="map-zoom">
          <MapButton glyph="zoomIn" label={texts.zoomIn} onPress={() => camera?.zoomBy(1)} />
          <MapButton glyph="zoomOut" label={texts.zoomOut} onPress={() => camera?.zoomBy(-1)} />
        </div>
        <MapButton glyph="recentre" label={texts.recentre} onPress={() => camera?.recentre()} />
      </div>
      <small className="map-credits">{texts.credits}</small>
    </div>
  );
}
