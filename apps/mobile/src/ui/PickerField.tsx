import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type View } from 'react-native';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { useInputStyles } from './input-styles';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { space } from './tokens';

interface PickerFieldProps extends FieldProps {
  /** The chosen value in words. */
  chosen?: string;
  placeholder?: string;
  icon?: IconName;
  onOpen: () => void;
  disabled?: boolean;
  testID?: string;
}

/** Looks like a text field, and opens a picker. */
export function PickerField({
  chosen,
  placeholder,
  icon,
  onOpen,
  disabled,
  testID,
  ...field
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const control = useRef<View>(null);
  const words = chosen ?? placeholder ?? t('ui.choose');
  return (
    <Field {...field} control={control}>
      <Tappable
        ref={control}
        aria-label={`${field.label}: ${words}`}
        aria-haspopup="dialog"
        disabled={disabled}
        testID={testID}
        onPress={() => {
          Keyboard.dismiss();
          onOpen();
        }}
        style={[inputStyles.box, styles.picker, !!field.error && inputStyles.invalid]}
      >
        <Text color={chosen ? 'primary' : 'secondary'} grow>
          {words}
        </Text>
        {icon && <Icon name={icon} size={18} color="secondary" />}
      </Tappable>
    </Field>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.xs },
});
