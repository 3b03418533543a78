import { nameOrAddressOf } from '@wayload/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../api';
import { Avatar, Card, Divider, Fact, IconButton, Row, Stack, Text, useIsCompact } from '../../ui';
import { PersonalDetailsSheet } from './PersonalDetailsSheet';

export function IdentityCard(): ReactElement {
  const { t } = useTranslation();
  const user = useMember();
  const isCompact = useIsCompact();
  const [editing, setEditing] = useState(false);
  const name = nameOrAddressOf(user);

  return (
    <Card>
      <Row gap="md">
        {!isCompact && <Avatar name={name} size={48} tone="accent" />}
        <Stack gap="xxs" grow>
          <Text variant="subtitle" weight="bold" heading={2}>
            {name}
          </Text>
          <Text variant="small" color="secondary">
            {t(`common.role.${user.role}`)}
          </Text>
        </Stack>
        <IconButton icon="edit-2" label={t('profile.edit')} onPress={() => setEditing(true)} />
      </Row>
      <Divider />
      <Fact variant="column" label={t('common.section.workspace')} value={user.workspace.name} />
      <Fact variant="column" label={t('profile.email')} value={user.email} />
      <Fact
        variant="column"
        label={t('profile.phone')}
        value={user.phone ?? t('profile.noPhone')}
      />
      <PersonalDetailsSheet visible={editing} onClose={() => setEditing(false)} />
    </Card>
  );
}
