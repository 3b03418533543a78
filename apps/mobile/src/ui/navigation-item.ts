import type { IconName } from './Icon';

export interface NavigationItem {
  key: string;
  label: string;
  icon: IconName;
  badge?: number;
  selected: boolean;
  onPress: () => void;
}
