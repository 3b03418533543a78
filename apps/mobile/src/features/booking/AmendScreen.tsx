import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isWithheld, Loaded, useApiQuery } from '../../api';
import { Spinner, toast } from '../../ui';
import { useDraft } from '../drafts/use-draft';
import { AmendForm, type AmendDraft } from './AmendForm';
import { BeforeForm } from './BeforeForm';

export function AmendScreen({ route }: ScreenOf<'Amend'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const draft = useDraft<AmendDraft>(`amend.${id}`, () => toast(t('booking.draft.restored')));
  // Starting from a cached copy would end in a conflict that nobody caused.
  const shipment = useApiQuery('getShipment', { params: { id } }, { refetchOnMount: 'always' });
  const { data, error, isFetchedAfterMount } = shipment;

  return draft && data && isFetchedAfterMount && !isWithheld(error) ? (
    <AmendForm key={`${id} ${draft.discardCount}`} shipment={data} draft={draft} />
  ) : (
    <BeforeForm title={t('shipment.action.amend')}>
      <Loaded query={shipment}>{() => <Spinner />}</Loaded>
    </BeforeForm>
  );
}
