import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import { useEffect, useState } from 'react';
import { useApi } from '../../api';
import type { ImageSourceState } from './use-image-source';

const KEEP_MS = 120_000;

/** A browser's image cannot send a bearer token, so it is fetched first. */
export function useImageSource(path: string | null): ImageSourceState {
  const { origin, headers } = useApi();
  const [source, setSource] = useState<{ uri: string }>();
  const { data: jpeg, isError } = useQuery({
    queryKey: ['photo', path, {}],
    queryFn: async () =>
      (await axios.get<Blob>(origin + path, { headers, responseType: 'blob' })).data,
    enabled: path !== null,
    staleTime: Infinity,
    refetchOnReconnect: true,
    gcTime: KEEP_MS,
    meta: { offline: 'never' },
  });

  useEffect(() => {
    if (!jpeg) return;
    const uri = URL.createObjectURL(jpeg);
    setSource({ uri });
    return () => URL.revokeObjectURL(uri);
  }, [jpeg]);

  return { source, failed: isError };
}
