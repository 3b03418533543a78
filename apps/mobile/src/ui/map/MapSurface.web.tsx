import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { MapSurfaceProps } from './map-content';

const loadBrowserMap = (): ComponentType<MapSurfaceProps> => lazy(() => import('./BrowserMap'));

let BrowserMap = loadBrowserMap();

export function MapSurface(props: MapSurfaceProps): ReactElement {
  function handleError(): void {
    // React remembers a failed download, so the next attempt needs a fresh lazy component.
    BrowserMap = loadBrowserMap();
    props.onFailure();
  }

  return (
    <ErrorBoundary fallback={null} onError={handleError}>
      <Suspense>
        <BrowserMap {...props} />
      </Suspense>
    </ErrorBoundary>
  );
}
