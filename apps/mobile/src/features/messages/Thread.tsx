import { formatMemberName, textOfMessage, type Shipment } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { isWithheld, Loaded, useMember } from '../../api';
import { useNow } from '../../device/use-now';
import { useUnsent } from '../../outbox';
import { EmptyState, space, Spinner, Stack } from '../../ui';
import { joinDetails } from '../../ui/join-details';
import { Bubble, type Line } from './Bubble';
import { Composer } from './Composer';
import { useReading, useThread } from './use-thread';

/** A shipment's messages, above the box to write in. It fills its parent and scrolls by itself. */
export function Thread({ shipment }: { shipment: Shipment }): ReactElement {
  const { t } = useTranslation();
  const member = useMember();
  const now = useNow();
  const thread = useThread(shipment.id);
  const lines = useLines(shipment.id);
  useReading(shipment.id);

  return (
    <Stack grow style={styles.thread}>
      {lines.length === 0 || isWithheld(thread.error) ? (
        <ScrollView contentContainerStyle={styles.filling}>
          <Loaded query={thread}>
            {() => (
              <EmptyState
                icon="message-circle"
                title={t('messages.empty.title')}
                message={t('messages.empty.message')}
              />
            )}
          </Loaded>
        </ScrollView>
      ) : (
        <FlatList
          inverted
          role="log"
          aria-label={t('messages.title')}
          tabIndex={0}
          data={lines}
          renderItem={({ item, index }) => (
            <Bubble line={item} earlier={lines[index + 1]} later={lines[index - 1]} now={now} />
          )}
          onEndReached={() =>
            thread.hasNextPage && void thread.fetchNextPage({ cancelRefetch: false })
          }
          ListFooterComponent={thread.isFetchingNextPage ? <Spinner size="small" /> : null}
        />
      )}
      <Composer shipmentId={shipment.id} withPhrases={shipment.driverId === member.id} />
    </Stack>
  );
}

/** What waits in the queue, then what the server has. For a moment both may hold one message. */
function useLines(shipmentId: string): Line[] {
  const { t } = useTranslation();
  const { id: userId } = useMember();
  const { data: messages = [] } = useThread(shipmentId);

  const unsent = useUnsent('sendMessage', shipmentId)
    .filter(({ request }) => !messages.some(({ id }) => id === request.input?.id))
    .map(({ id, at, state, request: { input } }) => ({
      id: input?.id ?? id,
      text: textOfMessage({ text: input?.text ?? '', phrase: input?.phrase ?? null }, t),
      sender: null,
      at,
      state,
    }));

  const sent = messages.map((message) => ({
    id: message.id,
    text: textOfMessage(message, t),
    sender:
      message.senderId === userId
        ? null
        : joinDetails(
            formatMemberName(message.senderName, t),
            message.byDriver ? t('common.role.driver') : message.companyName,
          ),
    at: message.at,
  }));
  return [...unsent.reverse(), ...sent];
}

const styles = StyleSheet.create({ thread: { paddingBottom: space.md }, filling: { flexGrow: 1 } });
