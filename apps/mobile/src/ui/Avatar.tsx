import type { ReactElement } from 'react';
import { Disc } from './Disc';
import { Text } from './Text';
import { usePalette } from './theme';
import type { Tone } from './tokens';

interface AvatarProps {
  name: string;
  size?: number;
  tone?: Tone | 'accent';
}

function initialsOf(name: string): string {
  const words = name.trim().split(/\s+/, 2);
  return words.map(([initial]) => initial?.toUpperCase()).join('');
}

export function Avatar({ name, size = 40, tone = 'neutral' }: AvatarProps): ReactElement {
  const palette = usePalette();
  return (
    <Disc size={size} color={tone === 'accent' ? palette.accent : palette.tones[tone].fill}>
      <Text
        weight="bold"
        color={tone === 'accent' ? 'onAccent' : tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {initialsOf(name)}
      </Text>
    </Disc>
  );
}
