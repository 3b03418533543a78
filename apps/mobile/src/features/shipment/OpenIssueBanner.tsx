import { useNavigation } from '@react-navigation/native';
import { getPersonName, type Shipment } from '@wayload/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../device/locale';
import { Banner } from '../../ui';
import { joinDetails } from '../../ui/join-details';
import { CATEGORY_ICONS } from '../issues/issue-look';

/** Links to the Issues tab while an issue is unresolved. A breakdown precedes newer issues. */
export function OpenIssueBanner({ shipment, now }: { shipment: Shipment; now: string }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const formats = useFormats();
  const openIssues = shipment.issues.filter(({ status }) => status !== 'resolved').reverse();
  const issue =
    openIssues.find(({ category }) => category === 'vehicle_breakdown') ?? openIssues[0];
  if (!issue) return null;

  return (
    <Banner
      tone="warning"
      icon={CATEGORY_ICONS[issue.category]}
      title={t(`board.issue.${issue.category}`)}
      message={joinDetails(
        getPersonName(shipment, issue.reporterId, t),
        formats.moment(issue.at, now),
      )}
      action={{
        label: t('shipment.viewIssue'),
        onPress: () => navigate('Shipment', { id: shipment.id, tab: 'issues' }),
      }}
    />
  );
}
