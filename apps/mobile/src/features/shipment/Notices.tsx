import { actsAs, getPersonName, type Shipment } from '@wayload/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../api';
import { Banner, Card, IconTile, Row, Stack, Text } from '../../ui';
import { joinDetails } from '../../ui/join-details';
import { AmendmentChanges } from './AmendmentChanges';
import { unansweredAmendments } from './history';
import { titleOf } from './timeline-words';

/** What to read first: why the shipment ended, or what changed since the carrier last answered. */
export function Notices({ shipment }: { shipment: Shipment }): ReactNode {
  const { t } = useTranslation();
  const member = useMember();

  const ending = shipment.timeline.find(({ reason }) => reason);
  if (ending?.reason) {
    return (
      <Banner
        tone={ending.type === 'cancelled' ? 'neutral' : 'danger'}
        icon="slash"
        title={joinDetails(titleOf(ending, shipment, t), getPersonName(shipment, ending.userId, t))}
        message={ending.reason}
      />
    );
  }

  const amendments = unansweredAmendments(shipment);
  if (amendments.length === 0 || !actsAs(['carrierOffice'], member, shipment)) return null;
  return (
    <Card selected aria-label={t('shipment.amended.title')}>
      <Row gap="md">
        <IconTile icon="edit-3" tone="warning" />
        <Stack gap="none" grow>
          <Text variant="subtitle" heading={2}>
            {t('shipment.amended.title')}
          </Text>
          <Text variant="caption" color="secondary">
            {t('shipment.amended.hint', { company: shipment.ownerName })}
          </Text>
        </Stack>
      </Row>
      {amendments.map((amendment) => (
        <AmendmentChanges key={amendment.id} amendment={amendment} shipment={shipment} />
      ))}
    </Card>
  );
}
