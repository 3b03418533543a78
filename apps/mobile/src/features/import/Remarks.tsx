import type { CellRemark, PreviewLoad } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../ui';

/** A load's errors and warnings, each under the cell that it is about. */
export function Remarks({ load: { flaws, warnings } }: { load: PreviewLoad }): ReactElement {
  const { t } = useTranslation();
  const lines = (remarks: CellRemark[], color: 'danger' | 'warning'): ReactElement[] =>
    remarks.map(({ message, ...cell }, index) => (
      <Text key={index} variant="caption" color={color}>
        <Text variant="caption" color={color} weight="semibold">
          {t(cell.column ? 'importing.cell' : 'importing.absentCell', cell)}
        </Text>
        {`: ${message}`}
      </Text>
    ));

  return (
    <>
      {lines(flaws, 'danger')}
      {lines(warnings, 'warning')}
    </>
  );
}
