import { compact, pick } from 'es-toolkit';
import { formatMemberName, type Member } from '../accounts/user';
import { translatorFor, type Language, type Translate } from '../i18n/translations';
import { textOfMessage, type Message } from '../messages/message';
import { actsAs, hasRight, type ShipmentSides } from '../shipments/permissions';
import { formatRoute, type ShipmentSummary } from '../shipments/summary';
import { formatsFor } from '../values/formats';
import type { Notice } from './notice';
import type { Notification } from './notification';
import { isSetback, storyOf } from './story';

/** A stored notification, with what is looked up to word it. */
export interface NotificationFacts
  extends
    Pick<Notification, 'id' | 'shipmentId' | 'read' | 'at'>,
    Pick<ShipmentSummary, 'ref' | 'ownerName' | 'carrierName'>,
    ShipmentSides {
  notice: Notice;
  /** As the reader knew it at the time, so that an old notification tells of no later change. */
  digest: ShipmentSummary['digest'];
  /** Of the driver whom the notice names. */
  driverName: string | null;
  /** Why the shipment was rejected, cancelled or abandoned. */
  reason: string | null;
  message: Pick<Message, 'senderName' | 'text' | 'phrase'> | null;
}

export type Reader = Member & { language: Language };

const TAB_OF_TYPE: Partial<Record<Notice['type'], string>> = {
  amendment: 'history',
  issue: 'issues',
  message: 'messages',
};

export function buildNotification(reader: Reader, facts: NotificationFacts): Notification {
  const t = translatorFor(reader.language);
  const { notice, digest, ref, reason } = facts;
  const story = storyOf(notice, digest, reader.id);
  const replace = getPlaceholderValues(facts, reader.language);

  return {
    ...pick(facts, ['id', 'shipmentId', 'read', 'at']),
    userId: reader.id,
    type: notice.type,
    title: t(`notifications.story.${story}.title`, { replace }),
    body: compact([
      `${ref} · ${formatRoute(digest)}`,
      formatMessageQuote(reader, facts, t) ?? t(`notifications.story.${story}.body`, { replace }),
      reason && t('notifications.reason', { reason }),
    ]).join('\n'),
    setback: isSetback(story),
    link: linkFor(reader, facts),
  };
}

/** Returns null if `reader` can no longer see the shipment, such as a replaced driver. */
function formatMessageQuote(
  reader: Member,
  { message, ...sides }: NotificationFacts,
  t: Translate,
): string | null {
  if (!message || !hasRight('see', reader, sides)) return null;
  return `${formatMemberName(message.senderName, t)}: ${textOfMessage(message, t)}`;
}

function getPlaceholderValues(
  facts: NotificationFacts,
  language: Language,
): Record<string, unknown> {
  const t = translatorFor(language);
  const { notice, digest } = facts;
  // The reader's zone isn't known here, so times are the stop's, and say so.
  const labelAsLocal = (time: string): string => t('format.time.local', { time });

  switch (notice.type) {
    case 'message':
      return {};
    case 'issue':
      return { category: t(`issues.category.${notice.category}`) };
    case 'eta_slip': {
      const { moment, duration } = formatsFor(language, digest.destination.timeZone);
      return { eta: labelAsLocal(moment(notice.eta)), slip: duration(notice.slipMinutes) };
    }
    default:
      // Getters, because most texts use neither value and each costs a further translation.
      return {
        owner: facts.ownerName,
        carrier: facts.carrierName,
        get driver() {
          return formatMemberName(facts.driverName, t);
        },
        plate: notice.vehiclePlate,
        get pickup() {
          return labelAsLocal(formatsFor(language, digest.origin.timeZone).window(digest.origin));
        },
        terms: notice.amendedTerms?.map((term) => t(`notifications.term.${term}`)).join(', '),
      };
  }
}

function linkFor(reader: Member, { shipmentId, notice, ...sides }: NotificationFacts): string {
  if (!hasRight('see', reader, sides)) return '/trips';
  if (actsAs(['driver'], reader, sides)) {
    return `/trips/${shipmentId}${notice.type === 'message' ? '/messages' : ''}`;
  }
  const tab = TAB_OF_TYPE[notice.type];
  return `/shipments/${shipmentId}${tab ? `?tab=${tab}` : ''}`;
}
