import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Screen } from '../../ui';

/** The page while a form waits for what it starts from, or cannot be opened. */
export function BeforeForm({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen width="wide" title={title} onBack={() => navigation.goBack()}>
      {children}
    </Screen>
  );
}
