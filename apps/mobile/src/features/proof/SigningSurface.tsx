import { MAX_SIGNATURE_LENGTH, SIGNATURE_BOX } from '@wayload/core';
import { clamp } from 'es-toolkit';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useWindowDimensions,
  View,
  type GestureResponderEvent,
  type NativeTouchEvent,
} from 'react-native';
import { radius, themedStyles } from '../../ui';
import { SignatureInk } from './SignatureInk';

/** Of the window's height. In landscape, the sheet's header and buttons need the rest. */
const MAX_HEIGHT_FRACTION = 0.4;
const ASPECT_RATIO = SIGNATURE_BOX.width / SIGNATURE_BOX.height;

interface SigningSurfaceProps {
  path: string | null;
  /** Called at the end of each stroke. */
  onChange: (path: string) => void;
}

export function SigningSurface({ path, onChange }: SigningSurfaceProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [scale, setScale] = useState(1);
  const maxWidth = useWindowDimensions().height * MAX_HEIGHT_FRACTION * ASPECT_RATIO;
  const [pendingPath, setPendingPath] = useState<string | null>(null);
  const stroke = useRef({ touchId: '', left: 0, top: 0, path: '' });

  // Uses page coordinates, because Android's `locationX` jumps once a touch leaves the view.
  function formatPoint({ pageX, pageY }: NativeTouchEvent): string {
    const x = clamp((pageX - stroke.current.left) * scale, 0, SIGNATURE_BOX.width);
    const y = clamp((pageY - stroke.current.top) * scale, 0, SIGNATURE_BOX.height);
    return `${Math.round(x)} ${Math.round(y)}`;
  }

  function appendSegment(segment: string): void {
    const extendedPath = stroke.current.path + segment;
    if (stroke.current.path.endsWith(segment) || extendedPath.length > MAX_SIGNATURE_LENGTH) return;
    stroke.current.path = extendedPath;
    setPendingPath(extendedPath);
  }

  function startStroke({ nativeEvent: touch }: GestureResponderEvent): void {
    stroke.current = {
      touchId: touch.identifier,
      left: touch.pageX - touch.locationX,
      top: touch.pageY - touch.locationY,
      path: path ?? '',
    };
    // A zero-length line renders a tap as a dot.
    appendSegment(`M${formatPoint(touch)}L${formatPoint(touch)}`);
  }

  /** Ignores every touch but the one that started the stroke, such as a resting palm. */
  function extendStroke({ nativeEvent: { changedTouches } }: GestureResponderEvent): void {
    const touch = changedTouches.find(({ identifier }) => identifier === stroke.current.touchId);
    if (touch) appendSegment(`L${formatPoint(touch)}`);
  }

  function endStroke(): void {
    onChange(stroke.current.path);
    setPendingPath(null);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('proof.signHere')}
      onLayout={({ nativeEvent }) => setScale(SIGNATURE_BOX.width / nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startStroke}
      onResponderMove={extendStroke}
      onResponderRelease={endStroke}
      onResponderTerminate={endStroke}
      style={[styles.surface, { maxWidth }]}
    >
      <SignatureInk path={pendingPath ?? path} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  surface: {
    width: '100%',
    alignSelf: 'center',
    borderRadius: radius.md,
    backgroundColor: palette.fill,
    touchAction: 'none',
    userSelect: 'none',
  },
}));
