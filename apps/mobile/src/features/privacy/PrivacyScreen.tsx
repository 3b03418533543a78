import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../api';
import { ListGroup, ListRow, Screen, Text } from '../../ui';
import { LanguageSwitch } from '../sign-in/LanguageSwitch';
import { DownloadRow } from './DownloadRow';
import { Points } from './Points';
import { useWayBack } from './use-way-back';

const PARTS = [
  ['collected', 'database'],
  ['location', 'map-pin'],
  ['seen', 'eye'],
  ['outside', 'send'],
  ['kept', 'clock'],
  ['choices', 'sliders'],
] as const;

export function PrivacyScreen({ navigation }: ScreenOf<'Privacy'>): ReactElement {
  const { t } = useTranslation();
  const goBack = useWayBack();
  const signedIn = useSession(({ session }) => session !== null);

  return (
    <Screen title={t('privacy.notice.title')} onBack={goBack}>
      <Text>{t('privacy.notice.lead')}</Text>
      {PARTS.map(([part, icon]) => (
        <Points
          key={part}
          icon={icon}
          title={t(`privacy.notice.${part}.title`)}
          points={t(`privacy.notice.${part}.points`)}
        />
      ))}
      <ListGroup>
        {signedIn && <DownloadRow />}
        <ListRow
          icon="trash-2"
          title={t('privacy.deletion.title')}
          destructive
          onPress={() => navigation.navigate(signedIn ? 'DeleteAccount' : 'DeletionGuide')}
        />
      </ListGroup>
      {!signedIn && <LanguageSwitch />}
    </Screen>
  );
}
