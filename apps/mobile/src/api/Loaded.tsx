import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Spinner } from '../ui';
import { isWithheld, messageOf } from './failure';

interface LoadedProps<Data> {
  query: {
    data: Data | undefined;
    error: Error | null;
    isFetching: boolean;
    refetch: () => unknown;
  };
  children: (data: Data) => ReactNode;
}

/** A query's spinner, error or data. Cached data stays up offline, but not once access is gone. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined && !isWithheld(query.error)) return children(query.data);
  if (!query.error || query.isFetching) return <Spinner />;
  return <ErrorState message={messageOf(query.error, t)} onRetry={() => query.refetch()} />;
}
