import { noop, withTimeout } from 'es-toolkit';
import { useLocationStream } from './location-stream';
import { useLocationPermission } from './use-location-permission';

/** Neither fails nor hangs, since a trip runs with or without its position. */
export interface LocationControls {
  askPermission: () => Promise<void>;
  sendPositionNow: () => Promise<void>;
}

/** A browser's question can stay open for ever. A later answer still counts. */
const WAIT_FOR_ANSWER_MS = 8000;

export function useLocationControls(): LocationControls {
  const { ask } = useLocationPermission(false);
  return {
    askPermission: () => withTimeout(ask, WAIT_FOR_ANSWER_MS).then(noop, noop),
    sendPositionNow: () => Promise.resolve(useLocationStream.getState().reportNow()),
  };
}
