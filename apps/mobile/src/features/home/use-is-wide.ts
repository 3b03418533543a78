import { useWindowDimensions } from 'react-native';
import { widths } from '../../ui';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= widths.wide;
}
