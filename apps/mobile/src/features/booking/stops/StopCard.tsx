import type { TypedBooking } from '@wayload/core';
import { scheduleOf } from '@wayload/core/booking';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../device/locale';
import { Card, Icon, Row, useIsDesk } from '../../../ui';
import { WizardContext, WizardTargetContext } from '../use-wizard';
import { StopFields } from './StopFields';
import { StopLine } from './StopLine';

/** A stop that is already filled in starts as one line, and opens when it is wanted. */
export function StopCard({
  index,
  children,
}: {
  index: number;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isDesk = useIsDesk();
  const { goTo } = use(WizardContext);
  const target = use(WizardTargetContext);
  const stop = useFormContext<TypedBooking>().getValues(`stops.${index}`);
  const [isOpen, setIsOpen] = useState(() => !stop.address || !scheduleOf(stop, language));
  if (!isOpen && `${target}.`.startsWith(`stops.${index}.`)) setIsOpen(true);

  return isOpen ? (
    <Card aria-label={t('booking.stop.name', { number: index + 1 })}>
      <StopFields index={index} />
      {children}
    </Card>
  ) : (
    <Card onPress={() => goTo('stops', isDesk ? `stops.${index}.address` : `stops.${index}`)}>
      <Row>
        <StopLine stop={{ ...stop }} index={index} />
        <Icon name="edit-2" size={18} color="secondary" />
      </Row>
    </Card>
  );
}
