import { useNavigation } from '@react-navigation/native';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '../../api';
import { Button, Card, EmptyState, IconTile, Row, Screen, Stack, Text } from '../../ui';
import { TemplateSection } from './TemplateSection';
import type { Previewing } from './use-preview';

const TIPS = [
  { tip: 'rows', icon: 'list' },
  { tip: 'stops', icon: 'map-pin' },
  { tip: 'again', icon: 'shield' },
] as const;

export function StartPage({ isReading, error, pickFile }: Omit<Previewing, 'shown'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const limits = { rows: MAX_IMPORT_ROWS, megabytes: MAX_IMPORT_BYTES / 2 ** 20 };

  return (
    <Screen
      title={t('importing.title')}
      onBack={navigation.goBack}
      pinned={<FailureBanner error={error} />}
    >
      <Card variant="filled" padding="none">
        <EmptyState
          icon="upload"
          tone="danger"
          title={t('importing.start.title')}
          message={t('importing.start.hint', limits)}
          action={
            <Button label={t('importing.start.choose')} busy={isReading} onPress={pickFile} />
          }
        />
      </Card>
      <Card gap="lg">
        {TIPS.map(({ tip, icon }) => (
          <Row key={tip} gap="md" align="start">
            <IconTile icon={icon} />
            <Stack gap="xxs" grow>
              <Text weight="semibold">{t(`importing.tip.${tip}.title`)}</Text>
              <Text variant="caption" color="secondary">
                {t(`importing.tip.${tip}.hint`)}
              </Text>
            </Stack>
          </Row>
        ))}
      </Card>
      <TemplateSection />
    </Screen>
  );
}
