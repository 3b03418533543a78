import { PEOPLE } from '@wayload/dev-server/demo/companies';
import { Button, Row, space, Stack, Text, widths } from '@wayload/mobile/src/ui';
import { capitalize } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DemoSignIn } from './use-demo-sign-in';

/** Between them they take a load from booking to delivery. */
const FIRST_TO_TRY = [PEOPLE.bram, PEOPLE.dorota, PEOPLE.piotr];

interface DemoInvitationProps {
  demo: DemoSignIn;
  onShowAll: () => void;
}

export function DemoInvitation({ demo, onShowAll }: DemoInvitationProps): ReactElement {
  return (
    <Stack gap="xs" padding="lg" style={styles.column}>
      <Row justify="between">
        <Text variant="subtitle">Try the demo as a…</Text>
        <Button variant="link" label="All accounts" onPress={onShowAll} />
      </Row>
      <Row gap="sm">
        {FIRST_TO_TRY.map((person) => (
          <Stack key={person.email} style={styles.choice}>
            <Button
              variant="outline"
              size="small"
              label={capitalize(person.role)}
              busy={demo.pending === person}
              onPress={() => demo.signInAs(person)}
            />
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: widths.narrow, paddingTop: space.xs },
  choice: { flexGrow: 1 },
});
