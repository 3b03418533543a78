import type { Period } from '@wayload/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui';
import { FormatSheet } from './FormatSheet';

export function FuelExportButton({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="download"
        label={t('exporting.fuelStops.title')}
        onPress={() => setOpen(true)}
      />
      <FormatSheet
        subject="fuelStops"
        request={{ input: period }}
        fileName={`${t('exporting.fuelStops.name')} ${period.from} - ${period.to}`}
        visible={open}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
