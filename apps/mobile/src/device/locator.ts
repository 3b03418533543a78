import { noop } from 'es-toolkit';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { fixOf, type Fix } from './locator-fix';

/** Once `blocked`, only the system's or the browser's settings can allow it. */
export type LocationPermission = 'granted' | 'askable' | 'blocked';

export interface Locator {
  permission(): Promise<LocationPermission>;
  ask(): Promise<LocationPermission>;
  /** A browser has no way there. */
  openSettings?(): Promise<void>;
  /** Reports every few seconds while the position is known, moving or not. Returns its end. */
  watch(onFix: (fix: Fix) => void): () => void;
}

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 5000,
  distanceInterval: 0,
  // Android's dialog sends the app to the back, and its return would open the dialog again.
  mayShowUserSettingsDialog: false,
};

const CACHED_AFTER_MS = 15_000;

async function permission(): Promise<LocationPermission> {
  const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
  if (!granted) return canAskAgain ? 'askable' : 'blocked';
  return (await Location.hasServicesEnabledAsync()) ? 'granted' : 'askable';
}

export const deviceLocator: Locator = {
  permission,
  openSettings: () => Linking.openSettings(),

  async ask() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    const isSwitchedOff = granted && !(await Location.hasServicesEnabledAsync());
    if (isSwitchedOff) await Location.enableNetworkProviderAsync().catch(noop);
    return permission();
  },

  watch(onFix) {
    const watching = Location.watchPositionAsync(WATCH_OPTIONS, ({ coords, timestamp }) => {
      // iOS begins with the last fix that it knew. Android doesn't, and may stamp by another clock.
      const isCached = Platform.OS === 'ios' && Date.now() - timestamp > CACHED_AFTER_MS;
      if (!isCached) onFix(fixOf(coords));
    }).catch(noop);
    return () => void watching.then((subscription) => subscription?.remove());
  },
};
