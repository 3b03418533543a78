import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, ScreenTitle, space, Stack, Text, useIsDesk } from '../../ui';
import { BrandPanel } from './BrandPanel';
import { Wordmark } from './Wordmark';

interface EntranceProps {
  title: string;
  lead: string;
  children: ReactNode;
  /** Set apart, at the foot of the page. */
  foot?: ReactNode;
}

/** The page around each step of getting in. */
export function Entrance({ title, lead, children, foot }: EntranceProps): ReactElement {
  const isDesk = useIsDesk();
  return (
    <View style={styles.page}>
      {isDesk && <BrandPanel />}
      <Screen width="narrow">
        <Stack gap="xl" justify={isDesk ? 'center' : 'start'} style={styles.step}>
          {!isDesk && <Wordmark />}
          <Stack gap="xs">
            <ScreenTitle>{title}</ScreenTitle>
            <Text color="secondary">{lead}</Text>
          </Stack>
          <Stack gap="lg">{children}</Stack>
        </Stack>
        {foot}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row' },
  step: { flexGrow: 1, padding: space.sm },
});
