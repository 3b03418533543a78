import { useId, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceItem, type Choice } from './ChoiceItem';
import { Field, type FieldProps } from './Field';
import { useIsCompact } from './font-scale';
import { createRovingFocus } from './roving-focus';
import { space } from './tokens';

export interface ChoiceProps<Value extends string> extends FieldProps {
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  testID?: string;
}

interface ChoiceGroupProps<Value extends string> extends ChoiceProps<Value> {
  variant?: 'rows' | 'tiles';
  /** False where `onChange` saves or closes: the arrow keys then only move the focus. */
  selectOnFocus?: boolean;
}

export function ChoiceGroup<Value extends string>({
  options,
  value,
  onChange,
  variant = 'rows',
  selectOnFocus = true,
  testID,
  ...field
}: ChoiceGroupProps<Value>): ReactElement {
  const tabStop = useRef<View>(null);
  const noteId = useId();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const rovingFocus = createRovingFocus({ selectedIndex, selectOnFocus });
  const isCompact = useIsCompact();
  const tiles = variant === 'tiles' && !isCompact;
  return (
    <Field {...field} control={tabStop} noteId={noteId}>
      <View
        {...rovingFocus.groupProps}
        role="radiogroup"
        aria-label={field.label}
        aria-invalid={!!field.error}
        aria-describedby={field.error || field.hint ? noteId : undefined}
        testID={testID}
        style={[styles.group, tiles && styles.tiles]}
      >
        {options.map((choice, index) => (
          <ChoiceItem
            key={choice.value}
            ref={index === Math.max(selectedIndex, 0) ? tabStop : undefined}
            tabIndex={rovingFocus.getTabIndex(index)}
            choice={choice}
            tile={tiles}
            checked={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
});
