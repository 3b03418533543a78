import {
  hashKey,
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import {
  endpoints,
  shipmentSchema,
  type Endpoint,
  type EndpointName,
  type Shipment,
  type User,
} from '@wayload/core';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { AnswerOf, CallOptions, RequestOf } from './client';
import { useApi } from './context';
import { queryKeyOf, refreshTopic } from './queries';

export type ApiMutation<Name extends EndpointName> = UseMutationResult<
  AnswerOf<Name>,
  Error,
  RequestOf<Name> & CallOptions
>;

/** A write. Until it succeeds, the same request has the same key, so a second tap or try is harmless. */
export function useApiMutation<Name extends EndpointName>(name: Name): ApiMutation<Name> {
  const api = useApi();
  const client = useQueryClient();
  const [keys] = useState(() => new Map<string, string>());

  return useMutation({
    async mutationFn(request) {
      const attempt = hashKey([request]);
      const idempotencyKey = request.idempotencyKey ?? keys.get(attempt) ?? randomUUID();
      keys.set(attempt, idempotencyKey);

      const answer = await api.call<Name>(name, request, { idempotencyKey, form: request.form });
      keys.delete(attempt);
      absorbWrite(client, endpoints[name], answer);
      return answer;
    },
  });
}

/** Shows a write's result at once, and has whatever else it may have changed fetched again. */
export function absorbWrite(
  client: QueryClient,
  { topic, output }: Endpoint,
  answer: unknown,
): void {
  const shipment = output === shipmentSchema ? (answer as Shipment) : undefined;
  if (shipment)
    client.setQueryData(queryKeyOf('getShipment', { params: { id: shipment.id } }), shipment);
  void refreshTopic(client, { topic, id: shipment?.id });

  // Taking on a first load gives an owner-driver the driver's screens.
  const user = client.getQueryData<User>(queryKeyOf('getMe'));
  if (user?.drives === false && shipment?.driverId === user.id)
    void refreshTopic(client, { topic: 'account' });
}
