import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { BoardScreen } from '../features/board/BoardScreen';
import { FleetScreen } from '../features/fleet/FleetScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { NotificationsScreen } from '../features/notifications/NotificationsScreen';
import { PlacesScreen } from '../features/places/PlacesScreen';
import { ProfileScreen } from '../features/profile/ProfileScreen';
import { ReportsScreen } from '../features/reports/ReportsScreen';
import { useSections, type SectionName } from '../features/sections/use-sections';
import { TripsScreen } from '../features/trip/TripsScreen';
import { WorkspaceScreen } from '../features/workspace/WorkspaceScreen';
import { AboveTabBar, TabBar, useIsDesk } from '../ui';
import type { SectionRoutes } from './routes';
import { useNavigationItems } from './use-navigation-items';

const Tabs = createBottomTabNavigator<SectionRoutes>();

const SCREENS: Record<SectionName, ComponentType> = {
  Shipments: HomeScreen,
  Board: BoardScreen,
  Trips: TripsScreen,
  Notifications: NotificationsScreen,
  Places: PlacesScreen,
  Fleet: FleetScreen,
  Reports: ReportsScreen,
  Workspace: WorkspaceScreen,
  Profile: ProfileScreen,
};

export function SectionNavigator(): ReactElement {
  const isDesk = useIsDesk();
  const { all } = useSections();

  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <AboveTabBar>{children}</AboveTabBar>}
      tabBar={({ state }) => !isDesk && <SectionTabs current={state.routes[state.index]?.name} />}
    >
      {all.map(({ name }) => (
        <Tabs.Screen key={name} name={name} component={SCREENS[name]} />
      ))}
    </Tabs.Navigator>
  );
}

function SectionTabs({ current }: { current: string | undefined }): ReactElement {
  return <TabBar items={useNavigationItems(current)} />;
}
