import { getStateFromPath } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { LiveUpdates } from '../features/live/LiveUpdates';
import { LocationSharing } from '../features/location/LocationSharing';
import { NotificationAlerts } from '../features/notifications/NotificationAlerts';
import { isRedeemedLink } from '../features/sign-in/redeem-link';
import { OutboxSender } from '../features/trip/OutboxSender';
import { DeskFrame } from './DeskFrame';
import { memberLinks } from './links';
import { AppStack, NavigationRoot } from './NavigationRoot';
import { getSecondaryScreen } from './screen-loader';
import { SectionNavigator } from './SectionNavigator';

const linking: typeof memberLinks = {
  ...memberLinks,
  // The link that began the session is still the current URL when this navigator mounts.
  getStateFromPath: (path, config) =>
    isRedeemedLink(path) ? undefined : getStateFromPath(path, config),
};

export function MemberNavigator(): ReactElement {
  return (
    <NavigationRoot linking={linking}>
      <AppStack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, children }) => <DeskFrame state={state}>{children}</DeskFrame>}
      >
        <AppStack.Screen name="Sections" component={SectionNavigator} />
        <AppStack.Screen name="RoadBooking" component={getSecondaryScreen('RoadBookingScreen')} />
        <AppStack.Screen
          name="ContainerBooking"
          component={getSecondaryScreen('ContainerBookingScreen')}
        />
        <AppStack.Screen name="Booked" component={getSecondaryScreen('BookedScreen')} />
        <AppStack.Screen name="Shipment" component={getSecondaryScreen('ShipmentScreen')} />
        <AppStack.Screen name="Amend" component={getSecondaryScreen('AmendScreen')} />
        <AppStack.Screen name="AssignDriver" component={getSecondaryScreen('AssignDriverScreen')} />
        <AppStack.Screen name="ReportIssue" component={getSecondaryScreen('ReportIssueScreen')} />
        <AppStack.Screen name="Trip" component={getSecondaryScreen('TripScreen')} />
        <AppStack.Screen name="FuelStop" component={getSecondaryScreen('FuelStopScreen')} />
        <AppStack.Screen name="Messages" component={getSecondaryScreen('MessagesScreen')} />
        <AppStack.Screen name="Import" component={getSecondaryScreen('ImportScreen')} />
        <AppStack.Screen name="Privacy" component={getSecondaryScreen('PrivacyScreen')} />
        <AppStack.Screen name="About" component={getSecondaryScreen('AboutScreen')} />
        <AppStack.Screen
          name="DeleteAccount"
          component={getSecondaryScreen('DeleteAccountScreen')}
        />
        <AppStack.Screen
          name="SignInLink"
          component={getSecondaryScreen('AlreadySignedInScreen')}
        />
      </AppStack.Navigator>
      <LiveUpdates />
      <NotificationAlerts />
      <OutboxSender />
      <LocationSharing />
    </NavigationRoot>
  );
}
