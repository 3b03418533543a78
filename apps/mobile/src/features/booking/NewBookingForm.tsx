import { StackActions, useNavigation } from '@react-navigation/native';
import {
  blankBooking,
  repeatOf,
  type Booking,
  type Shipment,
  type ShipmentType,
  type TypedBooking,
} from '@wayload/core';
import { randomUUID } from 'expo-crypto';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { problemIn, useApiMutation, useMember } from '../../api';
import { useLanguage } from '../../device/locale';
import { confirm } from '../../ui';
import type { Draft } from '../drafts/use-draft';
import { BookingForm } from './BookingForm';
import { useCarriers } from './parties/use-carriers';
import { PickupDayCard } from './review/PickupDayCard';
import type { Step } from './steps';

export interface BookingDraft {
  typed: TypedBooking;
  step: Step;
  /** Lives as long as the draft, so that a reply lost before a reload books nothing twice. */
  idempotencyKey: string;
}

interface NewBookingFormProps {
  type: ShipmentType;
  original?: Shipment;
  draft: Draft<BookingDraft>;
}

export function NewBookingForm({ type, original, draft }: NewBookingFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { workspace } = useMember();
  const { isOwnFleetOnly } = useCarriers();
  const { mutateAsync: send } = useApiMutation('bookShipment');
  const key = useRef(draft.restored?.idempotencyKey ?? randomUUID());
  const [typed] = useState(() => draft.restored?.typed ?? startingPoint());

  function startingPoint(): TypedBooking {
    const start = original
      ? repeatOf(original, language, new Date().toISOString())
      : blankBooking(type);
    if (isOwnFleetOnly) start.carrierWorkspaceId ||= workspace.id;
    if (!original && workspace.kind === 'shipper') {
      start.shipper = { name: workspace.name, address: workspace.address ?? '', contact: '' };
    }
    return start;
  }

  function saveDraft(edited: TypedBooking, step: Step): void {
    void draft.save({ typed: edited, step, idempotencyKey: key.current });
  }

  async function book(input: Booking, edited: TypedBooking): Promise<void> {
    saveDraft(edited, 'review');
    try {
      const { id } = await send({ input, idempotencyKey: key.current });
      await draft.erase();
      if (navigation.isFocused()) navigation.dispatch(StackActions.replace('Booked', { id }));
    } catch (error) {
      if (problemIn(error)?.code !== 'key_reused') throw error;
      // An earlier try arrived after all, and the draft was edited since.
      if (!(await confirm(t('booking.alreadyBooked', { returnObjects: true })))) return;
      key.current = randomUUID();
      await book(input, edited);
    }
  }

  return (
    <BookingForm
      name={original ? t('booking.again.name', { ref: original.ref }) : t(`booking.name.${type}`)}
      saveLabel={t('booking.book')}
      typed={typed}
      resumeAt={draft.restored?.step}
      isPrefilled={!!original}
      onKeep={saveDraft}
      onDiscard={draft.discard}
      onSave={book}
    >
      {original && <PickupDayCard />}
    </BookingForm>
  );
}
