import * as secondaryScreens from './secondary-screens';

type SecondaryScreens = typeof secondaryScreens;

export function getSecondaryScreen<Name extends keyof SecondaryScreens>(
  name: Name,
): SecondaryScreens[Name] {
  return secondaryScreens[name];
}

/** Does nothing: a native bundle already contains every screen. */
export function prefetchSecondaryScreens(): void {}
