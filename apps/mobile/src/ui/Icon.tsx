import Feather from '@expo/vector-icons/Feather';
import { memo, type ReactElement } from 'react';
import { useColor, type ColorRole } from './theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Always decoration: the control or text beside it carries the name. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'primary',
}: IconProps): ReactElement {
  return <Feather name={name} size={size} color={useColor(color)} aria-hidden />;
});
