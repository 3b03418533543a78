import { MAX_SIGNATURE_LENGTH, SIGNATURE_BOX } from '@wayload/core';
import { clamp } from 'es-toolkit';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { radius, themedStyles } from '../../ui';
import { SignatureInk } from './SignatureInk';

interface SigningSurfaceProps {
  path: string | null;
  /** Called at the end of each stroke. */
  onChange: (path: string) => void;
}

export function SigningSurface({ path, onChange }: SigningSurfaceProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [scale, setScale] = useState(1);
  const [wetPath, setWetPath] = useState<string | null>(null);
  const pen = useRef({ left: 0, top: 0, path: '' });

  // Measured from the page, as Android's `locationX` jumps once a finger leaves the view.
  function pointOf({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): string {
    const x = clamp((pageX - pen.current.left) * scale, 0, SIGNATURE_BOX.width);
    const y = clamp((pageY - pen.current.top) * scale, 0, SIGNATURE_BOX.height);
    return `${Math.round(x)} ${Math.round(y)}`;
  }

  function draw(step: string): void {
    const longer = pen.current.path + step;
    if (pen.current.path.endsWith(step) || longer.length > MAX_SIGNATURE_LENGTH) return;
    pen.current.path = longer;
    setWetPath(longer);
  }

  function putPenDown(event: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    pen.current = { left: pageX - locationX, top: pageY - locationY, path: path ?? '' };
    // A line of no length is the dot on an i.
    draw(`M${pointOf(event)}L${pointOf(event)}`);
  }

  function liftPen(): void {
    onChange(pen.current.path);
    setWetPath(null);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('proof.signHere')}
      onLayout={({ nativeEvent }) => setScale(SIGNATURE_BOX.width / nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={putPenDown}
      onResponderMove={(event) => draw(`L${pointOf(event)}`)}
      onResponderRelease={liftPen}
      onResponderTerminate={liftPen}
      style={styles.surface}
    >
      <SignatureInk path={wetPath ?? path} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  surface: {
    borderRadius: radius.md,
    backgroundColor: palette.fill,
    touchAction: 'none',
    userSelect: 'none',
  },
}));
