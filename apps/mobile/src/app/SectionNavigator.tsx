import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { memo, type ComponentType, type ReactElement } from 'react';
import { HomeScreen } from '../features/home/HomeScreen';
import { useSections, type SectionName } from '../features/sections/use-sections';
import { TripsScreen } from '../features/trip/TripsScreen';
import { TabBar, useIsDesk } from '../ui';
import type { SectionRoutes } from './routes';
import { getSecondaryScreen } from './screen-loader';
import { SectionFrame } from './SectionFrame';
import { useNavigationItems } from './use-navigation-items';

const Tabs = createBottomTabNavigator<SectionRoutes>();

const SCREENS: Record<SectionName, ComponentType> = {
  Shipments: HomeScreen,
  Board: getSecondaryScreen('BoardScreen'),
  Trips: TripsScreen,
  Notifications: getSecondaryScreen('NotificationsScreen'),
  Places: getSecondaryScreen('PlacesScreen'),
  Fleet: getSecondaryScreen('FleetScreen'),
  Reports: getSecondaryScreen('ReportsScreen'),
  Workspace: getSecondaryScreen('WorkspaceScreen'),
  Profile: getSecondaryScreen('ProfileScreen'),
};

export function SectionNavigator(): ReactElement {
  const isDesk = useIsDesk();
  const { all } = useSections();

  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <SectionFrame>{children}</SectionFrame>}
      tabBar={({ state, navigation }) =>
        !isDesk && (
          <SectionTabs
            currentSection={state.routes[state.index]?.name}
            onSelect={navigation.navigate}
          />
        )
      }
    >
      {all.map(({ name }) => (
        <Tabs.Screen key={name} name={name} component={SCREENS[name]} />
      ))}
    </Tabs.Navigator>
  );
}

interface SectionTabsProps {
  currentSection: string | undefined;
  onSelect: (name: SectionName) => void;
}

const SectionTabs = memo(function SectionTabs({
  currentSection,
  onSelect,
}: SectionTabsProps): ReactElement {
  return <TabBar items={useNavigationItems(currentSection, onSelect)} />;
});
