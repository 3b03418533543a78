import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Api } from './client';

const PROBE_EVERY_MS = 5000;

// Its own probe would call Google, and only our API's answers count here.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Offline means that the API isn't answering, whatever the phone says of its network. */
export function useIsOffline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => !onlineManager.isOnline());
}

/** Notices the API coming back and the app coming to the front, so that stale data is fetched again. */
export function useConnectionWatch(api: Api): void {
  useEffect(() => {
    const probe = (): void => {
      if (!onlineManager.isOnline()) api.call('checkHealth', {}).catch(noop);
    };
    const timer = setInterval(probe, PROBE_EVERY_MS);
    const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) =>
      isConnected === false ? onlineManager.setOnline(false) : probe(),
    );
    const appState = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );

    return () => {
      clearInterval(timer);
      stopWatchingNetwork();
      appState.remove();
    };
  }, [api]);
}
