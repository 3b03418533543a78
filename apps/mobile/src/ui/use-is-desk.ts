import { useEffectiveWidth } from './font-scale';
import { widths } from './tokens';

export function useIsDesk(): boolean {
  return useEffectiveWidth() >= widths.desk;
}
