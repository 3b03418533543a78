import type { en } from '../i18n/locales/en';
import type { Digest } from '../shipments/summary';
import type { ChangeNotice, Notice } from './notice';

/** What a notice means to one reader. Each has a title and a body in the translations. */
export type Story = keyof (typeof en)['notifications']['story'];

const SETBACKS: Story[] = [
  'rejected',
  'cancelled',
  'released',
  'releasedOnTheRoad',
  'tripWithdrawn',
  'deliveredInPart',
  'refused',
  'abandoned',
  'issue_open',
  'eta_slip',
];

export const isSetback = (story: Story): boolean => SETBACKS.includes(story);

export function storyOf(notice: Notice, digest: Digest, readerId: string): Story {
  if ('event' in notice) return driversStory(notice, readerId) ?? changeStory(notice, digest);
  return notice.type === 'issue' ? `issue_${notice.status}` : notice.type;
}

function driversStory(notice: ChangeNotice, readerId: string): Story | undefined {
  const hadTrip = notice.previousDriverId === readerId;
  if (notice.driverId !== readerId) return hadTrip ? 'tripWithdrawn' : undefined;
  if (notice.event !== 'assigned') return undefined;
  return hadTrip ? 'vehicleChanged' : 'newTrip';
}

function changeStory(notice: ChangeNotice, { exception }: Digest): Story {
  const { event, status, driverId, previousDriverId } = notice;
  switch (event) {
    case 'amended':
      return previousDriverId === driverId ? event : 'amendedAndReleased';
    case 'assigned':
      if (!previousDriverId) return event;
      return previousDriverId === driverId ? 'vehicleChanged' : 'driverChanged';
    case 'released':
      return status === 'in_transit' ? 'releasedOnTheRoad' : event;
    case 'delivered':
      if (exception === 'refused') return exception;
      return exception === 'partial' ? 'deliveredInPart' : event;
    default:
      return event;
  }
}
