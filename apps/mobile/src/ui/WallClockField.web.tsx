import { useId, useRef, useState, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';
import { Field } from './Field';
import { inputType, useInputStyles } from './input-styles';
import { usePalette } from './theme';
import { space } from './tokens';
import type { WallClockFieldProps } from './wall-clock';

// With a maximum, the browser moves on after a year's four digits.
const INPUTS = {
  date: { type: 'date', max: '9999-12-31' },
  datetime: { type: 'datetime-local', max: '9999-12-31T23:59' },
} as const;

// The browser cuts off what does not fit, so fields side by side must wrap before that.
const MIN_WIDTHS = { date: 160, datetime: 240 };

export function WallClockField({
  mode,
  value,
  onChange,
  onBlur,
  onSubmitEditing,
  testID,
  ...field
}: WallClockFieldProps): ReactElement {
  const styles = useInputStyles();
  const palette = usePalette();
  const control = useRef<HTMLInputElement>(null);
  const noteId = useId();
  const [focused, setFocused] = useState(false);

  return (
    <Field {...field} control={control} noteId={noteId} minWidth={MIN_WIDTHS[mode]}>
      <View style={[styles.box, focused && styles.focused, !!field.error && styles.invalid]}>
        <input
          {...INPUTS[mode]}
          ref={control}
          aria-label={field.label}
          aria-invalid={!!field.error}
          aria-describedby={field.error || field.warning || field.hint ? noteId : undefined}
          data-testid={testID}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          onKeyDown={(event) => {
            if (event.key !== 'Enter' || !onSubmitEditing) return;
            event.preventDefault();
            onSubmitEditing();
          }}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={{ ...bareInput, color: palette.text }}
        />
      </View>
    </Field>
  );
}

const bareInput: CSSProperties = {
  ...inputType,
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  paddingInline: space.md,
  border: 0,
  outline: 0,
  background: 'none',
  colorScheme: 'light dark',
};
