import type { ColorRole } from '../../ui';

/** Rounded down to a whole percent, so that 100% means that none was late. */
export function punctualityOf(onTime: number, loads: number): { share: number; color: ColorRole } {
  const share = Math.floor((100 * onTime) / loads) / 100;
  if (share >= 0.9) return { share, color: 'success' };
  return { share, color: share < 0.75 ? 'danger' : 'primary' };
}
