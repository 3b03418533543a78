import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message: string;
  title?: string;
  onRetry?: () => void;
}

export function ErrorState({ message, title, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={title ?? t('ui.loadFailed')}
      message={message}
      action={
        onRetry && (
          <Button variant="outline" icon="refresh-cw" label={t('common.retry')} onPress={onRetry} />
        )
      }
    />
  );
}
