import { MAX_REPORT_ROWS } from '@wayload/core';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui';

const AT_FIRST = 5;

interface RankingProps<Entry> {
  entries: Entry[];
  children: (entry: Entry) => ReactNode;
}

/** The first few entries, and the rest on request. */
export function Ranking<Entry extends { key: string }>({
  entries,
  children,
}: RankingProps<Entry>): ReactElement {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  const { length } = entries;
  const more = t(length < MAX_REPORT_ROWS ? 'reports.showAll' : 'reports.showTop', { length });

  return (
    <>
      {entries.slice(0, unfolded ? length : AT_FIRST).map((entry) => (
        <Fragment key={entry.key}>{children(entry)}</Fragment>
      ))}
      {length > AT_FIRST && (
        <Button
          variant="soft"
          size="small"
          label={unfolded ? t('reports.showFewer') : more}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
    </>
  );
}
