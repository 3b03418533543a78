import type { KeyboardEvent, ReactElement, ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { themedStyles } from './theme';

interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  /** False where a parent shows the hover instead. */
  tintOnHover?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** What every control is made of: it shows hover, press and being disabled. */
export function Tappable({
  role = 'button',
  onPress,
  disabled,
  tintOnHover = true,
  style,
  ...pressable
}: TappableProps): ReactElement {
  const styles = useStyles();

  // react-native-web gives Space to buttons only, but radios, switches and tabs need it too.
  const spaceKey = Platform.OS === 'web' &&
    role !== 'button' &&
    !disabled && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== ' ') return;
        event.preventDefault();
        if (!event.repeat) onPress();
      },
    };

  return (
    <Pressable
      {...pressable}
      {...spaceKey}
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ hovered, pressed }) => [
        style,
        hovered && tintOnHover && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  // An inset shadow tints whatever background the control has.
  hovered: { boxShadow: `inset 0 0 0 999px ${palette.hover}` },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
}));
