import type { Stop } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Sheet, Stack, Text } from '../../ui';
import { useHandoff } from './use-handoff';
import { WithoutApp } from './WithoutApp';

interface NavigateSheetProps {
  stop: Stop;
  onClose: () => void;
}

export function NavigateSheet({ stop, onClose }: NavigateSheetProps): ReactElement {
  const { t } = useTranslation();
  const { apps, used, opening, doubtful, choose } = useHandoff(stop, onClose);

  return (
    <Sheet
      visible
      title={t('trip.navigate.title')}
      subtitle={stop.siteName ?? stop.address}
      onClose={onClose}
    >
      {stop.approximate && <Banner tone="warning" message={t('trip.navigate.approximate')} />}
      {apps.map((app) => (
        <Stack key={app} gap="xs">
          <Button
            size="large"
            variant={app === used[0] && !doubtful ? 'primary' : 'outline'}
            label={t(`trip.navigate.app.${app}`)}
            busy={opening === app}
            onPress={() => void choose(app)}
          />
          {app === 'here' && !used.includes(app) && (
            <Text variant="caption" color="secondary" align="center">
              {t('trip.navigate.hereLicence')}
            </Text>
          )}
        </Stack>
      ))}
      {doubtful && <WithoutApp key={doubtful} app={doubtful} stop={stop} />}
    </Sheet>
  );
}
