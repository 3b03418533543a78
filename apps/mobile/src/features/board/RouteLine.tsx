import type { BoardEntry } from '@wayload/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Text, useIsCompact } from '../../ui';

/** A town name up to this length fits in half of the line, so it is never truncated. */
const SHORT_NAME_LENGTH = 10;

interface RouteLineProps {
  entry: BoardEntry;
  variant: 'subtitle' | 'small';
}

/** Truncates origin and destination separately, so that a long origin cannot hide the destination. */
export function RouteLine({
  entry: { origin, destination },
  variant,
}: RouteLineProps): ReactElement {
  const isCompact = useIsCompact();
  const textProps = { variant, weight: 'semibold', numberOfLines: 1 } as const;

  if (isCompact) {
    return (
      <>
        <Text {...textProps}>{origin}</Text>
        <Text {...textProps}>→ {destination}</Text>
      </>
    );
  }
  return (
    <Row gap="xs">
      {[origin, '→', destination].map((text, index) => (
        <Text key={index} {...textProps} style={text.length <= SHORT_NAME_LENGTH && styles.fixed}>
          {text}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ fixed: { flexShrink: 0 } });
