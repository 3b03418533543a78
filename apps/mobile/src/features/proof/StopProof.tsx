import {
  canAmendProof,
  isCarriedOut,
  MAX_PHOTOS,
  may,
  type Shipment,
  type Stop,
} from '@wayload/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMember } from '../../api';
import { SyncBadge } from '../../outbox';
import { Badge, Button, Card, Row, Text } from '../../ui';
import { PhotoStrip } from '../photos/PhotoStrip';
import { LateProofSheet } from './LateProofSheet';
import { SignatureInk } from './SignatureInk';
import { useStopPhotos } from './use-stop-photos';

/** How the goods changed hands at a stop, and the carrier's way to add what is missing. */
export function StopProof({ shipment, stop }: { shipment: Shipment; stop: Stop }): ReactElement {
  const { t } = useTranslation();
  const member = useMember();
  const [isAdding, setAdding] = useState(false);
  const { photos, unsentState } = useStopPhotos(stop);
  const { outcome, proof } = stop;
  const photosOnly = !canAmendProof(stop) || shipment.driverId !== member.id;
  const takesMore = !photosOnly || photos.length < MAX_PHOTOS.stop;

  return (
    <>
      {outcome && outcome !== 'complete' && (
        <Badge tone="danger" icon="alert-triangle" label={t(`shipment.exception.${outcome}`)} />
      )}
      {proof && Object.values(proof).some(Boolean) && <Receipt kind={stop.kind} {...proof} />}
      <PhotoStrip photos={photos} />
      {unsentState && <SyncBadge state={unsentState} />}
      {takesMore && isCarriedOut(stop) && may('addProof', member, shipment) && (
        <Row>
          <Button
            size="small"
            variant="soft"
            icon="camera"
            label={t(photosOnly ? 'proof.addPhotos' : 'proof.addLate')}
            onPress={() => setAdding(true)}
          />
        </Row>
      )}
      {isAdding && (
        <LateProofSheet
          shipment={shipment}
          stop={stop}
          photosOnly={photosOnly}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}

function Receipt({
  kind,
  signature,
  signerName,
  remarks,
}: NonNullable<Stop['proof']> & Pick<Stop, 'kind'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Card variant="filled" padding="md" gap="xs" aria-label={t(`proof.title.${kind}`)}>
      <Text variant="overline" color="secondary">
        {t(`proof.title.${kind}`)}
      </Text>
      {remarks ? (
        <Text variant="small" selectable>
          {remarks}
        </Text>
      ) : null}
      {signature ? (
        <View accessible role="img" aria-label={t('proof.signature')} style={styles.signature}>
          <SignatureInk path={signature} />
        </View>
      ) : null}
      {signerName ? (
        <Text variant="small" weight="semibold" selectable>
          {signerName}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ signature: { maxWidth: 240 } });
