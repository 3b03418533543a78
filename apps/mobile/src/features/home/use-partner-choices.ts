import { compact, uniqBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useApiList, useMember } from '../../api';
import type { Choice } from '../../ui';

/** Former partners are among them, since their shipments stay. */
export function usePartnerChoices(): Choice[] {
  const { t } = useTranslation();
  const { workspaceId } = useMember();
  const { data: partnerships = [] } = useApiList('listPartnerships', {}, { whole: true });
  const partners = uniqBy(compact(partnerships.map(({ partner }) => partner)), ({ id }) => id);

  return [
    { value: workspaceId, label: t('common.ownFleet') },
    ...partners
      .map(({ id, name }) => ({ value: id, label: name }))
      .sort((one, other) => one.label.localeCompare(other.label)),
  ];
}
