import { memoize } from 'es-toolkit';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { useIsOffline } from '../api';
import { ErrorState, Screen, Spinner } from '../ui';

/** Lets the first screen paint and request its data first. */
const PREFETCH_DELAY_MS = 300;

type ScreenName = keyof typeof import('./secondary-screens');

interface ChunkState {
  screens?: Record<ScreenName, ComponentType<never>>;
  hasFailed: boolean;
}

// Not React.lazy, which caches a rejected import and suspends even for a chunk that has loaded.
const useChunk = create<ChunkState>(() => ({ hasFailed: false }));

export function prefetchSecondaryScreens(): void {
  setTimeout(loadSecondaryScreens, PREFETCH_DELAY_MS);
}

/** Resolves when the download of the chunk next ends, whether or not it succeeds. */
export function waitForSecondaryScreens(): Promise<void> {
  return new Promise((resolve) => {
    useChunk.subscribe(({ screens, hasFailed }) => {
      if (screens || hasFailed) resolve();
    });
  });
}

/** Downloads the chunk, unless it is loaded or loading. */
function loadSecondaryScreens(): void {
  useChunk.setState({ hasFailed: false });
  import('./secondary-screens').then(
    (screens) => useChunk.setState({ screens }),
    () => useChunk.setState({ hasFailed: true }),
  );
}

export const getSecondaryScreen = memoize(
  (name: ScreenName) =>
    function SecondaryScreen(props: object): ReactElement {
      const Component = useChunk((chunk) => chunk.screens?.[name]) as ComponentType | undefined;
      return Component ? <Component {...props} /> : <ChunkFallback />;
    },
);

function ChunkFallback(): ReactElement {
  const { t } = useTranslation();
  const hasFailed = useChunk((chunk) => chunk.hasFailed);
  const isOffline = useIsOffline();
  useEffect(loadSecondaryScreens, [isOffline]);

  // Online, a release may have replaced the chunk, and only a page load fetches its new URL.
  const retryLoad = isOffline ? loadSecondaryScreens : () => location.reload();
  return (
    <Screen>
      {hasFailed ? (
        <ErrorState message={t('problems.unreachable')} onRetry={retryLoad} />
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}
