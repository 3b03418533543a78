import { formatRoute, shownStatusOf, summaryOf, type Shipment } from '@wayload/core';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isWithheld, Loaded, OfflineBanner, useApiQuery, useMember } from '../../api';
import {
  Columns,
  Deferred,
  PillTabs,
  Row,
  Screen,
  Spinner,
  StatusBadge,
  useEffectiveWidth,
  useIsDesk,
} from '../../ui';
import { IssueList } from '../issues/IssueList';
import { useUnreadMessages } from '../messages/use-thread';
import { CrewCard } from './CrewCard';
import { MessagesTab } from './MessagesTab';
import { Overview } from './Overview';
import { Particulars } from './Particulars';
import { ShipmentActions } from './ShipmentActions';
import { Timeline } from './Timeline';

const TABS = [
  { key: 'overview', Content: Overview },
  { key: 'history', Content: Timeline },
  { key: 'issues', Content: IssueList },
  { key: 'messages', Content: MessagesTab },
] as const;

const REF_AND_BADGE_WIDTH = 360;

type TabKey = (typeof TABS)[number]['key'];

export function ShipmentScreen(screen: ScreenOf<'Shipment'>): ReactElement {
  return useMember().role === 'driver' ? <ToTrip {...screen} /> : <OfficeView {...screen} />;
}

function ToTrip({
  navigation,
  route: {
    params: { id },
  },
}: ScreenOf<'Shipment'>): ReactElement {
  useEffect(() => navigation.replace('Trip', { id }), [navigation, id]);
  return <Spinner />;
}

function OfficeView({ navigation, route: { params } }: ScreenOf<'Shipment'>): ReactElement {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const isNarrow = useEffectiveWidth() < REF_AND_BADGE_WIDTH;
  const query = useApiQuery('getShipment', { params: { id: params.id } });
  const shipment = isWithheld(query.error) ? undefined : query.data;
  const summary = shipment && summaryOf(shipment);
  const badge = summary && <StatusBadge status={shownStatusOf(summary)} testID="shipment-status" />;
  const { key: tab, Content } = TABS.find(({ key }) => key === params.tab) ?? TABS[0];
  const isChatting = tab === 'messages';

  return (
    <Screen
      title={shipment?.ref ?? t('home.column.shipment')}
      subtitle={summary && formatRoute(summary.digest)}
      onBack={navigation.goBack}
      actions={!isNarrow && badge}
      width="wide"
      scroll={!isChatting}
      scrollKey={tab}
      pinned={
        <>
          <OfflineBanner />
          {shipment && (
            <ShipmentTabs
              shipment={shipment}
              tab={tab}
              onTab={(next) => navigation.setParams({ tab: next })}
            />
          )}
        </>
      }
      dock={
        shipment &&
        (isDesk || !isChatting) && (
          <ShipmentActions key={shipment.id} shipment={shipment} onReload={query.refetch} />
        )
      }
      testID="shipment-screen"
    >
      <Loaded query={query}>
        {(loaded) =>
          isChatting ? (
            <Content shipment={loaded} />
          ) : (
            <Columns
              aside={
                (isDesk || tab === 'overview') && (
                  <Deferred eager={isDesk}>
                    <Particulars shipment={loaded} />
                  </Deferred>
                )
              }
            >
              {isNarrow && badge}
              <Content shipment={loaded} />
              {!isDesk && tab === 'issues' && loaded.issues.length > 0 && (
                <CrewCard shipment={loaded} />
              )}
            </Columns>
          )
        }
      </Loaded>
    </Screen>
  );
}

interface ShipmentTabsProps {
  shipment: Shipment;
  tab: TabKey;
  onTab: (tab: TabKey) => void;
}

function ShipmentTabs({ shipment, tab, onTab }: ShipmentTabsProps): ReactElement {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const counts: Partial<Record<TabKey, number>> = {
    issues: shipment.issues.filter(({ status }) => status !== 'resolved').length,
    messages: useUnreadMessages(shipment.id).length,
  };
  const tabs = TABS.map(({ key }) => ({
    key,
    label: t(`shipment.tab.${key}`),
    count: counts[key] || undefined,
  }));

  const tabBar = <PillTabs label={shipment.ref} tabs={tabs} value={tab} onChange={onTab} />;
  // Inside a row, the tab bar keeps its natural width.
  return isDesk ? <Row>{tabBar}</Row> : tabBar;
}
