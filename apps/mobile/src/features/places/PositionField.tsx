import { looksSwapped, readPosition, writePosition } from '@wayload/core';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../device/locale';
import { Banner, Button, TextField, type TextFieldProps } from '../../ui';
import { PinSheet } from './PinSheet';

const PLAIN_DECIMALS = /^-?\d+\.\d+, ?-?\d+\.\d+$/;

interface PositionFieldProps extends Pick<TextFieldProps, 'onSubmitEditing' | 'blurOnSubmit'> {
  /** Where the site lies in the surrounding form, such as `stops.1.` */
  prefix?: string;
}

/** A site's `position` and `approximate`: pasted coordinates are exact, and a pin is not. */
export function PositionField({ prefix = '', ...input }: PositionFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<Record<string, string>>({
    name: `${prefix}position`,
  });
  const approximate = useController<Record<string, boolean>>({
    name: `${prefix}approximate`,
  }).field;
  const [isPinning, setIsPinning] = useState(false);
  const reading = readPosition(field.value, useLanguage());
  const position = 'value' in reading ? reading.value : undefined;
  const understood = position && !PLAIN_DECIMALS.test(field.value) && writePosition(position);

  function change(text: string, isPin = false): void {
    field.onChange(text);
    if (isPin !== approximate.value) approximate.onChange(isPin);
    setIsPinning(false);
  }

  return (
    <>
      <TextField
        {...input}
        ref={field.ref}
        label={t('shipment.term.position')}
        value={field.value}
        onChangeText={change}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        error={fieldState.error?.message}
        success={understood ? t('places.readAs', { position: understood }) : undefined}
        hint={t(approximate.value ? 'places.pin.approximate' : 'format.position.blank')}
        trailing={
          <Button
            variant="link"
            icon="map-pin"
            label={t('places.pin.pick')}
            onPress={() => setIsPinning(true)}
          />
        }
      />
      {position && !approximate.value && looksSwapped(position) && (
        <Banner
          tone="warning"
          message={t('places.swapped')}
          action={{
            label: t('places.swap'),
            onPress: () => change(writePosition({ lat: position.lng, lng: position.lat })),
          }}
        />
      )}
      {isPinning && (
        <PinSheet
          current={position}
          onPick={(pin) => change(writePosition(pin), true)}
          onClose={() => setIsPinning(false)}
        />
      )}
    </>
  );
}
