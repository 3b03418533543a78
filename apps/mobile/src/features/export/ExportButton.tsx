import { localDayOf, type ShipmentFilterInput } from '@wayload/core';
import { use, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReaderTimeZone } from '../../device/locale';
import { useNow } from '../../device/use-now';
import { IconButton } from '../../ui';
import { FormatSheet } from './FormatSheet';

export function ExportButton({ filter }: { filter: ShipmentFilterInput }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const today = localDayOf(useNow(), use(ReaderTimeZone));
  return (
    <>
      <IconButton
        icon="download"
        label={t('exporting.shipments.title')}
        onPress={() => setOpen(true)}
      />
      <FormatSheet
        subject="shipments"
        request={{ input: filter }}
        fileName={`${t('common.section.shipments')} ${today}`}
        visible={open}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
