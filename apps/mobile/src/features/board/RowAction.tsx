import { useNavigation } from '@react-navigation/native';
import { hasConcern, phoneLinkOf, type BoardAction, type BoardRow } from '@wayload/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useApiMutation } from '../../api';
import { useDevice } from '../../device/device';
import { Button, toast } from '../../ui';

/** Accept ignores presses for this long after its row moves or changes, to prevent a misclick. */
const PRESS_GUARD_MS = 500;

export interface FailedAccept {
  row: BoardRow;
  error: unknown;
}

export interface RowActionProps {
  row: BoardRow;
  /** The row's index in the list. */
  index: number;
  hasUnread: boolean;
  onAcceptFailed: (failure: FailedAccept) => void;
}

export function RowAction({ row, index, hasUnread, onAcceptFailed }: RowActionProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { appLauncher } = useDevice();
  const acceptMutation = useApiMutation('acceptShipment');
  const { id, ref, version, action, driverPhone } = row;
  const isStable = useIsStable(`${index} ${version}`);
  const isAwaitingRefetch = acceptMutation.isSuccess && acceptMutation.data.version > version;

  async function acceptShipment(): Promise<void> {
    try {
      await acceptMutation.mutateAsync({ params: { id }, input: { version } });
      toast(t('board.accepted', { ref }));
    } catch (error) {
      onAcceptFailed({ row, error });
    }
  }

  function callDriver(): void {
    const link = phoneLinkOf(driverPhone);
    // Opening a tel: link rejects on a device without telephony, so show the number instead.
    if (driverPhone && link) appLauncher.open(link).catch(() => toast(driverPhone));
  }

  const handlers: Record<BoardAction, () => void> = {
    accept: acceptShipment,
    call: callDriver,
    assign: () => navigate('AssignDriver', { id }),
    open: () => navigate('Shipment', { id, tab: getInitialTab(row, hasUnread) }),
  };
  const label = t(`board.action.${action}`);

  return (
    <View
      style={[styles.container, action === 'accept' && !isStable && styles.pressGuard]}
      testID={`board-action-${id}`}
    >
      <Button
        size="small"
        variant={action === 'accept' || action === 'assign' ? 'primary' : 'outline'}
        label={label}
        aria-label={`${label} ${ref}`}
        busy={acceptMutation.isPending || isAwaitingRefetch}
        onPress={handlers[action]}
      />
    </View>
  );
}

function getInitialTab(row: BoardRow, hasUnread: boolean): 'issues' | 'messages' | undefined {
  if (hasConcern(row, 'issue')) return 'issues';
  return hasUnread ? 'messages' : undefined;
}

/** True once `key` has been unchanged for `PRESS_GUARD_MS`. */
function useIsStable(key: string): boolean {
  const [stableKey, setStableKey] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setStableKey(key), PRESS_GUARD_MS);
    return () => clearTimeout(timer);
  }, [key]);
  return stableKey === key;
}

const styles = StyleSheet.create({
  container: { minWidth: 112 },
  pressGuard: { pointerEvents: 'box-only' },
});
