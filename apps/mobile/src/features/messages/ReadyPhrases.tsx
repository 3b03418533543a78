import { READY_PHRASES, type ReadyPhrase } from '@wayload/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { radius, Row, space, Tappable, Text, themedStyles } from '../../ui';
import { DOUBLE_TAP_MS, useIsRecent } from '../trip/use-is-recent';

/** Large enough for a gloved hand. One tap sends. */
export function ReadyPhrases({
  onChoose,
}: {
  onChoose: (phrase: ReadyPhrase) => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [chosenAt, setChosenAt] = useState<string>();
  const justChose = useIsRecent(chosenAt, DOUBLE_TAP_MS);

  function choose(phrase: ReadyPhrase): void {
    setChosenAt(new Date().toISOString());
    onChoose(phrase);
  }

  return (
    <Row wrap align="stretch" role="group" aria-label={t('messages.readyPhrases')}>
      {READY_PHRASES.map((phrase) => (
        <Tappable
          key={phrase}
          disabled={justChose}
          onPress={() => choose(phrase)}
          style={styles.phrase}
        >
          <Text weight="semibold" align="center" maxFontSizeMultiplier={1.3}>
            {t(`messages.phrase.${phrase}`)}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  phrase: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
    borderRadius: radius.lg,
  },
}));
