import { SHEET_FORMATS } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner, useDownload } from '../../api';
import { Button, ButtonRow, Section } from '../../ui';

export function TemplateSection(): ReactElement {
  const { t } = useTranslation();
  const downloads = {
    xlsx: useDownload('getImportTemplateXlsx'),
    csv: useDownload('getImportTemplateCsv'),
  };

  return (
    <Section title={t('importing.template.title')} description={t('importing.template.hint')}>
      <ButtonRow fill>
        {SHEET_FORMATS.map((format) => (
          <Button
            key={format}
            variant="outline"
            icon="download"
            label={t(`importing.template.${format}`)}
            busy={downloads[format].isPending}
            onPress={() =>
              downloads[format].mutate({ fileName: `${t('importing.template.name')}.${format}` })
            }
          />
        ))}
      </ButtonRow>
      <FailureBanner error={downloads.xlsx.error ?? downloads.csv.error} />
    </Section>
  );
}
