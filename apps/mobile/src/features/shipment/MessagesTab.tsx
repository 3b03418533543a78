import type { Shipment } from '@wayload/core';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useUnsent } from '../../outbox';
import { Row, space, Stack, useIsDesk, widths } from '../../ui';
import { Thread } from '../messages/Thread';
import { SyncBanner } from '../trip/SyncBanner';
import { Particulars } from './Particulars';

/** Unlike the other tabs it has the window's height, and each column scrolls by itself. */
export function MessagesTab({ shipment }: { shipment: Shipment }): ReactElement {
  const isDesk = useIsDesk();
  const hasRefusals = useUnsent('sendMessage', shipment.id).some(
    ({ state }) => state === 'refused',
  );
  return (
    <Row grow align="stretch" gap="xl">
      <Stack grow>
        {hasRefusals && <SyncBanner />}
        <Thread key={shipment.id} shipment={shipment} />
      </Stack>
      {isDesk && (
        <ScrollView style={styles.aside} contentContainerStyle={styles.cards}>
          <Particulars shipment={shipment} />
        </ScrollView>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  aside: { flexGrow: 0, width: widths.aside, maxWidth: '45%' },
  cards: { gap: space.md, paddingBottom: space.md },
});
