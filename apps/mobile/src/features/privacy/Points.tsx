import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Icon, Row, Stack, Text, usePalette, type IconName } from '../../ui';

interface PointsProps {
  icon: IconName;
  title: string;
  /** One point on each line. */
  points: string;
  losses?: boolean;
}

export function Points({ icon, title, points, losses }: PointsProps): ReactElement {
  const { fill } = usePalette().tones.danger;
  const color = losses ? 'danger' : 'primary';
  return (
    <Card style={losses && { backgroundColor: fill, borderColor: fill }}>
      <Row>
        <Icon name={icon} size={18} color={color} />
        <Text variant="subtitle" color={color} heading={2} grow>
          {title}
        </Text>
      </Row>
      <Stack role="list" gap="sm">
        {points.split('\n').map((point) => (
          <Row key={point} role="listitem" align="start">
            <Text aria-hidden color="secondary" align="center" style={styles.bullet}>
              {'•'}
            </Text>
            <Text grow>{point}</Text>
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ bullet: { width: 18 } });
