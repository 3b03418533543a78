import type { PreviewLoad } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type Tone } from '../../ui';
import { stateOf, type LoadState } from './load-state';

const TONES: Record<LoadState, Tone> = {
  faulty: 'danger',
  waiting: 'neutral',
  doubtful: 'warning',
  ready: 'info',
  booked: 'success',
};

export function LoadBadge({ load }: { load: PreviewLoad }): ReactElement {
  const { t } = useTranslation();
  const state = stateOf(load);
  return <Badge tone={TONES[state]} label={t(`importing.state.${state}`)} />;
}
