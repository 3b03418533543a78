import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';
import type { Tone } from './tokens';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** The button that says what to do next. */
  action?: ReactNode;
  testID?: string;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  testID,
}: EmptyStateProps): ReactElement {
  return (
    <Stack
      align="center"
      justify="center"
      gap="lg"
      padding="xl"
      testID={testID}
      style={styles.room}
    >
      <IconTile icon={icon} tone={tone} size={64} round />
      <Stack gap="xs" style={styles.words}>
        <Text variant="lead" weight="bold" align="center" heading={2}>
          {title}
        </Text>
        {message ? (
          <Text color="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action}
    </Stack>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1 },
  words: { width: '100%', maxWidth: 400 },
});
