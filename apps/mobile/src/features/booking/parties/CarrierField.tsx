import type { TypedBooking } from '@wayload/core';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FailureBanner, useMember } from '../../../api';
import { Button, ChoiceGroup, Row, SelectField, Stack } from '../../../ui';
import { InvitePartnerSheet } from '../../workspace/InvitePartnerSheet';
import { useCarriers } from './use-carriers';

const MOST_IN_VIEW = 4;

export function CarrierField(): ReactElement {
  const { t } = useTranslation();
  const { role } = useMember();
  const { choices, isOwnFleetOnly, error } = useCarriers();
  const { field, fieldState } = useController<TypedBooking, 'carrierWorkspaceId'>({
    name: 'carrierWorkspaceId',
  });
  const [isInviting, setIsInviting] = useState(false);
  const Chooser = choices.length > MOST_IN_VIEW ? SelectField : ChoiceGroup;
  const whyAlone = role === 'dispatcher' ? 'dispatchers' : 'noPartners';

  return (
    <Stack gap="xs">
      <Chooser
        ref={field.ref}
        label={t('common.workspaceKind.carrier')}
        options={choices}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
        hint={isOwnFleetOnly ? t(`booking.carrier.${whyAlone}`) : undefined}
      />
      <FailureBanner error={error} />
      {role === 'admin' && (
        <Row>
          <Button
            variant="link"
            icon="user-plus"
            label={t('booking.carrier.invite')}
            onPress={() => setIsInviting(true)}
          />
          <InvitePartnerSheet visible={isInviting} onClose={() => setIsInviting(false)} />
        </Row>
      )}
    </Stack>
  );
}
