import { formatRoute, type ShipmentSummary } from '@wayload/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui';

interface RouteTitleProps {
  shipment: ShipmentSummary;
  variant: 'subtitle' | 'small';
}

export function RouteTitle({ shipment, variant }: RouteTitleProps): ReactElement {
  const cancelled = shipment.status === 'cancelled';
  return (
    <Text
      variant={variant}
      weight="semibold"
      color={cancelled ? 'secondary' : 'primary'}
      numberOfLines={3}
      style={cancelled && styles.struck}
    >
      {formatRoute(shipment.digest)}
    </Text>
  );
}

const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });
