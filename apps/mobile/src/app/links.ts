import type { LinkingOptions } from '@react-navigation/native';
import type { AppRoutes } from './routes';

const prefixes = ['wayload://'];

/** Any address leads to sign-in and stays in the address bar, so a mailed link survives it. */
export const visitorLinks: LinkingOptions<AppRoutes> = {
  prefixes,
  config: { screens: { SignInLink: 'sign-in/:token', SignIn: { path: '', alias: ['*'] } } },
};

export const memberLinks: LinkingOptions<AppRoutes> = {
  prefixes,
  config: {
    initialRouteName: 'Sections',
    screens: {
      Sections: {
        screens: {
          Shipments: 'shipments',
          Trips: 'trips',
          Notifications: 'notifications',
          Places: 'places',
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
    },
  },
};
