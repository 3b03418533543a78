import {
  headingOf,
  IMPORT_FIELDS,
  missingAmong,
  type ImportColumn,
  type ImportField,
} from '@wayload/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf, useApiMutation } from '../../api';
import { Banner, SelectField, type Choice } from '../../ui';
import { joinDetails } from '../../ui/join-details';
import { SaveSheet } from '../../ui/SaveSheet';

interface ColumnsSheetProps {
  visible: boolean;
  columns: ImportColumn[];
  onSaved: () => void;
  onClose: () => void;
}

export function ColumnsSheet({
  visible,
  columns,
  onSaved,
  onClose,
}: ColumnsSheetProps): ReactElement {
  const { t } = useTranslation();
  const saving = useApiMutation('mapImportColumns');
  const [edited = columns, setEdited] = useState<ImportColumn[]>();
  const missing = missingAmong(edited.map(({ field }) => field)).map((field) =>
    headingOf(field, t),
  );
  const options: Choice<ImportField | 'none'>[] = [
    { value: 'none', label: t('importing.columns.leaveOut') },
    ...IMPORT_FIELDS.map((value) => ({ value, label: headingOf(value, t) })),
  ];

  /** A field has one column, so it leaves the one that had it. */
  function assign(key: string, field: ImportField | null): void {
    setEdited(
      edited.map((column) => {
        if (column.key === key) return { ...column, field };
        return field && column.field === field ? { ...column, field: null } : column;
      }),
    );
  }

  function close(): void {
    setEdited(undefined);
    saving.reset();
    onClose();
  }

  function save(): void {
    const changed = edited.filter((column) => !columns.includes(column));
    if (changed.length === 0) return close();
    saving.mutate(
      { input: { columns: changed } },
      {
        onSuccess() {
          close();
          onSaved();
        },
      },
    );
  }

  return (
    <SaveSheet
      visible={visible}
      title={t('importing.columns.title')}
      subtitle={t('importing.columns.hint')}
      onClose={close}
      submit={save}
      busy={saving.isPending}
      failure={saving.error ? messageOf(saving.error, t) : undefined}
    >
      {missing.length > 0 && (
        <Banner
          tone="warning"
          message={t('importing.columns.missingHint', { headings: missing.join(', ') })}
        />
      )}
      {edited
        .filter(({ heading, sample }) => heading || sample)
        .map(({ key, letter, heading, sample, field }) => (
          <SelectField
            key={key}
            label={joinDetails(t('importing.columns.letter', { letter }), heading)}
            hint={sample && t('importing.columns.sample', { sample })}
            options={options}
            value={field ?? 'none'}
            onChange={(chosen) => assign(key, chosen === 'none' ? null : chosen)}
          />
        ))}
    </SaveSheet>
  );
}
