import { startTransition, useOptimistic, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useFlexStyle } from './flex';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useInputStyles } from './input-styles';
import { themedStyles, usePalette } from './theme';
import { maxFontScales, space } from './tokens';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Its name for screen readers, "Search" unless given. */
  label?: string;
  width?: number;
  grow?: boolean;
}

/** Shows a keystroke at once, and calls `onChangeText` in a transition. */
export function SearchField({
  value,
  onChangeText,
  label,
  width,
  grow,
  ...input
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const control = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const [text, setText] = useOptimistic(value);

  function changeText(nextText: string): void {
    startTransition(() => {
      setText(nextText);
      onChangeText(nextText);
    });
  }

  function clearText(): void {
    changeText('');
    control.current?.focus();
  }

  return (
    <View
      style={[
        inputStyles.box,
        styles.bar,
        focused && inputStyles.focused,
        useFlexStyle(grow),
        { width },
      ]}
    >
      <Icon name="search" size={18} color="secondary" />
      <TextInput
        ref={control}
        role="searchbox"
        aria-label={label ?? t('common.search')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={maxFontScales.header}
        placeholderTextColor={usePalette().textSecondary}
        {...input}
        value={text}
        onChangeText={changeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[inputStyles.input, styles.input]}
      />
      {text !== '' && (
        <IconButton variant="plain" icon="x" label={t('ui.clearSearch')} onPress={clearText} />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    minHeight: 46,
    paddingLeft: space.md,
    borderColor: palette.fill,
    backgroundColor: palette.fill,
  },
  input: { paddingHorizontal: space.sm },
}));
