import { useState, type ReactElement } from 'react';
import { ChoiceGroup, type ChoiceProps } from './ChoiceGroup';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

interface SelectFieldProps<Value extends string> extends ChoiceProps<Value> {
  placeholder?: string;
  disabled?: boolean;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: SelectFieldProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);

  function choose(next: Value): void {
    setOpen(false);
    onChange(next);
  }

  return (
    <>
      <PickerField
        {...field}
        chosen={chosen?.label}
        icon="chevron-down"
        onOpen={() => setOpen(true)}
      />
      <Sheet visible={open} title={field.label} onClose={() => setOpen(false)}>
        <ChoiceGroup
          label={field.label}
          hideLabel
          selectOnFocus={false}
          options={options}
          value={value}
          onChange={choose}
        />
      </Sheet>
    </>
  );
}
