import * as Linking from 'expo-linking';

/** Opens links in other apps. */
export interface AppLauncher {
  /** Left out where there is no telling what is installed. */
  canOpen?(link: string): Promise<boolean>;
  open(link: string): Promise<unknown>;
}

export const deviceAppLauncher: AppLauncher = {
  // iOS rejects a scheme that the build doesn't declare, as in Expo Go.
  canOpen: (link) => Linking.canOpenURL(link).catch(() => false),
  open: (link) => Linking.openURL(link),
};
