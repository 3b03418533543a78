import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Divider, Row, Stack, Text, TOUCH_TARGET, useIsDesk } from '../../ui';

interface ReportCardProps {
  name: 'weeks' | 'punctuality' | 'waiting' | 'issues' | 'fuel';
  action?: ReactNode;
  children: ReactNode;
}

/** A chart between its title and its definition. */
export function ReportCard({ name, action, children }: ReportCardProps): ReactElement {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const title = t(`reports.${name}.title`);
  return (
    <Card aria-label={title} grow={isDesk}>
      <Row justify="between" wrap style={isDesk && styles.head}>
        <Text variant="subtitle" heading={2}>
          {title}
        </Text>
        {action}
      </Row>
      <Stack gap="xs" grow={isDesk}>
        {children}
      </Stack>
      <Divider />
      <Text variant="caption" color="secondary">
        {t(`reports.${name}.definition`)}
      </Text>
    </Card>
  );
}

// Neighbours' titles line up whether or not they have a button.
const styles = StyleSheet.create({ head: { minHeight: TOUCH_TARGET, alignContent: 'center' } });
