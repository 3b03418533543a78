import { digestOf, formatRoute, may } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isWithheld, Loaded, OfflineBanner, useApiList, useApiQuery, useMember } from '../../api';
import { Button, EmptyState, Screen, Spinner } from '../../ui';
import { joinDetails } from '../../ui/join-details';
import { useFleet } from '../fleet/use-fleet';
import { AssignmentForm } from './AssignmentForm';
import { assignmentOf } from './offered-actions';

export function AssignDriverScreen({ navigation, route }: ScreenOf<'AssignDriver'>): ReactElement {
  const { t } = useTranslation();
  const member = useMember();
  const { id } = route.params;
  const query = useApiQuery('getShipment', { params: { id } }, { refetchOnMount: 'always' });
  const colleagues = useApiList('listMembers', { input: { limit: 200 } }, { whole: true });
  const fleet = useFleet();
  const advice = useApiQuery(
    'getCrewAdvice',
    { params: { id } },
    { refetchOnMount: 'always', meta: { offline: 'never' } },
  );

  const shipment = isWithheld(query.error) ? undefined : query.data;
  const frame = {
    title: t(`shipment.action.${shipment ? assignmentOf(shipment) : 'assign'}`),
    subtitle: shipment && joinDetails(shipment.ref, formatRoute(digestOf(shipment))),
    onBack: navigation.goBack,
    pinned: <OfflineBanner />,
    width: 'narrow',
  } as const;

  if (shipment && !may('assign', member, shipment)) {
    return (
      <Screen {...frame}>
        <EmptyState
          icon="lock"
          title={t('shipment.assign.closed')}
          message={t('shipment.assign.closedHint')}
          action={
            <Button
              variant="outline"
              label={t('shipment.assign.openShipment')}
              onPress={() => navigation.popTo('Shipment', { id })}
            />
          }
        />
      </Screen>
    );
  }

  // The form keeps the version and the driver that it opens with, so it waits for current ones.
  const catchingUp =
    [query, advice].some((each) => !each.isFetchedAfterMount) ||
    [colleagues, fleet].some((list) => list.hasNextPage && !list.isError);
  if (!shipment || !colleagues.data || !fleet.data || !advice.data || catchingUp) {
    const awaited = shipment && [colleagues, fleet, advice].find(({ data }) => !data);
    return (
      <Screen {...frame}>
        <Loaded<unknown> query={awaited ?? query}>{() => <Spinner />}</Loaded>
      </Screen>
    );
  }

  return (
    <AssignmentForm
      key={id}
      frame={frame}
      shipment={shipment}
      colleagues={colleagues.data}
      fleet={fleet.data}
      advice={advice.data}
      reload={async () => (await query.refetch()).data}
      onAssigned={navigation.goBack}
    />
  );
}
