import { LANGUAGE_NAMES, LANGUAGES } from '@wayload/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { radius, Row, space, Tappable, Text, themedStyles, TOUCH_TARGET } from '../../ui';

/** For someone who isn't signed in. A new account takes the language chosen here. */
export function LanguageSwitch(): ReactElement {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={t('profile.language')} gap="xs" justify="center" wrap>
      {LANGUAGES.map((language) => {
        const chosen = language === i18n.language;
        return (
          <Tappable
            key={language}
            role="radio"
            aria-checked={chosen}
            onPress={() => i18n.changeLanguage(language)}
            style={[styles.choice, chosen && styles.chosen]}
          >
            <Text
              variant="small"
              weight={chosen ? 'semibold' : 'regular'}
              color={chosen ? 'primary' : 'secondary'}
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
  chosen: { backgroundColor: palette.fill },
}));
