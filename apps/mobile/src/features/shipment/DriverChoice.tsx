import { foldText, lastPlateOf, type Colleague, type CrewAdvice } from '@wayload/core';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../api';
import { Avatar, ChoiceGroup, SearchField, Text, type FieldHandle } from '../../ui';
import { preventWrap } from '../home/summary-words';

const SEARCH_FROM = 7;
const MAX_SHOWN = 30;

interface DriverChoiceProps {
  drivers: Colleague[];
  advice: CrewAdvice;
  value: string | undefined;
  onChange: (driverId: string) => void;
  error: string | undefined;
  ref: Ref<FieldHandle>;
}

export function DriverChoice({ drivers, advice, ...field }: DriverChoiceProps): ReactElement {
  const { t } = useTranslation();
  const member = useMember();
  const [typed, setTyped] = useState('');

  const found = drivers.filter(({ name }) => foldText(name).includes(foldText(typed)));
  const firstFound = found.slice(0, MAX_SHOWN);
  // Whoever is chosen stays in view, so that nobody is assigned unseen.
  const shown = drivers.filter(
    (driver) => driver.id === field.value || firstFound.includes(driver),
  );
  const options = shown.map(({ id, name, phone, email }) => {
    const plate = lastPlateOf(advice, id);
    const isBusy = advice.overlapping.some(({ driverId }) => driverId === id);
    return {
      value: id,
      label: id === member.id ? t('shipment.assign.myself', { name }) : name,
      description: [
        t(isBusy ? 'fleet.assign.busy' : 'fleet.assign.noOverlap'),
        plate ? t('fleet.assign.lastVehicle', { plate: preventWrap(plate) }) : (phone ?? email),
      ].join('\n'),
      leading: <Avatar name={name} />,
    };
  });

  return (
    <>
      {drivers.length >= SEARCH_FROM && (
        <SearchField
          label={t('shipment.assign.search')}
          placeholder={t('shipment.assign.search')}
          value={typed}
          onChangeText={setTyped}
        />
      )}
      <ChoiceGroup {...field} label={t('common.role.driver')} options={options} />
      {found.length === 0 && <Text color="secondary">{t('shipment.assign.noneFound')}</Text>}
      {found.length > MAX_SHOWN && <Text color="secondary">{t('shipment.assign.more')}</Text>}
    </>
  );
}
