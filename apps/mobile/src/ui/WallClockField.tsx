import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from './Button';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';
import { usePalette } from './theme';
import {
  fromPickerDate,
  PICKER_ZONE,
  presentHour,
  toPickerDate,
  type WallClockFieldProps,
} from './wall-clock';

const DAY = { timeZone: PICKER_ZONE, weekday: 'short', day: 'numeric', month: 'short' } as const;
const FORMATS = {
  date: { ...DAY, year: 'numeric' },
  datetime: { ...DAY, hour: '2-digit', minute: '2-digit' },
} as const;

export function WallClockField({
  mode,
  value,
  onChange,
  onBlur,
  startAt,
  ...field
}: WallClockFieldProps): ReactElement {
  const { t } = useTranslation();
  const { accentText } = usePalette();
  const [open, setOpen] = useState(false);
  const [draft, setDraft] = useState(() => new Date());
  const locale = t('ui.pickerLocale');

  function finish(date: Date | null): void {
    setOpen(false);
    onChange(date ? fromPickerDate(date, mode) : '');
    onBlur?.();
  }

  // Android has no picker for both, so it asks for the day and then for the time.
  function askAndroid(step: 'date' | 'time', from: Date): void {
    DateTimePickerAndroid.open({
      mode: step,
      value: from,
      timeZoneName: PICKER_ZONE,
      is24Hour: true,
      neutralButton: field.optional ? { label: t('ui.clear') } : undefined,
      onNeutralButtonPress: () => finish(null),
      onValueChange: (_event, date) =>
        mode === 'datetime' && step === 'date' ? askAndroid('time', date) : finish(date),
    });
  }

  function ask(): void {
    const start = value || startAt;
    const from = start ? toPickerDate(start) : presentHour(new Date());
    if (Platform.OS === 'android') return askAndroid('date', from);
    setDraft(from);
    setOpen(true);
  }

  return (
    <>
      <PickerField
        {...field}
        chosen={
          value
            ? new Intl.DateTimeFormat(locale, FORMATS[mode]).format(toPickerDate(value))
            : undefined
        }
        icon={value ? undefined : 'calendar'}
        onOpen={ask}
      />
      <Sheet
        visible={open}
        title={field.label}
        onClose={() => setOpen(false)}
        footer={
          <>
            {field.optional && (
              <Button variant="outline" label={t('ui.clear')} onPress={() => finish(null)} />
            )}
            <Button label={t('common.done')} onPress={() => finish(draft)} />
          </>
        }
      >
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={draft}
          timeZoneName={PICKER_ZONE}
          locale={locale}
          accentColor={accentText}
          onValueChange={(_event, date) => setDraft(date)}
          style={styles.picker}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
