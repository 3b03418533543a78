import { SHEET_FORMATS, type SheetFormat } from '@wayload/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner, useDownload, type RequestOf } from '../../api';
import { Button, ChoiceGroup, Sheet } from '../../ui';

const ENDPOINTS = {
  shipments: { xlsx: 'exportShipmentsXlsx', csv: 'exportShipmentsCsv' },
  fuelStops: { xlsx: 'exportFuelStopsXlsx', csv: 'exportFuelStopsCsv' },
} as const;

const ICONS = { xlsx: 'grid', csv: 'file-text' } as const;

type Subject = keyof typeof ENDPOINTS;

interface FormatSheetProps<Of extends Subject> {
  subject: Of;
  request: RequestOf<(typeof ENDPOINTS)[Of][SheetFormat]>;
  /** Without its extension. */
  fileName: string;
  visible: boolean;
  onClose: () => void;
}

/** Asks for the format of an export, and downloads it. */
export function FormatSheet<Of extends Subject>({
  subject,
  request,
  fileName,
  visible,
  onClose,
}: FormatSheetProps<Of>): ReactElement {
  const { t } = useTranslation();
  const [format, setFormat] = useState<SheetFormat>('xlsx');
  const download = useDownload(ENDPOINTS[subject][format]);
  const texts: `exporting.${Subject}` = `exporting.${subject}`;

  function close(): void {
    if (download.isError) download.reset();
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={t(`${texts}.title`)}
      subtitle={t(`${texts}.hint`)}
      onClose={close}
      footer={
        <Button
          icon="download"
          label={t('exporting.download')}
          busy={download.isPending}
          onPress={() =>
            download.mutate(
              { ...request, fileName: `${fileName}.${format}` },
              { onSuccess: onClose },
            )
          }
        />
      }
    >
      <ChoiceGroup
        label={t('exporting.format')}
        options={SHEET_FORMATS.map((value) => ({
          value,
          icon: ICONS[value],
          label: t(`exporting.${value}.name`),
          description: t(`exporting.${value}.hint`),
        }))}
        value={format}
        onChange={setFormat}
      />
      <FailureBanner error={download.error} />
    </Sheet>
  );
}
