import type { LinkingOptions } from '@react-navigation/native';
import type { AppRoutes } from './routes';

const prefixes = ['wayload://'];

/** Any address leads to sign-in and stays in the address bar, so a mailed link survives it. */
export const visitorLinks: LinkingOptions<AppRoutes> = {
  prefixes,
  config: {
    screens: {
      SignInLink: 'sign-in/:token',
      Privacy: 'privacy',
      DeletionGuide: 'delete-account',
      SignIn: { path: '', alias: ['*'] },
    },
  },
};

export const memberLinks: LinkingOptions<AppRoutes> = {
  prefixes,
  config: {
    initialRouteName: 'Sections',
    screens: {
      Sections: {
        screens: {
          Shipments: 'shipments',
          Board: 'board',
          Trips: 'trips',
          Notifications: 'notifications',
          Places: 'places',
          Fleet: 'fleet',
          Reports: 'reports',
          Workspace: 'workspace',
          Profile: 'profile',
        },
      },
      RoadBooking: 'book/road',
      ContainerBooking: 'book/container',
      Booked: 'shipments/:id/booked',
      Shipment: 'shipments/:id',
      Amend: 'shipments/:id/amend',
      AssignDriver: 'shipments/:id/assign',
      ReportIssue: 'shipments/:id/report',
      Trip: 'trips/:id',
      FuelStop: 'trips/:id/fuel',
      Messages: 'trips/:id/messages',
      Import: 'book/spreadsheet',
      Privacy: 'privacy',
      About: 'about',
      DeleteAccount: 'delete-account',
      SignInLink: 'sign-in/:token',
    },
  },
};
