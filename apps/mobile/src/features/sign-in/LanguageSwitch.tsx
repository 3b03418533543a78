import { LANGUAGE_NAMES, LANGUAGES } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createRovingFocus,
  radius,
  Row,
  space,
  Tappable,
  Text,
  themedStyles,
  TOUCH_TARGET,
} from '../../ui';

/** For someone who isn't signed in. A new account takes the language chosen here. */
export function LanguageSwitch(): ReactElement {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const selectedIndex = LANGUAGES.findIndex((language) => language === i18n.language);
  const rovingFocus = createRovingFocus({ selectedIndex, selectOnFocus: true });
  return (
    <Row
      {...rovingFocus.groupProps}
      role="radiogroup"
      aria-label={t('profile.language')}
      gap="xs"
      justify="center"
      wrap
    >
      {LANGUAGES.map((language, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Tappable
            key={language}
            role="radio"
            aria-checked={isSelected}
            tabIndex={rovingFocus.getTabIndex(index)}
            onPress={() => i18n.changeLanguage(language)}
            style={[styles.choice, isSelected && styles.selected]}
          >
            <Text
              variant="small"
              weight={isSelected ? 'semibold' : 'regular'}
              color={isSelected ? 'primary' : 'secondary'}
            >
              {LANGUAGE_NAMES[language]}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  choice: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: palette.fill },
}));
