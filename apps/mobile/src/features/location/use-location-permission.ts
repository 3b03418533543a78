import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDevice } from '../../device/device';
import type { LocationPermission } from '../../device/locator';

const queryKey = ['device', 'locationPermission', {}];

interface PermissionControls {
  /** Undefined until the device has said. */
  permission: LocationPermission | undefined;
  ask: () => Promise<LocationPermission>;
}

/** It is read again whenever the app returns to the front, as it does from the settings. */
export function useLocationPermission(enabled = true): PermissionControls {
  const { locator } = useDevice();
  const client = useQueryClient();
  const { data, isError } = useQuery({
    queryKey,
    queryFn: () => locator.permission(),
    enabled,
    staleTime: Infinity,
    refetchOnWindowFocus: 'always',
    meta: { offline: 'never' },
  });

  return {
    permission: data ?? (isError ? 'askable' : undefined),
    async ask() {
      const answer = await locator.ask();
      await client.cancelQueries({ queryKey });
      client.setQueryData(queryKey, answer);
      return answer;
    },
  };
}
