import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Stack } from './Stack';
import { Text } from './Text';
import { themedStyles } from './theme';
import { space } from './tokens';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** Rows in one card, with a line between them. */
export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      {title ? (
        <Text variant="overline" color="secondary" heading={2} style={styles.title}>
          {title}
        </Text>
      ) : null}
      <Card padding="none" gap="none">
        {Children.map(children, (row) => (row ? <View style={styles.row}>{row}</View> : null))}
      </Card>
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  title: { marginTop: space.sm, marginHorizontal: space.xs },
  // Pulled up by its own line, which hides that of the first row and of any row that draws nothing.
  row: { marginTop: -1, borderTopWidth: 1, borderColor: palette.border },
}));
