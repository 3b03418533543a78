import { worksIn } from '@wayload/core';
import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../api';
import { Card, IconButton, IconTile, Row, Stack, Text, useIsCompact } from '../../ui';
import { CompanySheet } from './CompanySheet';
import { KIND_ICONS } from './kind-icons';

export function CompanyCard(): ReactElement {
  const { t } = useTranslation();
  const viewer = useMember();
  const isCompact = useIsCompact();
  const [editing, setEditing] = useState(false);
  const { name, kind, address } = viewer.workspace;

  return (
    <Card>
      <Row gap="md">
        {!isCompact && <IconTile icon={KIND_ICONS[kind]} tone="danger" size={48} />}
        <Stack gap="xxs" grow>
          <Text variant="subtitle" weight="bold" heading={2}>
            {name}
          </Text>
          <Text variant="small" color="secondary">
            {compact([t(`common.workspaceKind.${kind}`), address]).join('\n')}
          </Text>
        </Stack>
        {worksIn('admin', viewer) && (
          <IconButton
            icon="edit-2"
            label={t('workspace.company.edit')}
            onPress={() => setEditing(true)}
          />
        )}
      </Row>
      <CompanySheet visible={editing} onClose={() => setEditing(false)} />
    </Card>
  );
}
