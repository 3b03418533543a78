import type { ReactElement, ReactNode, Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { flex } from './flex';
import { useFontScale, useIsCompact } from './font-scale';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { themedStyles } from './theme';
import { radius, space } from './tokens';

const MIN_TILE_WIDTH = 100;

export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  /** An avatar or marker, in place of the icon. */
  leading?: ReactNode;
  disabled?: boolean;
}

interface ChoiceItemProps {
  choice: Choice;
  tile?: boolean;
  checked: boolean;
  tabIndex: ViewProps['tabIndex'];
  onPress: () => void;
  ref?: Ref<View>;
}

export function ChoiceItem({ choice, tile, checked, ...tappable }: ChoiceItemProps): ReactElement {
  const styles = useStyles();
  const { label, description, icon, leading, disabled } = choice;
  const isCompact = useIsCompact();
  const tileStyle = [styles.tile, { minWidth: MIN_TILE_WIDTH * useFontScale() }];
  const align = tile ? 'center' : 'left';
  return (
    <Tappable
      {...tappable}
      role="radio"
      aria-checked={checked}
      disabled={disabled}
      style={[styles.item, tile ? tileStyle : styles.row, checked && styles.checked]}
    >
      {icon && !isCompact && (tile ? <Icon name={icon} size={24} /> : <IconTile icon={icon} />)}
      {leading}
      <View style={tile ? styles.tileWords : flex.grow}>
        <Text variant={tile ? 'label' : 'body'} weight="semibold" align={align}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="secondary" align={align}>
            {description}
          </Text>
        ) : null}
      </View>
      {(checked || !tile) && (
        <View style={[styles.ring, checked && styles.tick, tile && styles.corner]}>
          {checked && <Icon name="check" size={13} color="inverse" />}
        </View>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  item: {
    alignItems: 'center',
    minHeight: 52,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.md,
    backgroundColor: palette.surface,
    outlineOffset: 2,
  },
  row: { flexDirection: 'row', gap: space.md, padding: space.md },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    gap: 6,
    paddingHorizontal: space.xs,
    paddingVertical: 18,
    borderRadius: radius.lg,
  },
  tileWords: { alignSelf: 'stretch' },
  checked: { borderColor: palette.text },
  ring: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.textSecondary,
    borderRadius: radius.pill,
  },
  tick: { borderColor: palette.text, backgroundColor: palette.text },
  corner: { position: 'absolute', top: 6, right: 6 },
}));
