import type { Amendment, Shipment } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormats } from '../../device/locale';
import { useNow } from '../../device/use-now';
import { Icon, Row, Stack, Text } from '../../ui';
import { changesInWords } from './amendment-words';

interface AmendmentChangesProps {
  /** One of the shipment's own. */
  amendment: Amendment;
  shipment: Shipment;
}

/** What an amendment changed, old beside new. */
export function AmendmentChanges({ amendment, shipment }: AmendmentChangesProps): ReactElement {
  const { t } = useTranslation();
  const changes = changesInWords(amendment, shipment, { t, formats: useFormats(), now: useNow() });
  const blank = t('shipment.change.blank');

  return (
    <Stack gap="sm" role="list">
      {changes.map(({ key, label, from, to }) => (
        <Stack
          key={key}
          gap="xxs"
          role="listitem"
          accessible
          aria-label={t('shipment.change.spoken', { label, from: from ?? blank, to: to ?? blank })}
        >
          <Text variant="label" color="secondary">
            {label}
          </Text>
          <Row wrap gap="xs">
            <Text variant="small" color="secondary" style={from !== null && styles.struck}>
              {from ?? blank}
            </Text>
            <Row gap="xs">
              <Icon name="arrow-right" size={14} color="secondary" />
              <Text variant="small" weight="semibold" selectable>
                {to ?? blank}
              </Text>
            </Row>
          </Row>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
});
