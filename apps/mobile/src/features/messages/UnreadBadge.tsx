import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui';
import { useUnreadMessages } from './use-thread';

export function UnreadBadge({ shipmentId }: { shipmentId: string }): ReactNode {
  const { t } = useTranslation();
  const count = useUnreadMessages(shipmentId).length;
  return (
    count > 0 && (
      <Badge tone="danger" icon="message-circle" label={t('messages.unread', { count })} />
    )
  );
}
