import { useNavigation, useRoute } from '@react-navigation/native';
import { useSections } from './use-sections';

/** Returns the `onBack` handler of a section that has no tab, or undefined if it has one. */
export function useSectionBack(): (() => void) | undefined {
  const navigation = useNavigation();
  const route = useRoute();
  const { more } = useSections();

  function goBack(): void {
    // A deep link opens the section without any history.
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.navigate('Sections', { screen: 'Profile' });
  }

  return more.some(({ name }) => name === route.name) ? goBack : undefined;
}
