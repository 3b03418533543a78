import { useWindowDimensions } from 'react-native';
import { widths } from './tokens';

export function useIsDesk(): boolean {
  return useWindowDimensions().width >= widths.desk;
}
