import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'wayload.alerted';
const REMEMBERED = 50;

/** Keeps those that this device hasn't alerted to yet, in any tab, and notes that now it has. */
export async function claimUnalerted<Item extends { id: string }>(items: Item[]): Promise<Item[]> {
  const alerted = (await AsyncStorage.getItem(KEY))?.split(' ') ?? [];
  const claimed = items.filter(({ id }) => !alerted.includes(id));
  const ids = [...claimed.map(({ id }) => id), ...alerted];
  await AsyncStorage.setItem(KEY, ids.slice(0, REMEMBERED).join(' '));
  return claimed;
}
