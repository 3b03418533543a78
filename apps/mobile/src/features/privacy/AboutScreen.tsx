import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device';
import { Card, Icon, ListGroup, ListRow, Screen, Text } from '../../ui';
import { Wordmark } from '../sign-in/Wordmark';

const CREDITS = [
  ['land', 'Natural Earth', 'https://www.naturalearthdata.com'],
  ['towns', 'GeoNames', 'https://www.geonames.org'],
  ['timeZones', '© OpenStreetMap contributors', 'https://www.openstreetmap.org/copyright'],
  ['map', 'MapLibre', 'https://maplibre.org'],
  ['typeface', 'Inter', 'https://rsms.me/inter'],
  ['icons', 'Feather', 'https://feathericons.com'],
] as const;

export function AboutScreen({ navigation }: ScreenOf<'About'>): ReactElement {
  const { t } = useTranslation();
  const { appLauncher } = useDevice();

  return (
    <Screen title={t('privacy.about.title')} onBack={navigation.goBack}>
      <Card variant="dark" padding="xl">
        <Wordmark />
        <Text>{t('privacy.about.lead')}</Text>
        <Text variant="small" color="secondary" selectable>
          {t('privacy.about.version', { version: Constants.expoConfig?.version })}
        </Text>
      </Card>
      <ListGroup title={t('privacy.about.credits')}>
        {CREDITS.map(([part, maker, link]) => (
          <ListRow
            key={part}
            title={maker}
            subtitle={t(`privacy.about.${part}`)}
            trailing={<Icon name="external-link" size={18} color="secondary" />}
            onPress={() => appLauncher.open(link)}
          />
        ))}
      </ListGroup>
      <Text variant="small" color="secondary">
        {t('privacy.about.translations')}
      </Text>
    </Screen>
  );
}
