import { consignmentNoteFileName, type Shipment } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner, useDownload } from '../../api';
import { Button, Stack } from '../../ui';

export function ConsignmentNoteButton({
  shipment,
}: {
  shipment: Pick<Shipment, 'id' | 'ref'>;
}): ReactElement {
  const { t } = useTranslation();
  const download = useDownload('getConsignmentNote');
  const request = { params: { id: shipment.id }, fileName: consignmentNoteFileName(shipment) };

  return (
    <Stack gap="sm">
      <FailureBanner error={download.error} />
      <Button
        variant="soft"
        icon="file-text"
        label={t('consignmentNote.download')}
        busy={download.isPending}
        onPress={() => download.mutate(request)}
      />
    </Stack>
  );
}
