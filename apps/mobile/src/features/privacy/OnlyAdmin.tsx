import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../api';
import { Banner, IconTile, ListGroup, ListRow } from '../../ui';
import { CloseWorkspaceSheet } from './CloseWorkspaceSheet';
import { Consequences } from './Consequences';

export function OnlyAdmin({ onHandOver }: { onHandOver: () => void }): ReactElement {
  const { t } = useTranslation();
  const { workspace } = useMember();
  const [closing, setClosing] = useState(false);

  return (
    <>
      <Banner
        tone="warning"
        title={t('privacy.onlyAdmin.title')}
        message={t('privacy.onlyAdmin.why', { company: workspace.name })}
      />
      <ListGroup>
        <ListRow
          leading={<IconTile icon="user-check" />}
          title={t('privacy.onlyAdmin.handOver')}
          subtitle={t('privacy.onlyAdmin.handOverHint')}
          onPress={onHandOver}
        />
        <ListRow
          leading={<IconTile icon="power" tone="danger" />}
          title={t('privacy.closing.title')}
          subtitle={t('privacy.closing.hint')}
          onPress={() => setClosing(true)}
        />
      </ListGroup>
      <Consequences />
      <CloseWorkspaceSheet visible={closing} onClose={() => setClosing(false)} />
    </>
  );
}
