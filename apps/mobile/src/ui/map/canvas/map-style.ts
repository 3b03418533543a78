import type { StyleSpecification, VectorSourceSpecification } from 'maplibre-gl';
import type { Source } from 'pmtiles';
import coverage from '../coverage.json';
import type { MapSurfaceProps } from '../map-content';
import { mapColors } from '../map-tokens';
import { countryLayer, groundLayers, townLayer, type Region } from './base-layers';
import { createMarkerLayers, routeLayers } from './freight-layers';
import { freightSources } from './freight-sources';

function tileSource(tiles: Source, region: Region): VectorSourceSpecification {
  const url = `pmtiles://${tiles.getKey()}/{z}/{x}/{y}`;
  return { type: 'vector', tiles: [url], ...coverage[region] } as VectorSourceSpecification;
}

/** All that the map shows, as one value. MapLibre applies only what differs from the last. */
export function mapStyle(
  tiles: Source,
  { content, scheme, language }: Pick<MapSurfaceProps, 'content' | 'scheme' | 'language'>,
): StyleSpecification {
  const colors = mapColors[scheme];
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      world: tileSource(tiles, 'world'),
      europe: tileSource(tiles, 'europe'),
      ...freightSources(content),
    },
    layers: [
      ...groundLayers('world', colors),
      ...groundLayers('europe', colors),
      ...routeLayers(colors),
      townLayer('world', colors),
      townLayer('europe', colors),
      countryLayer(language, colors),
      ...createMarkerLayers(content.trucks?.length ?? 0),
    ],
  };
}
