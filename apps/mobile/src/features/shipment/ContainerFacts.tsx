import type { ContainerTerms } from '@wayload/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../device/locale';
import { Fact } from '../../ui';
import { containerFacts } from './cargo-words';

export function ContainerFacts({ container }: { container: ContainerTerms }): ReactNode {
  const { t } = useTranslation();
  return containerFacts(container, t, useFormats()).map(([field, words]) =>
    words ? <Fact key={field} label={t(`shipment.term.${field}`)} value={words} /> : null,
  );
}
