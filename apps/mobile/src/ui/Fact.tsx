import type { ReactElement, ReactNode } from 'react';
import { useIsCompact } from './font-scale';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { themedStyles, type ColorRole } from './theme';
import { radius } from './tokens';

interface FactProps {
  label: string;
  /** Words or a figure. */
  value: ReactNode;
  /**
   * `row` sets the value right of its label and `column` below it. `stacked` sets it large below an
   * overline, and `tile` does so on grey.
   */
  variant?: 'row' | 'column' | 'stacked' | 'tile';
  note?: string;
  noteColor?: ColorRole;
  grow?: boolean;
  testID?: string;
}

export function Fact({
  label,
  value,
  variant = 'row',
  note,
  noteColor = 'secondary',
  ...layout
}: FactProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const remark = note ? (
    <Text variant="badge" color={noteColor}>
      {note}
    </Text>
  ) : null;

  if (variant === 'column' || (variant === 'row' && isCompact)) {
    return (
      <Stack {...layout} gap="none">
        <Text variant="small" color="secondary">
          {label}
        </Text>
        <Text variant="small" weight="medium" selectable>
          {value}
        </Text>
        {remark}
      </Stack>
    );
  }

  if (variant === 'row') {
    return (
      <Row {...layout} align="start" gap="lg">
        <Text variant="small" color="secondary" style={styles.label}>
          {label}
        </Text>
        <Stack gap="none" align="end" grow>
          <Text variant="small" weight="medium" align="right" selectable style={styles.value}>
            {value}
          </Text>
          {remark}
        </Stack>
      </Row>
    );
  }

  const isTile = variant === 'tile';
  return (
    <Stack
      {...layout}
      gap="xxs"
      padding={isTile ? 'md' : 'none'}
      style={[styles.stacked, isTile && styles.tile, isTile && isCompact && styles.fullWidth]}
    >
      <Text variant="overline" color="secondary">
        {label}
      </Text>
      <Row gap="xs" align="baseline" wrap>
        <Text variant={isTile ? 'subtitle' : 'title'} weight="bold" selectable>
          {value}
        </Text>
        {remark}
      </Row>
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  label: { maxWidth: '50%' },
  value: { maxWidth: '100%' },
  stacked: { alignSelf: 'stretch' },
  fullWidth: { minWidth: '100%' },
  tile: { borderRadius: radius.md, backgroundColor: palette.fill },
}));
