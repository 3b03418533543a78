import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import type { SheetProps } from './Dialog';
import { FormErrorBanner } from './FormErrorBanner';
import { Sheet } from './Sheet';

interface SaveSheetProps extends Omit<SheetProps, 'footer'> {
  submit: () => void;
  submitLabel?: string;
  busy: boolean;
  failure: string | undefined;
  children: ReactNode;
}

/** A short form in a sheet, with its one button and its failed save. */
export function SaveSheet({
  submit,
  submitLabel,
  busy,
  failure,
  children,
  ...sheet
}: SaveSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      footer={<Button label={submitLabel ?? t('common.save')} busy={busy} onPress={submit} />}
    >
      <FormErrorBanner message={failure} />
      {children}
    </Sheet>
  );
}
