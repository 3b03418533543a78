import { MAX_PHOTOS } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSchemaForm } from '../../api';
import { useFormats, useLanguage } from '../../device/locale';
import { useNow } from '../../device/use-now';
import { Fact, fonts, FormTextField, Row, toast, typeScale } from '../../ui';
import { useRecentPosition } from '../location/use-recent-position';
import { EvidenceScreen } from '../photos/EvidenceScreen';
import { fuelFormSchema } from './fuel-form';

export function FuelStopScreen({ route, navigation }: ScreenOf<'FuelStop'>): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const now = useNow();
  const position = useRecentPosition();
  const shipmentId = route.params.id;
  const form = useSchemaForm(fuelFormSchema(useLanguage()), {
    defaultValues: { litres: '', odometerKm: '' },
  });

  return (
    <EvidenceScreen
      shipmentId={shipmentId}
      form={form}
      title={t('fuel.title')}
      photoLabel={t('fuel.receipt')}
      maxPhotos={MAX_PHOTOS.fuelStop}
      submitLabel={t('fuel.confirm')}
      actionOf={(readings, at) => ({
        endpoint: 'confirmFuelStop',
        request: { input: { shipmentId, ...readings, lat: position?.lat, lng: position?.lng, at } },
        shipmentId,
        label: { key: 'fuel.queued', values: { litres: readings.litres } },
      })}
      onQueued={() => {
        toast(t('fuel.saved'));
        navigation.goBack();
      }}
      footnote={
        <Row wrap align="stretch">
          <Fact variant="tile" label={t('fuel.time')} value={formats.time(now)} grow />
          <Fact
            variant="tile"
            label={t('fuel.position')}
            value={t(position ? 'fuel.hasFix' : 'fuel.noFix')}
            grow
          />
        </Row>
      }
    >
      <FormTextField
        control={form.control}
        name="litres"
        label={t('fuel.litres')}
        inputMode="decimal"
        autoFocus
        style={[styles.gloved, styles.amount]}
      />
      <FormTextField
        control={form.control}
        name="odometerKm"
        label={t('fuel.odometer')}
        unit="km"
        inputMode="numeric"
        optional
        style={styles.gloved}
      />
    </EvidenceScreen>
  );
}

const styles = StyleSheet.create({
  gloved: { minHeight: 64, fontSize: typeScale.title.fontSize },
  amount: { fontFamily: fonts.bold, fontSize: typeScale.display.fontSize },
});
