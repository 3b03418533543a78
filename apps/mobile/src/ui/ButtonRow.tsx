import { createContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Row } from './Row';
import { useIsDesk } from './use-is-desk';

export const ButtonWidth = createContext<ViewStyle | null>(null);

interface ButtonRowProps {
  children: ReactNode;
  /** Fills the width at a desk too. */
  fill?: boolean;
}

/** Buttons share a phone's width, two to a line where their words fit. At a desk they sit right. */
export function ButtonRow({ children, fill }: ButtonRowProps): ReactElement {
  const isDesk = useIsDesk();
  return (
    <Row wrap justify="end">
      <ButtonWidth value={isDesk && !fill ? styles.natural : styles.shared}>{children}</ButtonWidth>
    </Row>
  );
}

const styles = StyleSheet.create({
  natural: { minWidth: 140 },
  shared: { flexGrow: 1, minWidth: '48%' },
});
