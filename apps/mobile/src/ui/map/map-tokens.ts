import { palettes } from '../tokens';
import type { MapScheme } from './map-content';

const light = {
  water: '#C9DFEC',
  land: '#F6F5F0',
  border: '#B4B0C0',
  country: '#6F6A82',
  town: '#374151',
  route: '#D62828',
  control: '#FFFFFF',
  controlPressed: '#E5E7EB',
  onControl: '#111111',
  shadow: 'rgba(17, 17, 17, 0.18)',
  focus: '#2563EB',
};

export type MapColors = typeof light;

const dark: MapColors = {
  water: '#0E1A26',
  land: '#1F2026',
  border: '#555668',
  country: '#9694A8',
  town: '#D1D5DB',
  route: '#F05252',
  control: '#34353E',
  controlPressed: '#4A4B57',
  onControl: '#F5F5F5',
  shadow: 'rgba(0, 0, 0, 0.5)',
  focus: '#93B4FF',
};

export const mapColors: Record<MapScheme, MapColors> = { light, dark };

const { markers, onAccent, accent, tones } = palettes.light;

/** A marker has a white ring and glyph, so one set of fills serves both schemes. */
export const markerColors = {
  glyph: onAccent,
  pickup: markers.pickup,
  delivery: markers.delivery,
  pin: accent,
  moving: markers.truck,
  late: tones.danger.text,
  silent: '#6B7280',
  town: '#8B909B',
};
