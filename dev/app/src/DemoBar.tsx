import { useSession, type Backend } from '@wayload/mobile/src/api';
import {
  Banner,
  FixedPalette,
  Icon,
  palettes,
  space,
  Tappable,
  Text,
} from '@wayload/mobile/src/ui';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AccountSheet } from './AccountSheet';
import { DemoInvitation } from './DemoInvitation';
import { useDemoSignIn } from './use-demo-sign-in';

export function DemoBar({ backend }: { backend: Backend }): ReactElement | null {
  const { session, restored } = useSession();
  const demo = useDemoSignIn(backend);
  const [choosing, setChoosing] = useState(false);
  if (!restored) return null;

  return (
    <FixedPalette value={palettes.night}>
      <SafeAreaView edges={['bottom']} role="complementary" aria-label="Demo" style={styles.bar}>
        {demo.failed && (
          <Banner tone="danger" message="Signing in failed. Is npm run dev still running?" />
        )}
        {session ? (
          <Tappable
            onPress={() => setChoosing(true)}
            hitSlop={{ bottom: space.lg }}
            style={styles.strip}
          >
            <Icon name="repeat" size={13} color="secondary" />
            <Text variant="badge" color="secondary">
              {demo.pending ? `Signing in as ${demo.pending.name}…` : 'Switch demo account'}
            </Text>
          </Tappable>
        ) : (
          <DemoInvitation demo={demo} onShowAll={() => setChoosing(true)} />
        )}
      </SafeAreaView>
      <AccountSheet
        visible={choosing}
        currentEmail={session?.user.email}
        onClose={() => setChoosing(false)}
        onChoose={(person) => {
          setChoosing(false);
          demo.signInAs(person);
        }}
      />
    </FixedPalette>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: 1,
    borderColor: palettes.night.border,
    backgroundColor: palettes.night.page,
  },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 28,
  },
});
