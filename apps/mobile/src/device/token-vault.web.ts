import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'wayload.token';

/** A browser has no keychain. The content security policy keeps other scripts from this storage. */
export const tokenVault = {
  read: (): Promise<string | null> => AsyncStorage.getItem(KEY),
  keep: (token: string): Promise<void> => AsyncStorage.setItem(KEY, token),
  erase: (): Promise<void> => AsyncStorage.removeItem(KEY),
};
