import type { Locator } from './locator';
import { fixOf, type Fix } from './locator-fix';

const PERMISSIONS = { granted: 'granted', prompt: 'askable', denied: 'blocked' } as const;
const REPEAT_MS = 5000;

/** expo-location's own watch mistakes the browser's id for its own, and then reports nothing. */
export const deviceLocator: Locator = {
  permission: async () =>
    PERMISSIONS[(await navigator.permissions.query({ name: 'geolocation' })).state],

  // A browser asks only when a position is wanted. The timeout runs from the answer.
  ask: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'blocked' : 'granted'),
        { timeout: 100, maximumAge: Infinity },
      ),
    ),

  watch(onFix) {
    // A browser reports only changes, so its last fix holds until it says otherwise.
    let fix: Fix | null = null;
    const report = (): void => void (fix && onFix(fix));
    const timer = setInterval(report, REPEAT_MS);
    const watchId = navigator.geolocation.watchPosition(
      ({ coords }) => {
        fix = fixOf(coords);
        report();
      },
      () => (fix = null),
      { enableHighAccuracy: true },
    );
    return () => {
      clearInterval(timer);
      navigator.geolocation.clearWatch(watchId);
    };
  },
};
