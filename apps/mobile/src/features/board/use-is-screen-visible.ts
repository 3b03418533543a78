import { useIsFocused } from '@react-navigation/native';
import { useIsInFront } from '../live/use-is-in-front';

/** False while the mounted screen is covered by another, or the app is in the background. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useIsInFront() && isFocused;
}
