import type { ReactElement } from 'react';
import { useSession } from '../api';
import { SignInLinkScreen } from '../features/sign-in/SignInLinkScreen';
import { SignInScreen } from '../features/sign-in/SignInScreen';
import { visitorLinks } from './links';
import { AppStack, NavigationRoot } from './NavigationRoot';
import { getSecondaryScreen } from './screen-loader';

const FRESH_START = { routes: [{ name: 'SignIn' }] };

export function VisitorNavigator(): ReactElement {
  // After an expired session one carries on where one was; after signing out, the next person doesn't.
  const signedOut = useSession((state) => state.ending === 'signedOut');
  return (
    <NavigationRoot linking={visitorLinks} initialState={signedOut ? FRESH_START : undefined}>
      <AppStack.Navigator screenOptions={{ headerShown: false }}>
        <AppStack.Screen name="SignIn" component={SignInScreen} />
        <AppStack.Screen name="SignInLink" component={SignInLinkScreen} />
        <AppStack.Screen name="Privacy" component={getSecondaryScreen('PrivacyScreen')} />
        <AppStack.Screen
          name="DeletionGuide"
          component={getSecondaryScreen('DeletionGuideScreen')}
        />
      </AppStack.Navigator>
    </NavigationRoot>
  );
}
