import { useMutation } from '@tanstack/react-query';
import {
  MAX_IMPORT_BYTES,
  problemOf,
  Refusal,
  type ImportChoices,
  type ImportPreview,
  type Translate,
} from '@wayload/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiFailure, useApi } from '../../api';
import { useDevice } from '../../device/device';
import type { PickedDocument } from '../../device/document-picker';

interface PreviewRequest {
  file: PickedDocument;
  choices: ImportChoices;
}

export type ShownPreview = PreviewRequest & { preview: ImportPreview };

export interface Previewing {
  /** Stays while the next one is read, and if that fails. */
  shown: ShownPreview | undefined;
  isReading: boolean;
  error: Error | null;
  pickFile: () => void;
  /** Reads the same file again, with these answers added. */
  reread: (answers?: ImportChoices) => void;
}

const EXTENSIONS = ['.xlsx', '.xlsm', '.csv', '.tsv', '.txt'];

export function usePreview(): Previewing {
  const { t } = useTranslation();
  const api = useApi();
  const { documentPicker } = useDevice();
  const [lastRead, setLastRead] = useState<ShownPreview>();

  const reading = useMutation({
    async mutationFn({ file, choices }: PreviewRequest): Promise<ShownPreview> {
      if ((file.size ?? 0) > MAX_IMPORT_BYTES) throw tooLargeToSend(t);
      const preview = await api.call('previewImport', { input: choices }, { form: file.form });
      return { file, choices, preview };
    },
  });
  const read = (request: PreviewRequest): void =>
    reading.mutate(request, { onSuccess: (next) => setLastRead(next) });
  const picking = useMutation({
    mutationFn: () => documentPicker.pick(EXTENSIONS),
    onSuccess: (file) => file && read({ file, choices: {} }),
  });

  // An answer shows as given at once, before the file has been read with it.
  const isRereading = reading.isPending && reading.variables.file === lastRead?.file;
  const shown = lastRead && isRereading ? { ...lastRead, ...reading.variables } : lastRead;

  return {
    shown,
    isReading: reading.isPending,
    error: picking.error ?? reading.error,
    pickFile: () => picking.mutate(),
    reread: (answers) =>
      shown && read({ file: shown.file, choices: { ...shown.choices, ...answers } }),
  };
}

/** The server's own refusal, without the upload first. */
function tooLargeToSend(t: Translate): ApiFailure {
  const values = { megabytes: MAX_IMPORT_BYTES / 2 ** 20 };
  const refusal = new Refusal('too_large', { reason: { key: 'problems.fileTooLarge', values } });
  return new ApiFailure(problemOf(refusal, t));
}
