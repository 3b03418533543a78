import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { usePalette } from './theme';
import { radius, type Tone } from './tokens';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({
  icon,
  tone = 'neutral',
  size = 40,
  round,
}: IconTileProps): ReactElement {
  const look = {
    width: size,
    height: size,
    borderRadius: round ? radius.pill : radius.md,
    backgroundColor: usePalette().tones[tone].fill,
  };
  return (
    <View style={[styles.tile, look]}>
      <Icon name={icon} size={Math.round(size * 0.48)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
