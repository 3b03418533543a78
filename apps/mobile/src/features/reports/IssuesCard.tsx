import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../device/locale';
import { EmptyState } from '../../ui';
import { ChartBar } from '../../ui/ChartBar';
import type { ReportPartProps } from './opened-figure';
import { ReportCard } from './ReportCard';

export function IssuesCard({ report: { categories }, onOpen }: ReportPartProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const most = Math.max(...categories.map((category) => category.issues));

  return (
    <ReportCard name="issues">
      {categories.length === 0 && (
        <EmptyState icon="check" tone="success" title={t('reports.issues.none')} />
      )}
      {categories.map(({ key, issues, unresolved }) => {
        const title = t(`issues.category.${key}`);
        const summary = t('reports.issues.count', { count: issues });
        return (
          <ChartBar
            key={key}
            label={title}
            figure={formats.number(issues)}
            share={issues / most}
            note={
              unresolved > 0
                ? t('reports.issues.unresolved', { unresolved })
                : t('reports.issues.allResolved')
            }
            onPress={() => onOpen({ figure: 'issues', key, title, summary })}
          />
        );
      })}
    </ReportCard>
  );
}
