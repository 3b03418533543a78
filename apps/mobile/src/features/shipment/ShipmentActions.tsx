import { useNavigation } from '@react-navigation/native';
import type { Shipment } from '@wayload/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation, useMember } from '../../api';
import { toast, type ButtonProps } from '../../ui';
import { ActionBar } from './ActionBar';
import { isBrokenDown } from './history';
import { actionsOffered, type OfferedAction } from './offered-actions';
import { ReasonSheet, type FinalDecision } from './ReasonSheet';
import { RefusalBanner } from './RefusalBanner';

const BOOKING_SCREENS = { road: 'RoadBooking', container: 'ContainerBooking' } as const;

interface ShipmentActionsProps {
  shipment: Shipment;
  onReload: () => void;
}

interface Question {
  decision: FinalDecision;
  shipment: Shipment;
  visible: boolean;
}

export function ShipmentActions({ shipment, onReload }: ShipmentActionsProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const offered = actionsOffered(useMember(), shipment);
  const accepting = useApiMutation('acceptShipment');
  const [question, setQuestion] = useState<Question>();
  const { id, version, type } = shipment;

  const ask = (decision: FinalDecision): void => setQuestion({ decision, shipment, visible: true });
  const accept = (): void =>
    accepting.mutate(
      { params: { id }, input: { version } },
      { onSuccess: () => toast(t('shipment.accepted')) },
    );

  const buttons: Record<OfferedAction, Omit<ButtonProps, 'label'>> = {
    accept: { icon: 'check', variant: 'primary', busy: accepting.isPending, onPress: accept },
    openTrip: { icon: 'truck', variant: 'primary', onPress: () => navigate('Trip', { id }) },
    assign: {
      icon: 'user-plus',
      variant: 'primary',
      onPress: () => navigate('AssignDriver', { id }),
    },
    reassign: { icon: 'users', onPress: () => navigate('AssignDriver', { id }) },
    handOver: {
      icon: 'repeat',
      variant: !shipment.driverId || isBrokenDown(shipment) ? 'primary' : 'outline',
      onPress: () => navigate('AssignDriver', { id }),
    },
    amend: {
      icon: 'edit-3',
      variant: offered[0] === 'amend' ? 'primary' : 'outline',
      onPress: () => navigate('Amend', { id }),
    },
    report: { icon: 'alert-triangle', onPress: () => navigate('ReportIssue', { id }) },
    bookAgain: { icon: 'copy', onPress: () => navigate(BOOKING_SCREENS[type], { copyOf: id }) },
    reject: { icon: 'x', variant: 'danger', onPress: () => ask('reject') },
    cancel: { icon: 'slash', variant: 'danger', onPress: () => ask('cancel') },
    abandon: { icon: 'slash', variant: 'danger', onPress: () => ask('abandon') },
  };

  return (
    <>
      <RefusalBanner
        error={accepting.error}
        onReload={() => {
          accepting.reset();
          onReload();
        }}
      />
      <ActionBar
        actions={offered.map((action) => ({
          ...buttons[action],
          label: t(`shipment.action.${action}`),
        }))}
      />
      {question && (
        <ReasonSheet
          {...question}
          onClose={() => setQuestion({ ...question, visible: false })}
          onReload={onReload}
        />
      )}
    </>
  );
}
