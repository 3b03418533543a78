import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceItem, type Choice } from './ChoiceItem';
import { Field, type FieldProps } from './Field';
import { space } from './tokens';

export interface ChoiceProps<Value extends string> extends FieldProps {
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  testID?: string;
}

interface ChoiceGroupProps<Value extends string> extends ChoiceProps<Value> {
  variant?: 'rows' | 'tiles';
}

export function ChoiceGroup<Value extends string>({
  options,
  value,
  onChange,
  variant = 'rows',
  testID,
  ...field
}: ChoiceGroupProps<Value>): ReactElement {
  const first = useRef<View>(null);
  const tiles = variant === 'tiles';
  return (
    <Field {...field} control={first}>
      <View
        role="radiogroup"
        aria-label={field.label}
        testID={testID}
        style={[styles.group, tiles && styles.tiles]}
      >
        {options.map((choice, index) => (
          <ChoiceItem
            key={choice.value}
            ref={index === 0 ? first : undefined}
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
