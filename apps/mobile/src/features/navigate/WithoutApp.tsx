import {
  pastableCoordinatesOf,
  PHONE_SYSTEMS,
  routeLinkOf,
  storeLinkOf,
  type NavigationApp,
  type Stop,
} from '@wayload/core';
import * as Clipboard from 'expo-clipboard';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useDevice } from '../../device/device';
import {
  Banner,
  Button,
  ButtonRow,
  IconButton,
  ListGroup,
  ListRow,
  Stack,
  toast,
  useReveal,
} from '../../ui';

/** The ways on when a navigation app is missing, or may be: its store page, and the stop to copy. */
export function WithoutApp({ app, stop }: { app: NavigationApp; stop: Stop }): ReactElement {
  const { t } = useTranslation();
  const { appLauncher } = useDevice();
  const reveal = useReveal();
  const view = useRef<View>(null);
  const [failed, setFailed] = useState(false);

  const name = t(`trip.navigate.listing.${app}`);
  const ownSystem = PHONE_SYSTEMS.find((system) => system === Platform.OS);
  const open = (link: string): void => void appLauncher.open(link).catch(() => setFailed(true));

  return (
    <View ref={view} onLayout={() => reveal(view.current)}>
      <Stack>
        <Banner
          message={t(ownSystem ? 'trip.navigate.notInstalled' : 'trip.navigate.notOpened', {
            name,
          })}
        />
        <ButtonRow fill>
          {ownSystem && (
            <Button
              variant="outline"
              label={t('trip.navigate.openAnyway')}
              onPress={() => open(routeLinkOf(app, stop, ownSystem))}
            />
          )}
          {(ownSystem ? [ownSystem] : PHONE_SYSTEMS).map((system) => (
            <Button
              key={system}
              variant={ownSystem ? 'primary' : 'soft'}
              icon="download"
              label={t(`trip.navigate.store.${system}`)}
              onPress={() => open(storeLinkOf(app, system))}
            />
          ))}
        </ButtonRow>
        {failed && <Banner tone="danger" message={t('trip.navigate.failed')} />}
        <ListGroup>
          <CopyRow text={stop.address} label={t('trip.navigate.copyAddress')} />
          <CopyRow text={pastableCoordinatesOf(stop)} label={t('trip.navigate.copyCoordinates')} />
        </ListGroup>
      </Stack>
    </View>
  );
}

function CopyRow({ text, label }: { text: string; label: string }): ReactElement {
  const { t } = useTranslation();

  async function copy(): Promise<void> {
    if (await Clipboard.setStringAsync(text)) toast(t('trip.navigate.copied'));
  }

  return (
    <ListRow
      title={text}
      actions={<IconButton icon="copy" label={label} onPress={() => void copy()} />}
    />
  );
}
