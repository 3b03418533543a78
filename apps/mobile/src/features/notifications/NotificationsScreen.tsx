import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import {
  FailureBanner,
  Loaded,
  OfflineBanner,
  useApiList,
  useApiMutation,
  useMember,
} from '../../api';
import { useNow } from '../../device/use-now';
import { Button, EmptyState, Row, Screen, space, Spinner, Text } from '../../ui';
import { AlertOffer } from './AlertOffer';
import { NotificationCard } from './NotificationCard';
import { useOpenNotification } from './use-open-notification';
import { useUnreadCount } from './use-unread-count';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const open = useOpenNotification();
  const list = useApiList('listNotifications', {});
  const [pulled, setPulled] = useState(false);

  const pull = (): void => {
    setPulled(true);
    void list.refetch().finally(() => setPulled(false));
  };
  const loadMore = (): void => {
    if (list.hasNextPage && !list.isFetchingNextPage) void list.fetchNextPage();
  };

  return (
    <Screen title={t('common.section.notifications')} scroll={false} testID="notifications-screen">
      <OfflineBanner />
      {!!list.data?.length && <UnreadSummary />}
      <Loaded query={list}>
        {(notifications) => (
          <FlatList
            data={notifications}
            renderItem={({ item }) => (
              <NotificationCard
                notification={item}
                now={now}
                onPress={() =>
                  open({ link: item.link, notificationId: item.read ? undefined : item.id })
                }
              />
            )}
            onEndReached={loadMore}
            onRefresh={pull}
            refreshing={pulled}
            ListHeaderComponent={AlertOffer}
            ListEmptyComponent={NothingYet}
            ListFooterComponent={list.isFetchingNextPage ? <Spinner /> : null}
            contentContainerStyle={styles.cards}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function UnreadSummary(): ReactElement {
  const { t } = useTranslation();
  const unread = useUnreadCount();
  const markAll = useApiMutation('markAllNotificationsRead');
  return (
    <>
      <Row justify="between" wrap>
        <Text variant="small" color="secondary" aria-live="polite">
          {unread > 0 ? t('notifications.unreadShort', { unread }) : t('notifications.allRead')}
        </Text>
        <Button
          variant="soft"
          size="small"
          icon="check"
          label={t('notifications.markAllRead')}
          busy={markAll.isPending}
          disabled={unread === 0}
          onPress={() => markAll.mutate({})}
        />
      </Row>
      <FailureBanner error={markAll.error} />
    </>
  );
}

function NothingYet(): ReactElement {
  const { t } = useTranslation();
  const reader = useMember().role === 'driver' ? 'driver' : 'office';
  return (
    <EmptyState
      icon="bell"
      title={t('notifications.empty.title')}
      message={t(`notifications.empty.${reader}`)}
    />
  );
}

const styles = StyleSheet.create({
  cards: { flexGrow: 1, gap: space.sm, paddingBottom: space.xl },
});
