import { MAX_WEIGHT_KG } from '@wayload/core';
import { runningTotalsOf } from '@wayload/core/booking';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats, useLanguage } from '../../../device/locale';
import { Fact } from '../../../ui';
import { quantityOf } from '../../shipment/cargo-words';
import { TypedSoFar } from '../LiveBooking';

export function CargoTotals(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { pieces, pallets, weightKg } = runningTotalsOf(use(TypedSoFar).cargo, {
    language: useLanguage(),
  });
  const quantity = quantityOf({ pieces, pallets: pallets || null }, t, formats);
  const excess = weightKg - MAX_WEIGHT_KG;
  return (
    <Fact
      label={t('shipment.total')}
      value={formats.kg(weightKg)}
      note={excess > 0 ? t('booking.cargo.excess', { weight: formats.kg(excess) }) : quantity}
      noteColor={excess > 0 ? 'danger' : 'secondary'}
    />
  );
}
