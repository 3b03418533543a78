import { worksIn, type TextKey, type User } from '@wayload/core';
import { useUser } from '../../api';
import { useIsDesk, type IconName } from '../../ui';

export type SectionName = keyof ReactNavigation.SectionParamList;

export interface AppSection {
  name: SectionName;
  label: TextKey;
  icon: IconName;
  isFor: (user: User) => boolean;
}

const everyone = (): boolean => true;
const office = (user: User): boolean => worksIn('office', user);
const dispatch = (user: User): boolean => worksIn('dispatch', user);
const drivers = (user: User): boolean => user.drives;

const SECTIONS: AppSection[] = [
  { name: 'Shipments', label: 'common.section.shipments', icon: 'package', isFor: office },
  { name: 'Board', label: 'common.section.board', icon: 'map', isFor: office },
  { name: 'Trips', label: 'common.section.trips', icon: 'navigation', isFor: drivers },
  { name: 'Notifications', label: 'common.section.notifications', icon: 'bell', isFor: everyone },
  { name: 'Places', label: 'common.section.places', icon: 'book', isFor: office },
  { name: 'Fleet', label: 'common.section.fleet', icon: 'truck', isFor: dispatch },
  { name: 'Reports', label: 'common.section.reports', icon: 'bar-chart-2', isFor: office },
  { name: 'Workspace', label: 'common.section.workspace', icon: 'users', isFor: office },
  { name: 'Profile', label: 'common.section.profile', icon: 'user', isFor: everyone },
];

const MAX_TABS = 5;
const TAB_CLAIMS: SectionName[] = [
  'Shipments',
  'Trips',
  'Notifications',
  'Profile',
  'Board',
  'Workspace',
];

interface Sections {
  all: AppSection[];
  /** In the sidebar or the tab bar. */
  shown: AppSection[];
  /** Those that a phone's tab bar has no room for. Profile lists them. */
  more: AppSection[];
}

export function useSections(): Sections {
  const user = useUser();
  const isDesk = useIsDesk();
  const all = SECTIONS.filter((section) => section.isFor(user));
  const tabs = TAB_CLAIMS.filter((name) => all.some((section) => section.name === name)).slice(
    0,
    MAX_TABS,
  );
  const shown = all.filter(({ name }) => isDesk || tabs.includes(name));
  return { all, shown, more: all.filter((section) => !shown.includes(section)) };
}
