import { SIGNATURE_BOX } from '@wayload/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../ui';
import { Path, Svg } from '../../ui/svg';

const { width, height } = SIGNATURE_BOX;
const BASELINE = `M30 ${height - 50}H${width - 30}`;

/** A signature on its line, as wide as its parent. */
export function SignatureInk({ path }: { path: string | null }): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.box}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Path d={BASELINE} stroke={palette.fieldBorder} strokeWidth={2} />
        {path ? (
          <Path
            d={path}
            fill="none"
            stroke={palette.text}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ) : null}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { width: '100%', aspectRatio: width / height, pointerEvents: 'none' },
});
