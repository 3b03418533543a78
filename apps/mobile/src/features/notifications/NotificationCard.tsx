import type { Notification, NotificationType } from '@wayload/core';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '../../device/locale';
import {
  Card,
  IconTile,
  radius,
  Row,
  Stack,
  Text,
  themedStyles,
  useIsCompact,
  type IconName,
  type Tone,
} from '../../ui';

const LOOKS: Record<NotificationType, { icon: IconName; tone: Tone }> = {
  status_change: { icon: 'package', tone: 'info' },
  amendment: { icon: 'edit-2', tone: 'warning' },
  assignment: { icon: 'truck', tone: 'violet' },
  issue: { icon: 'alert-triangle', tone: 'success' },
  eta_slip: { icon: 'clock', tone: 'warning' },
  message: { icon: 'message-circle', tone: 'indigo' },
};

interface NotificationCardProps {
  notification: Notification;
  now: string;
  onPress: () => void;
}

export function NotificationCard({
  notification,
  now,
  onPress,
}: NotificationCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { id, type, title, body, setback, read, at } = notification;
  const { icon, tone } = LOOKS[type];
  const [shipment, ...details] = body.split('\n');
  const age = useFormats().age(at, now);

  return (
    <Card
      variant={read ? 'plain' : 'unread'}
      padding="md"
      onPress={onPress}
      aria-label={compact([!read && t('notifications.unread'), title, body, age]).join(', ')}
      testID={`notifications-card-${id}`}
    >
      <Row gap="md" align="start">
        {!isCompact && <IconTile icon={icon} tone={setback ? 'danger' : tone} size={36} round />}
        <Stack gap="xxs" grow>
          <Row gap="xs" justify="between" wrap>
            <Text weight={read ? 'semibold' : 'bold'}>{title}</Text>
            <Row>
              <Text variant="caption" color="secondary">
                {age}
              </Text>
              {!read && <View style={styles.dot} />}
            </Row>
          </Row>
          <Text variant="small" weight="medium">
            {shipment}
          </Text>
          <Text variant="small" color="secondary" numberOfLines={5}>
            {details.join('\n')}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  dot: {
    width: 8,
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: palette.accent,
  },
}));
