import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ScreenTitleProps } from './ScreenTitle';
import { Text } from './Text';

/** A screen's main heading. It names the document, and takes the focus when its screen appears. */
export function ScreenTitle(props: ScreenTitleProps): ReactElement {
  const { t } = useTranslation();
  // Undefined on the screens outside the navigators, which are never covered.
  const navigation = use(NavigationContext);
  const id = useId();
  const documentTitle = `${props.children} · ${t('common.appName')}`;

  const presentTitle = useEffectEvent(() => {
    if (navigation && !navigation.isFocused()) return;
    document.title = documentTitle;
    focusHeading(id);
  });

  useEffect(() => {
    presentTitle();
    return navigation?.addListener('focus', () => presentTitle());
  }, [navigation, documentTitle]);

  return (
    <Text
      variant="display"
      {...props}
      id={id}
      heading={1}
      aria-live="polite"
      style={[styles.heading, props.style]}
    />
  );
}

/** Does nothing if the focus is already inside the heading's screen, or in a dialog. */
function focusHeading(id: string): void {
  const heading = document.getElementById(id);
  const { activeElement } = document;
  if (!heading || heading.closest('main')?.contains(activeElement)) return;
  if (activeElement?.closest('[aria-modal]')) return;

  heading.tabIndex = -1;
  heading.focus({ preventScroll: true });
}

// The heading is not a control, so it shows no focus ring.
const styles = StyleSheet.create({ heading: { outlineStyle: 'solid', outlineWidth: 0 } });
