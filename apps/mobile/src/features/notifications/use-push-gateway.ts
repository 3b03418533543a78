import { useQueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { refreshTopic, useApi, useIsOffline } from '../../api';
import type { PushGateway } from '../../device/push-gateway';

/** Registers with the gateway, if there is one. The list fills without it, so a failure is silent. */
export function usePushGateway(gateway: PushGateway | undefined): void {
  const api = useApi();
  const client = useQueryClient();
  const offline = useIsOffline();
  const [unsavedToken, setUnsavedToken] = useState<string | null>(null);

  useEffect(() => {
    gateway?.register().then(setUnsavedToken, noop);
    return gateway?.onMessage(
      ({ notificationId }) =>
        void refreshTopic(client, { topic: 'notifications', id: notificationId }),
    );
  }, [gateway, client]);

  useEffect(() => {
    if (!unsavedToken || offline) return;
    api
      .call('updateMe', { input: { pushToken: unsavedToken } })
      .then(() => setUnsavedToken(null), noop);
  }, [api, unsavedToken, offline]);
}
