import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../ui';
import { DownloadRow } from '../privacy/DownloadRow';

export function DataRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup title={t('privacy.group')}>
      <ListRow
        icon="shield"
        title={t('privacy.notice.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <DownloadRow />
      <ListRow
        icon="trash-2"
        title={t('privacy.deletion.title')}
        destructive
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ListGroup>
  );
}
