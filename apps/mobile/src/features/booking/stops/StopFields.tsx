import type { Place, TypedBooking } from '@wayload/core';
import { memo, use, useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Row, StopMarker, Text } from '../../../ui';
import { FieldRow } from '../../../ui/FieldRow';
import { PlacePicker } from '../../places/PlacePicker';
import { PositionField } from '../../places/PositionField';
import { BookingField, useEnterKey } from '../BookingField';
import { WizardContext } from '../use-wizard';
import { AddressField } from './AddressField';
import { copyPlaceToStop } from './copy-place';
import { WindowFields } from './WindowFields';

export const StopFields = memo(function StopFields({ index }: { index: number }): ReactElement {
  const { t } = useTranslation();
  const { goTo } = use(WizardContext);
  const { control, setValue } = useFormContext<TypedBooking>();
  const stop = `stops.${index}` as const;
  const kind = useWatch({ control, name: `${stop}.kind` });
  const [isPicking, setIsPicking] = useState(false);
  const [showsContact, setShowsContact] = useState(false);
  const hasContact = useWatch({
    control,
    name: [`${stop}.contactName`, `${stop}.contactPhone`, `${stop}.gateRef`],
    compute: (texts) => texts.some(Boolean),
  });
  if (hasContact && !showsContact) setShowsContact(true);

  function applyPlace(place: Place): void {
    copyPlaceToStop(setValue, place, index);
    setIsPicking(false);
    goTo('stops', `${stop}.windowFrom`);
  }

  function addContact(): void {
    setShowsContact(true);
    goTo('stops', `${stop}.contactName`);
  }

  return (
    <>
      <Row justify="between" gap="none" wrap>
        <Row gap="md">
          <StopMarker kind={kind} number={index + 1} />
          <Text variant="overline" color="secondary" heading={2}>
            {t(`common.stopKind.${kind}`)}
          </Text>
        </Row>
        <Button
          variant="link"
          icon="book"
          label={t('places.saved')}
          onPress={() => setIsPicking(true)}
        />
      </Row>
      <AddressField index={index} onPlace={applyPlace} />
      <PositionField prefix={`${stop}.`} {...useEnterKey()} />
      <WindowFields index={index} />
      <FieldRow least={140}>
        <BookingField name={`${stop}.siteName`} label={t('places.siteName')} optional />
        <BookingField name={`${stop}.town`} label={t('places.town')} optional />
      </FieldRow>
      {showsContact ? (
        <FieldRow least={170}>
          <BookingField name={`${stop}.contactName`} label={t('shipment.term.contact')} optional />
          <BookingField
            name={`${stop}.contactPhone`}
            label={t('places.phone')}
            inputMode="tel"
            optional
          />
          <BookingField name={`${stop}.gateRef`} label={t('shipment.term.gateRef')} optional />
        </FieldRow>
      ) : (
        <Row>
          <Button
            variant="link"
            icon="plus"
            label={t('booking.stop.addContact')}
            onPress={addContact}
          />
        </Row>
      )}
      {isPicking && <PlacePicker onPick={applyPlace} onClose={() => setIsPicking(false)} />}
    </>
  );
});
