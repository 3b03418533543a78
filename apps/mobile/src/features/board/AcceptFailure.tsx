import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf, problemIn } from '../../api';
import { Banner } from '../../ui';
import { joinDetails } from '../../ui/join-details';
import { formatEntryRoute } from './row-labels';
import type { FailedAccept } from './RowAction';

export function AcceptFailure({
  row,
  error,
  onReload,
}: FailedAccept & { onReload: () => void }): ReactElement {
  const { t } = useTranslation();
  const isConflict = problemIn(error)?.status === 409;
  return (
    <Banner
      tone="danger"
      title={joinDetails(row.ref, formatEntryRoute(row))}
      message={messageOf(error, t)}
      action={{ label: t(isConflict ? 'common.reload' : 'common.close'), onPress: onReload }}
    />
  );
}
