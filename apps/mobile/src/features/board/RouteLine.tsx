import type { BoardEntry } from '@wayload/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Text } from '../../ui';

interface RouteLineProps {
  entry: BoardEntry;
  variant: 'subtitle' | 'small';
}

/** Truncates origin and destination separately, so that a long origin cannot hide the destination. */
export function RouteLine({ entry, variant }: RouteLineProps): ReactElement {
  const textProps = { variant, weight: 'semibold', numberOfLines: 1 } as const;
  return (
    <Row gap="xs">
      <Text {...textProps}>{entry.origin}</Text>
      <Text {...textProps} style={styles.arrow}>
        →
      </Text>
      <Text {...textProps}>{entry.destination}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ arrow: { flexShrink: 0 } });
