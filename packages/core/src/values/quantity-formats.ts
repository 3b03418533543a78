import type { Translate } from '../i18n/translations';

export interface QuantityFormats {
  /** "1,234.5", with at most three decimals. */
  number: (value: number) => string;
  /** "18,400 kg" */
  kg: (kg: number) => string;
  /** "18.4 t", from kilograms. */
  tonnes: (kg: number) => string;
  /** "300.5 L" */
  litres: (litres: number) => string;
  /** "170 km", with a decimal only below 10. */
  km: (km: number) => string;
  /** "94%", from a share between 0 and 1. */
  percent: (share: number) => string;
}

export function quantityFormats(locale: string, t: Translate): QuantityFormats {
  const upTo = (maximumFractionDigits: number) =>
    new Intl.NumberFormat(locale, { maximumFractionDigits });
  const whole = upTo(0);
  const tenths = upTo(1);
  const exact = upTo(3);
  const percent = new Intl.NumberFormat(locale, { style: 'percent' });

  return {
    number: (value) => exact.format(value),
    kg: (kg) => `${exact.format(kg)} kg`,
    tonnes: (kg) => `${(kg < 1000 ? exact : tenths).format(kg / 1000)} t`,
    litres: (litres) => t('format.litres', { litres: exact.format(litres) }),
    km: (km) => `${(km < 10 ? tenths : whole).format(km)} km`,
    percent: (share) => percent.format(share),
  };
}
