import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FixedPalette, palettes, space, Stack, Text, widths } from '../../ui';
import { Circle, G, Path, Svg } from '../../ui/svg';
import { Wordmark } from './Wordmark';

const { page, border, markers, onAccent } = palettes.night;

/** Fills the room beside the form at a desk, and says what Wayload is. */
export function BrandPanel(): ReactElement {
  const { t } = useTranslation();
  return (
    <FixedPalette value={palettes.night}>
      <View role="complementary" style={styles.panel}>
        <Wordmark />
        <View aria-hidden style={styles.drawing}>
          <TruckOnItsWay />
        </View>
        <Stack style={styles.pitch}>
          <Text variant="display">{t('signIn.pitch.title')}</Text>
          <Text variant="lead" color="secondary">
            {t('signIn.pitch.text')}
          </Text>
        </Stack>
      </View>
    </FixedPalette>
  );
}

function TruckOnItsWay(): ReactElement {
  return (
    <Svg viewBox="0 0 480 360" width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d="M4 300H476M4 180H476M4 60H476M140 10V350M340 10V350M40 350V260L240 60V10M440 10V100L240 300V350"
          stroke={border}
          strokeWidth={1.5}
          opacity={0.7}
        />
        <G stroke={markers.delivery} strokeWidth={5}>
          <Path d="M40 300H110Q140 300 140 270V210Q140 180 170 180H260" />
          <Path d="M260 180H310Q340 180 340 150V90Q340 60 370 60H440" strokeDasharray="1 12" />
        </G>
      </G>
      <Circle cx={260} cy={180} r={32} fill={markers.truck} opacity={0.25} />
      <G stroke={onAccent} strokeWidth={3}>
        <Circle cx={40} cy={300} r={12} fill={markers.pickup} />
        <Circle cx={440} cy={60} r={12} fill={markers.delivery} />
        <Circle cx={260} cy={180} r={17} fill={markers.truck} />
        <Path
          d="M257 173L264 180L257 187"
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  panel: { width: '42%', gap: space.xxl, padding: 2 * space.xl, backgroundColor: page },
  drawing: { flex: 1 },
  pitch: { maxWidth: widths.narrow },
});
