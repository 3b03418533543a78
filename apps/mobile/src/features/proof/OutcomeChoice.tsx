import { HANDOVER_OUTCOMES, type Proof } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup, type IconName } from '../../ui';

type Outcome = Proof['outcome'];

const ICONS: Record<Outcome, IconName> = {
  complete: 'package',
  partial: 'pie-chart',
  refused: 'x-octagon',
};

interface OutcomeChoiceProps {
  value: Outcome | undefined;
  onChange: (outcome: Outcome) => void;
}

export function OutcomeChoice(choice: OutcomeChoiceProps): ReactElement {
  const { t } = useTranslation();
  const options = HANDOVER_OUTCOMES.map((value) => ({
    value,
    label: t(`proof.outcome.${value}`),
    icon: ICONS[value],
  }));
  return <ChoiceGroup {...choice} variant="tiles" label={t('proof.goods')} options={options} />;
}
