import type { ImageSourcePropType } from 'react-native';
import { useApi } from '../../api';

export interface ImageSourceState {
  source: ImageSourcePropType | undefined;
  failed?: boolean;
}

/** `path` is on the API's server, and needs the bearer token. */
export function useImageSource(path: string | null): ImageSourceState {
  const { origin, headers } = useApi();
  // Android sends a source's headers only if it comes in a list.
  return { source: path === null ? undefined : [{ uri: origin + path, headers }] };
}
