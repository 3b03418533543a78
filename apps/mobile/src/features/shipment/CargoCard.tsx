import { totalWeightKg, type CargoLine } from '@wayload/core';
import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../device/locale';
import { Divider, Row, Stack, Text } from '../../ui';
import { quantityOf } from './cargo-words';
import { TitledCard } from './TitledCard';

export function CargoCard({ cargo }: { cargo: CargoLine[] }): ReactElement {
  const { t } = useTranslation();
  const total = {
    description: t('shipment.total'),
    pieces: sumBy(cargo, ({ pieces }) => pieces),
    pallets: sumBy(cargo, ({ pallets }) => pallets ?? 0) || null,
    weightKg: totalWeightKg(cargo),
  };
  return (
    <TitledCard title={t('shipment.cargo')}>
      {cargo.map((line, index) => (
        <CargoRow key={index} line={line} />
      ))}
      {cargo.length > 1 && (
        <>
          <Divider />
          <CargoRow line={total} />
        </>
      )}
    </TitledCard>
  );
}

function CargoRow({ line }: { line: CargoLine }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Stack gap="xxs">
      <Row justify="between" align="start" gap="lg">
        <Text weight="medium" grow selectable>
          {line.description}
        </Text>
        <Text weight="semibold">{formats.kg(line.weightKg)}</Text>
      </Row>
      <Text variant="caption" color="secondary">
        {quantityOf(line, t, formats)}
      </Text>
    </Stack>
  );
}
