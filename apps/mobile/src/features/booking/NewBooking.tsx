import { worksIn, type ShipmentType } from '@wayload/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, useApiQuery, useMember } from '../../api';
import { EmptyState, Spinner, toast } from '../../ui';
import { useDraft } from '../drafts/use-draft';
import { BeforeForm } from './BeforeForm';
import { NewBookingForm, type BookingDraft } from './NewBookingForm';
import { useCarriers } from './parties/use-carriers';

interface NewBookingProps {
  type: ShipmentType;
  /** The id of the shipment to book again. */
  copyOf?: string;
}

/** Gathers what a new booking starts from. Once the form is open, no later fetch takes it away. */
export function NewBooking({ type, copyOf }: NewBookingProps): ReactElement {
  const { t } = useTranslation();
  const mayBook = worksIn('office', useMember());
  const draft = useDraft<BookingDraft>(`book.${copyOf ?? type}`, () =>
    toast(t('booking.draft.restored')),
  );
  const original = useApiQuery(
    'getShipment',
    { params: { id: copyOf ?? '' } },
    { enabled: !!copyOf },
  );
  const carriers = useCarriers();
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen && mayBook && !carriers.isLoading && (!copyOf || original.data)) setIsOpen(true);

  if (isOpen && draft)
    return (
      <NewBookingForm key={draft.discardCount} type={type} original={original.data} draft={draft} />
    );
  return (
    <BeforeForm title={t(`booking.name.${type}`)}>
      {mayBook ? (
        <Loaded query={original}>{() => <Spinner />}</Loaded>
      ) : (
        <EmptyState icon="lock" title={t('problems.forbidden')} />
      )}
    </BeforeForm>
  );
}
