import { actsAs, type Shipment } from '@wayload/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner, useApiMutation, useApiQuery, useMember } from '../../api';
import { Button, Stack, toast } from '../../ui';

/** The carrier's dispatchers and the driver are always told, so they have nothing to choose. */
export function FollowButton({ shipment }: { shipment: Shipment }): ReactNode {
  const alwaysTold = actsAs(['dispatcher', 'driver'], useMember(), shipment);
  return !alwaysTold && <FollowToggle id={shipment.id} />;
}

function FollowToggle({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const { data } = useApiQuery('getFollowing', { params: { id } });
  const change = useApiMutation('setFollowing');
  if (!data) return null;

  const { following } = data;
  const toggle = (): void =>
    change.mutate(
      { params: { id }, input: { following: !following } },
      {
        onSuccess: () =>
          toast(t(following ? 'notifications.unfollowed' : 'notifications.followed')),
      },
    );

  return (
    <Stack gap="sm" align="end">
      <Button
        variant="soft"
        size="small"
        icon={following ? 'bell-off' : 'bell'}
        label={t(following ? 'notifications.unfollow' : 'notifications.follow')}
        busy={change.isPending}
        onPress={toggle}
      />
      <FailureBanner error={change.error} />
    </Stack>
  );
}
