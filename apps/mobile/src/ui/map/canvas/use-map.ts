import type { MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import type { MapSurfaceProps } from '../map-content';
import { Camera } from './camera';
import { createMap, type MapSetup } from './create-map';
import { reflectDrawing } from './drawn';
import { mapStyle } from './map-style';
import { handleTileErrors } from './tile-errors';

interface OpenMap {
  map: MapLibreMap;
  camera: Camera;
}

/** Runs one MapLibre map in the container, and keeps it in step with the props. */
export function useMap(
  container: RefObject<HTMLElement | null>,
  props: MapSurfaceProps & MapSetup,
): OpenMap | undefined {
  const { tiles, content, scheme, language, texts } = props;
  const [opened, setOpened] = useState<OpenMap>();

  const open = useEffectEvent((element: HTMLElement) => {
    const map = createMap(element, props);
    const camera = new Camera(map);
    camera.follow(content);
    map.setStyle(mapStyle(tiles, props));
    reflectDrawing(map, element);
    map.on('style.load', () =>
      setOpened((current) => (current?.map === map ? current : { map, camera })),
    );
    handleTileErrors(map, props.onFailure);
    return map;
  });

  useEffect(() => {
    if (!container.current) return;
    const map = open(container.current);
    return () => {
      setOpened(undefined);
      map.remove();
    };
  }, [container]);

  useEffect(() => {
    opened?.map.setStyle(mapStyle(tiles, { content, scheme, language }), { validate: false });
    opened?.camera.follow(content);
  }, [opened, tiles, content, scheme, language]);

  useEffect(() => {
    opened?.map.getCanvas().setAttribute('aria-label', texts.label);
  }, [opened, texts.label]);

  return opened;
}
