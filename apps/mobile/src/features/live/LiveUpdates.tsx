import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi, useIsOffline } from '../../api';
import { useDevice } from '../../device/device';
import { followChanges } from './follow-changes';
import { useIsInFront } from './use-is-in-front';

/** Keeps whatever is on screen current. */
export function LiveUpdates(): null {
  const api = useApi();
  const client = useQueryClient();
  const { eventStream } = useDevice();
  const offline = useIsOffline();
  // Hidden tabs let go, since a browser allows only six connections to a host.
  const inFront = useIsInFront();

  useEffect(() => {
    if (inFront && !offline) return followChanges(eventStream, api, client);
    return undefined;
  }, [eventStream, api, client, inFront, offline]);

  return null;
}
