import { readSite, say, typedSiteOf, type Place, type Site, type TypedSite } from '@wayload/core';
import { mapValues } from 'es-toolkit';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showFailure, useApiMutation } from '../../api';
import { useLanguage } from '../../device/locale';
import { confirm, toast } from '../../ui';

interface PlaceForm {
  form: UseFormReturn<TypedSite, unknown, Site>;
  save: () => Promise<void>;
  remove: (place: Place) => Promise<void>;
  leave: () => Promise<void>;
}

/** Edits a place, or adds one where none is given. */
export function usePlaceForm(place: Place | undefined, onDone: () => void): PlaceForm {
  const { t } = useTranslation();
  const language = useLanguage();
  const { mutateAsync: add } = useApiMutation('addPlace');
  const { mutateAsync: edit } = useApiMutation('editPlace');
  const { mutateAsync: erase } = useApiMutation('deletePlace');
  const form = useForm<TypedSite, unknown, Site>({
    defaultValues: typedSiteOf(place),
    resolver(typed) {
      const reading = readSite(typed, language);
      if ('value' in reading) return { values: reading.value, errors: {} };
      return {
        values: {},
        errors: mapValues(reading.flaws, (flaw) => ({ type: flaw.key, message: say(t, flaw) })),
      };
    },
  });
  const { isDirty } = form.formState;

  async function finish(write: Promise<unknown>, outcome: string): Promise<void> {
    try {
      await write;
      onDone();
      toast(outcome);
    } catch (error) {
      showFailure(form, error, t);
    }
  }

  return {
    form,
    save: form.handleSubmit((input) =>
      finish(place ? edit({ params: { id: place.id }, input }) : add({ input }), t('common.saved')),
    ),
    async remove({ id }) {
      const isSure = await confirm({
        ...t('places.deleting', { returnObjects: true }),
        destructive: true,
      });
      if (isSure) await finish(erase({ params: { id } }), t('places.deleted'));
    },
    async leave() {
      if (
        !isDirty ||
        (await confirm({ ...t('places.leaving', { returnObjects: true }), destructive: true }))
      )
        onDone();
    },
  };
}
