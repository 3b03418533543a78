import type { ReactElement } from 'react';

const GLYPHS = {
  recentre: 'M12 2a10 10 0 1 0 .01 0M12 2v4M12 18v4M2 12h4M18 12h4',
  zoomIn: 'M5 12h14M12 5v14',
  zoomOut: 'M5 12h14',
};

interface MapButtonProps {
  glyph: keyof typeof GLYPHS;
  label: string;
  onPress: () => void;
}

export function MapButton({ glyph, label, onPress }: MapButtonProps): ReactElement {
  return (
    <button type="button" className="map-button" aria-label={label} title={label} onClick={onPress}>
      <svg viewBox="0 0 24 24" aria-hidden>
        <path d={GLYPHS[glyph]} />
      </svg>
    </button>
  );
}
