import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** While `isEnabled`, Android's Back calls `onBack` and iOS's swipe does not leave the screen. */
export function useBackOverride(isEnabled: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  const handleBack = useLatestCallback(() => {
    onBack();
    return true;
  });

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return;
      navigation.setOptions({ gestureEnabled: false });
      const subscription = BackHandler.addEventListener('hardwareBackPress', handleBack);
      return () => {
        subscription.remove();
        navigation.setOptions({ gestureEnabled: true });
      };
    }, [isEnabled, navigation, handleBack]),
  );
}
