import type { ReactElement } from 'react';
import { AmendScreen } from '../features/booking/AmendScreen';
import { BookedScreen } from '../features/booking/BookedScreen';
import { ContainerBookingScreen } from '../features/booking/ContainerBookingScreen';
import { RoadBookingScreen } from '../features/booking/RoadBookingScreen';
import { FuelStopScreen } from '../features/fuel/FuelStopScreen';
import { ImportScreen } from '../features/import/ImportScreen';
import { ReportIssueScreen } from '../features/issues/ReportIssueScreen';
import { LiveUpdates } from '../features/live/LiveUpdates';
import { LocationSharing } from '../features/location/LocationSharing';
import { MessagesScreen } from '../features/messages/MessagesScreen';
import { NotificationAlerts } from '../features/notifications/NotificationAlerts';
import { AboutScreen } from '../features/privacy/AboutScreen';
import { DeleteAccountScreen } from '../features/privacy/DeleteAccountScreen';
import { PrivacyScreen } from '../features/privacy/PrivacyScreen';
import { AssignDriverScreen } from '../features/shipment/AssignDriverScreen';
import { ShipmentScreen } from '../features/shipment/ShipmentScreen';
import { OutboxSender } from '../features/trip/OutboxSender';
import { TripScreen } from '../features/trip/TripScreen';
import { DeskFrame } from './DeskFrame';
import { memberLinks } from './links';
import { AppStack, NavigationRoot } from './NavigationRoot';
import { SectionNavigator } from './SectionNavigator';

export function MemberNavigator(): ReactElement {
  return (
    <NavigationRoot linking={memberLinks}>
      <AppStack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, children }) => <DeskFrame state={state}>{children}</DeskFrame>}
      >
        <AppStack.Screen name="Sections" component={SectionNavigator} />
        <AppStack.Screen name="RoadBooking" component={RoadBookingScreen} />
        <AppStack.Screen name="ContainerBooking" component={ContainerBookingScreen} />
        <AppStack.Screen name="Booked" component={BookedScreen} />
        <AppStack.Screen name="Shipment" component={ShipmentScreen} />
        <AppStack.Screen name="Amend" component={AmendScreen} />
        <AppStack.Screen name="AssignDriver" component={AssignDriverScreen} />
        <AppStack.Screen name="ReportIssue" component={ReportIssueScreen} />
        <AppStack.Screen name="Trip" component={TripScreen} />
        <AppStack.Screen name="FuelStop" component={FuelStopScreen} />
        <AppStack.Screen name="Messages" component={MessagesScreen} />
        <AppStack.Screen name="Import" component={ImportScreen} />
        <AppStack.Screen name="Privacy" component={PrivacyScreen} />
        <AppStack.Screen name="About" component={AboutScreen} />
        <AppStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </AppStack.Navigator>
      <LiveUpdates />
      <NotificationAlerts />
      <OutboxSender />
      <LocationSharing />
    </NavigationRoot>
  );
}
