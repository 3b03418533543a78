import { use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Fact, Row, space, Text } from '../../../ui';
import type { Step } from '../steps';
import { WizardContext } from '../use-wizard';

export interface SummaryFact {
  label: string;
  value: string | undefined;
  /** Left out while blank. */
  optional?: boolean;
}

interface SummaryCardProps {
  step: Step;
  isReview: boolean;
  facts?: SummaryFact[];
  children?: ReactNode;
}

export function SummaryCard({
  step,
  isReview,
  facts = [],
  children,
}: SummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { goTo } = use(WizardContext);
  const title = t(`booking.step.${step}`);
  return (
    <Card variant={isReview ? 'plain' : 'filled'}>
      <Row wrap justify="between" style={isReview && styles.withButton}>
        <Text variant="subtitle" heading={2}>
          {title}
        </Text>
        {isReview && (
          <Button
            variant="link"
            icon="edit-2"
            label={t('common.edit')}
            aria-label={`${t('common.edit')}: ${title}`}
            onPress={() => goTo(step)}
          />
        )}
      </Row>
      {facts
        .filter(({ value, optional }) => value || !optional)
        .map(({ label, value }, row) => (
          <Fact key={row} label={label} value={value || '–'} />
        ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  withButton: { marginVertical: -space.sm, marginRight: -space.sm },
});
