import { mayBookWith } from '@wayload/core';
import { sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useApiList, useMember } from '../../../api';
import type { Choice } from '../../../ui';

interface Carriers {
  choices: Choice[];
  /** The partners are known, and none can be booked. */
  isOwnFleetOnly: boolean;
  isLoading: boolean;
  error: Error | null;
}

/** Whom this member may book: carriers and forwarders, then other partners, then the own fleet. */
export function useCarriers(): Carriers {
  const { t } = useTranslation();
  const member = useMember();
  const { data, error, isLoading, hasNextPage } = useApiList(
    'listPartnerships',
    {},
    { whole: true },
  );

  const partners = (data ?? []).flatMap(({ status, partner }) =>
    status === 'active' && partner && mayBookWith(member, partner.id) ? [partner] : [],
  );
  const choices = sortBy(partners, [({ kind }) => kind === 'shipper', 'name']).map(
    ({ id, name, kind }): Choice => ({
      value: id,
      label: name,
      description: t(`common.workspaceKind.${kind}`),
      icon: 'briefcase',
    }),
  );
  const ownFleet: Choice = {
    value: member.workspaceId,
    label: t('common.ownFleet'),
    description: member.workspace.name,
    icon: 'truck',
  };

  return {
    choices: [...choices, ownFleet],
    isOwnFleetOnly: !!data && !hasNextPage && partners.length === 0,
    isLoading,
    error: data ? null : error,
  };
}
