import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiQuery, useIsOffline } from '../../api';
import { useOutbox, type Action } from '../../outbox';
import { Banner, Button, confirm, Screen, Stack, useIsDesk } from '../../ui';
import { useServerTrips } from '../trip/use-trips';
import { PhotoPicker } from './PhotoPicker';
import { usePhotoDraft } from './use-photo-draft';

interface EvidenceScreenProps<Values extends FieldValues, Output> {
  shipmentId: string;
  form: UseFormReturn<Values, unknown, Output>;
  title: string;
  photoLabel: string;
  maxPhotos: number;
  submitLabel: string;
  /** `at` is the time of the tap. */
  actionOf: (values: Output, at: string) => Action;
  onQueued: () => void;
  /** The fields, above the photos. */
  children: ReactNode;
  footnote?: ReactNode;
}

/** A short form with photos that goes out through the queue, so it works the same offline. */
export function EvidenceScreen<Values extends FieldValues, Output>({
  shipmentId,
  form,
  actionOf,
  ...props
}: EvidenceScreenProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outbox = useOutbox();
  const isDesk = useIsDesk();
  const isOffline = useIsOffline();
  const trip = useServerTrips().data?.items.find(({ id }) => id === shipmentId);
  const shipment = useApiQuery(
    'getShipment',
    { params: { id: shipmentId } },
    { enabled: !trip },
  ).data;
  const [photos, setPhotos] = useState<string[]>([]);
  const [lostPhotos, setLostPhotos] = useState(false);
  const [preparing, setPreparing] = useState(false);
  const { errors, isDirty, isSubmitting, isSubmitSuccessful: queued } = useFormState(form);
  const hasEntries = isDirty || preparing || photos.length > 0;

  const draft = usePhotoDraft(
    `${useRoute().name}.${shipmentId}`,
    hasEntries ? { values: form.watch(), photos } : null,
    (stored) => {
      if (!isDirty) form.reset(stored.values, { keepDefaultValues: true });
      setPhotos(stored.photos);
      setLostPhotos(stored.lostPhotos);
    },
  );

  usePreventRemove(hasEntries && !queued, async ({ data }) => {
    const discarded = await confirm({
      title: t('photos.draft.discardTitle'),
      message: t('photos.draft.discardMessage'),
      confirmLabel: t('photos.draft.discard'),
      cancelLabel: t('photos.draft.keep'),
      destructive: true,
    });
    if (!discarded) return;
    await draft.erase();
    navigation.dispatch(data.action);
  });

  // An effect, so that the guard above has let go before the screen is left.
  const onQueued = useEffectEvent(props.onQueued);
  useEffect(() => {
    if (queued) onQueued();
  }, [queued]);

  const submit = form.handleSubmit(async (values) => {
    try {
      await outbox.submit({ ...actionOf(values, new Date().toISOString()), photos });
      await draft.erase();
    } catch {
      form.setError('root', { message: t('photos.draft.notStored') });
    }
  });

  return (
    <Screen
      title={props.title}
      subtitle={(trip ?? shipment)?.ref}
      onBack={navigation.goBack}
      width="narrow"
      dock={errors.root?.message && <Banner tone="danger" message={errors.root.message} />}
      footer={
        <Button
          label={props.submitLabel}
          size={isDesk ? 'regular' : 'large'}
          busy={preparing || isSubmitting || queued}
          onPress={submit}
        />
      }
    >
      <Stack gap="lg">
        {isOffline && (
          <Banner tone="warning" icon="cloud-off" message={t('photos.draft.offline')} />
        )}
        {props.children}
        {lostPhotos && <Banner tone="warning" message={t('photos.draft.lostPhotos')} />}
        <PhotoPicker
          label={props.photoLabel}
          max={props.maxPhotos}
          photos={photos}
          onChange={(chosen) => {
            setPhotos(chosen);
            setLostPhotos(false);
          }}
          beforePicking={draft.saveBeforePicking}
          onPreparing={setPreparing}
        />
        {props.footnote}
      </Stack>
    </Screen>
  );
}
