import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { openStoredCache, useUser } from '../api';
import { useOutbox } from '../outbox';
import { Splash } from '../ui';

/** Reads the stored cache and the outbox before it mounts `children`, whose first render needs both. */
export function StoredDataLoader({ children }: { children: ReactNode }): ReactNode {
  const client = useQueryClient();
  const outbox = useOutbox();
  const { id, workspaceId } = useUser();
  const [isLoaded, setLoaded] = useState(false);

  useEffect(() => {
    const controller = new AbortController();
    // If the outbox cannot be read, the Trips screen shows the error and retries.
    void Promise.allSettled([
      openStoredCache(client, { id, workspaceId }, controller),
      outbox.entries.load(),
    ]).then(() => setLoaded(true));
    return () => controller.abort();
  }, [client, outbox, id, workspaceId]);

  return isLoaded ? children : <Splash />;
}
