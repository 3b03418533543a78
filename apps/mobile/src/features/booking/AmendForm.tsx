import { StackActions, useNavigation } from '@react-navigation/native';
import {
  may,
  mergeEdits,
  toTypedBooking,
  type Booking,
  type Shipment,
  type TypedBooking,
} from '@wayload/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf, useApi, useApiMutation, useMember } from '../../api';
import { useLanguage } from '../../device/locale';
import { EmptyState, toast } from '../../ui';
import type { Draft } from '../drafts/use-draft';
import { BeforeForm } from './BeforeForm';
import { BookingForm } from './BookingForm';
import { AmendmentPreview } from './review/AmendmentPreview';
import { ChangedMeanwhile } from './review/ChangedMeanwhile';
import type { Step } from './steps';

export interface AmendDraft {
  /** The shipment as the form opened with it. A save carries this version, whatever arrives live. */
  opened: Shipment;
  typed: TypedBooking;
  step?: Step;
}

interface AmendFormProps {
  shipment: Shipment;
  draft: Draft<AmendDraft>;
}

export function AmendForm({ shipment, draft }: AmendFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const member = useMember();
  const api = useApi();
  const { mutateAsync: send } = useApiMutation('amendShipment');
  const [{ opened, earlier, typed, step }, setStart] = useState(() =>
    startFrom(shipment, draft.restored),
  );
  const params = { id: opened.id };
  const name = t('booking.amend.name', { ref: opened.ref });

  function startFrom(
    fresh: Shipment,
    edits: AmendDraft | null,
  ): AmendDraft & { earlier?: Shipment } {
    const theirs = toTypedBooking(fresh, language);
    if (!edits) return { opened: fresh, typed: theirs };
    const merged = mergeEdits({
      base: toTypedBooking(edits.opened, language),
      mine: edits.typed,
      theirs,
    });
    return { opened: fresh, earlier: edits.opened, typed: merged, step: edits.step };
  }

  function reload(edited: TypedBooking): void {
    api.call('getShipment', { params }).then(
      (fresh) => setStart(startFrom(fresh, { opened, typed: edited, step: 'review' })),
      (error: unknown) => toast(messageOf(error, t)),
    );
  }

  async function save(booking: Booking): Promise<void> {
    const { version } = await send({ params, input: { ...booking, version: opened.version } });
    await draft.erase();
    toast(t(version === opened.version ? 'booking.amend.unchanged' : 'booking.amend.saved'));
    if (navigation.isFocused()) navigation.dispatch(StackActions.popTo('Shipment', params));
  }

  if (!may('amend', member, opened)) {
    return (
      <BeforeForm title={name}>
        <EmptyState
          icon="lock"
          title={t('booking.amend.closed')}
          message={t('booking.amend.closedHint')}
        />
      </BeforeForm>
    );
  }

  return (
    <BookingForm
      key={opened.version}
      name={name}
      saveLabel={t('booking.amend.save')}
      typed={typed}
      resumeAt={step}
      isPrefilled
      fixedCarrier={opened.carrierName}
      onKeep={(edited, reached) => void draft.save({ opened, typed: edited, step: reached })}
      onDiscard={draft.discard}
      onSave={save}
      onReload={reload}
    >
      {earlier && <ChangedMeanwhile earlier={earlier} shipment={opened} />}
      <AmendmentPreview shipment={opened} />
    </BookingForm>
  );
}
