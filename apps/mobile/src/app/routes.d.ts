import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

type SectionRoutes = {
  Shipments: undefined;
  Board: undefined;
  Trips: undefined;
  Notifications: undefined;
  Places: undefined;
  Fleet: undefined;
  Reports: undefined;
  Workspace: undefined;
  Profile: undefined;
};

/** Routes carry ids, never records, so that every screen has an address. `id` is a shipment's. */
type AppRoutes = {
  SignIn: undefined;
  SignInLink: { token: string };
  Sections: NavigatorScreenParams<SectionRoutes> | undefined;
  RoadBooking: { copyOf?: string } | undefined;
  ContainerBooking: { copyOf?: string } | undefined;
  Booked: { id: string };
  Shipment: { id: string; tab?: 'overview' | 'history' | 'issues' | 'messages' };
  Amend: { id: string };
  AssignDriver: { id: string };
  ReportIssue: { id: string };
  Trip: { id: string };
  FuelStop: { id: string };
  Messages: { id: string };
  Import: undefined;
  Privacy: undefined;
  About: undefined;
  DeletionGuide: undefined;
  DeleteAccount: undefined;
};

// Global, so that features can navigate with types and still not import from the app.
declare global {
  type ScreenOf<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;

  namespace ReactNavigation {
    type SectionParamList = SectionRoutes;
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges with the library's
    interface RootParamList extends AppRoutes {}
  }
}
