// Every screen except sign-in and the two home screens. They form one chunk in the browser, because
// Metro loads any module that two chunks share before the first screen.
export { BoardScreen } from '../features/board/BoardScreen';
export { AmendScreen } from '../features/booking/AmendScreen';
export { BookedScreen } from '../features/booking/BookedScreen';
export { ContainerBookingScreen } from '../features/booking/ContainerBookingScreen';
export { RoadBookingScreen } from '../features/booking/RoadBookingScreen';
export { FleetScreen } from '../features/fleet/FleetScreen';
export { FuelStopScreen } from '../features/fuel/FuelStopScreen';
export { ImportScreen } from '../features/import/ImportScreen';
export { ReportIssueScreen } from '../features/issues/ReportIssueScreen';
export { MessagesScreen } from '../features/messages/MessagesScreen';
export { NotificationsScreen } from '../features/notifications/NotificationsScreen';
export { PlacesScreen } from '../features/places/PlacesScreen';
export { AboutScreen } from '../features/privacy/AboutScreen';
export { DeleteAccountScreen } from '../features/privacy/DeleteAccountScreen';
export { DeletionGuideScreen } from '../features/privacy/DeletionGuideScreen';
export { PrivacyScreen } from '../features/privacy/PrivacyScreen';
export { ProfileScreen } from '../features/profile/ProfileScreen';
export { ReportsScreen } from '../features/reports/ReportsScreen';
export { AssignDriverScreen } from '../features/shipment/AssignDriverScreen';
export { ShipmentScreen } from '../features/shipment/ShipmentScreen';
export { AlreadySignedInScreen } from '../features/sign-in/AlreadySignedInScreen';
export { WelcomeScreen } from '../features/sign-in/WelcomeScreen';
export { TripScreen } from '../features/trip/TripScreen';
export { WorkspaceScreen } from '../features/workspace/WorkspaceScreen';
