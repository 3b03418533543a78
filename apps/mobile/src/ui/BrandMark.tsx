import type { ReactElement } from 'react';
import { View } from 'react-native';
import mark from '../../assets/brand/mark.json';
import { Path, Rect, Svg } from './svg';
import { usePalette } from './theme';

interface BrandMarkProps {
  size?: number;
  /** Red on white, for a red ground. */
  inverted?: boolean;
}

/** Two chevrons: the broad one is the load, the slim one the way ahead of it. */
export function BrandMark({ size = 56, inverted }: BrandMarkProps): ReactElement {
  const { accent, onAccent } = usePalette();
  const [tile, chevrons] = inverted ? [onAccent, accent] : [accent, onAccent];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-4 -4 56 56">
        <Rect x={-4} y={-4} width={56} height={56} rx={15} fill={tile} />
        <Path
          d={mark.path}
          fill={chevrons}
          stroke={chevrons}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
