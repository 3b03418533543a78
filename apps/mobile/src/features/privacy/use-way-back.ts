import { StackActions, useNavigation } from '@react-navigation/native';

/** A visitor who came straight to a page's address has nothing behind it, and goes to sign-in. */
export function useWayBack(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.dispatch(
      navigation.canGoBack() ? StackActions.pop() : StackActions.replace('SignIn'),
    );
}
