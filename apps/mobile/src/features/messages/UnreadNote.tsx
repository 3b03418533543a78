import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Text } from '../../ui';
import { useUnreadMessages } from './use-thread';

/** A single-line `UnreadBadge`, for table rows and cards of a fixed height. */
export function UnreadNote({ shipmentId }: { shipmentId: string }): ReactNode {
  const { t } = useTranslation();
  const count = useUnreadMessages(shipmentId).length;
  if (count === 0) return null;

  return (
    <Row gap="xs">
      <Icon name="message-circle" size={14} color="accent" />
      <Text variant="caption" weight="medium" color="accent" numberOfLines={1}>
        {t('messages.unread', { count })}
      </Text>
    </Row>
  );
}
