import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from './font-scale';
import { space } from './tokens';

interface FieldRowProps {
  children: ReactNode;
  /** The least width of a field. One that would get less moves to the next line. */
  least?: number;
}

/** Fields of equal width, side by side where there is room. */
export function FieldRow({ children, least = 200 }: FieldRowProps): ReactElement {
  const flexBasis = least * useFontScale();
  return (
    <View style={styles.row}>
      {Children.map(children, (field) => (
        <View style={[styles.cell, { flexBasis }]}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
