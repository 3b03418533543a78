import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type LinkingOptions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { usePalette } from '../ui';
import type { AppRoutes } from './routes';
import { prefetchSecondaryScreens } from './screen-loader';

export const AppStack = createNativeStackNavigator<AppRoutes>();

interface NavigationRootProps {
  linking: LinkingOptions<AppRoutes>;
  initialState?: InitialState;
  children: ReactNode;
}

export function NavigationRoot(props: NavigationRootProps): ReactElement {
  const { page } = usePalette();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={prefetchSecondaryScreens}
      {...props}
    />
  );
}
