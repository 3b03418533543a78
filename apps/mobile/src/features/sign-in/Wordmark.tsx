import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BrandMark, Row, Text } from '../../ui';

export function Wordmark(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <BrandMark size={48} />
      <Text variant="lead" weight="bold" style={styles.name}>
        {t('common.appName')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ name: { letterSpacing: 2, textTransform: 'uppercase' } });
