import { useId, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './input-styles';
import { Text } from './Text';
import { usePalette } from './theme';
import { maxFontScales } from './tokens';

export interface TextFieldProps extends FieldProps, TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Follows the value, such as "kg". */
  unit?: string;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hideLabel,
  optional,
  error,
  warning,
  success,
  hint,
  grow,
  ref,
  unit,
  trailing,
  style,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useInputStyles();
  const palette = usePalette();
  const control = useRef<TextInput>(null);
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const field = { label, hideLabel, optional, error, warning, success, hint, grow, ref };
  const note = error || warning || success || hint;

  return (
    <Field {...field} control={control} noteId={noteId} isFocused={focused}>
      <View
        style={[
          styles.box,
          input.readOnly && styles.locked,
          focused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        <TextInput
          ref={control}
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={note ? noteId : undefined}
          accessibilityHint={note}
          maxFontSizeMultiplier={maxFontScales.body}
          placeholderTextColor={palette.textSecondary}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {unit ? (
          <Text color="secondary" style={styles.unit}>
            {unit}
          </Text>
        ) : null}
        {trailing}
      </View>
    </Field>
  );
}
