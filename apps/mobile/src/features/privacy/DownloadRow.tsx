import { PERSONAL_DATA_FILE_NAME } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner, useDownload } from '../../api';
import { ListRow, Spinner, Stack } from '../../ui';

export function DownloadRow(): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useDownload('exportMe');
  return (
    <>
      <ListRow
        icon="download"
        title={t('privacy.download.title')}
        subtitle={t('privacy.download.hint')}
        trailing={isPending && <Spinner size="small" />}
        onPress={() => isPending || mutate({ fileName: PERSONAL_DATA_FILE_NAME })}
      />
      {error && (
        <Stack padding="sm">
          <FailureBanner error={error} />
        </Stack>
      )}
    </>
  );
}
