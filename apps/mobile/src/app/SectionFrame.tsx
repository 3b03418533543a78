import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AboveTabBar } from '../ui';

/** A browser keeps visited sections in the page, where the Tab key would reach their controls. */
export function SectionFrame({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return (
    <View {...(Platform.OS === 'web' && { inert: !isFocused })} style={styles.frame}>
      <AboveTabBar>{children}</AboveTabBar>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
