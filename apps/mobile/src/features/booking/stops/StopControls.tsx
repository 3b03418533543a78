import { STOP_KINDS, type TypedBooking } from '@wayload/core';
import { memo, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, confirm, Divider, IconButton, Row } from '../../../ui';

interface StopControlsProps {
  index: number;
  count: number;
  onMove: (fromIndex: number, toIndex: number) => void;
  onRemove: (index: number) => void;
}

/** A stop's part in the route: its kind, its place, and whether it stays. */
export const StopControls = memo(function StopControls({
  index,
  count,
  onMove,
  onRemove,
}: StopControlsProps): ReactNode {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<TypedBooking>();
  const { field } = useController({ control, name: `stops.${index}.kind` });

  async function askToRemove(): Promise<void> {
    const message = getValues(`stops.${index}.address`);
    const question = { title: t('booking.stop.removeQuestion'), confirmLabel: t('common.remove') };
    if (!message || (await confirm({ ...question, message, destructive: true }))) onRemove(index);
  }

  // One pickup before one delivery can be arranged in no other way.
  if (count === 2 && field.value === STOP_KINDS[index]) return null;

  return (
    <>
      <Divider />
      <Row justify="between" gap="none" wrap>
        <Row gap="xs">
          {STOP_KINDS.map((kind) => (
            <Chip
              key={kind}
              label={t(`common.stopKind.${kind}`)}
              selected={kind === field.value}
              onPress={() => field.onChange(kind)}
            />
          ))}
        </Row>
        <Row gap="none">
          <IconButton
            variant="plain"
            icon="arrow-up"
            label={t('booking.stop.earlier')}
            disabled={index === 0}
            onPress={() => onMove(index, index - 1)}
          />
          <IconButton
            variant="plain"
            icon="arrow-down"
            label={t('booking.stop.later')}
            disabled={index === count - 1}
            onPress={() => onMove(index, index + 1)}
          />
          {count > 2 && (
            <IconButton
              variant="plain"
              icon="trash-2"
              label={t('booking.stop.remove')}
              onPress={() => void askToRemove()}
            />
          )}
        </Row>
      </Row>
    </>
  );
});
