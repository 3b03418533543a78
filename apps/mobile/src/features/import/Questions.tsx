import {
  readNumber,
  type DateOrder,
  type DecimalMark,
  type Formats,
  type ImportChoices,
  type ImportPreview,
  type Translate,
} from '@wayload/core';
import { parseTypedDay } from '@wayload/core/booking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { messageOf } from '../../api';
import { useFormats } from '../../device/locale';
import { ChoiceGroup, SelectField, space, type Choice } from '../../ui';
import { useCarriers } from '../booking/parties/use-carriers';

interface QuestionsProps {
  preview: ImportPreview;
  choices: ImportChoices;
  onAnswer: (answer: ImportChoices) => void;
}

/** What the file leaves open, asked once for all its rows. */
export function Questions({ preview, choices, onAnswer }: QuestionsProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const carriers = useCarriers();
  const { tabs, tab, questions } = preview;
  if (tabs.length < 2 && !Object.values(questions).some(Boolean)) return null;

  return (
    <View style={styles.questions}>
      {tabs.length > 1 && (
        <View style={styles.question}>
          <SelectField
            label={t('importing.ask.tab')}
            options={tabs.map((label, index) => ({ value: String(index), label }))}
            value={String(tab)}
            onChange={(index) => onAnswer({ tab: Number(index) })}
          />
        </View>
      )}
      {questions.carrier && (
        <View style={styles.question}>
          <SelectField
            label={t('importing.ask.carrier')}
            placeholder={t('importing.ask.choose')}
            error={carriers.error ? messageOf(carriers.error, t) : undefined}
            options={carriers.choices}
            value={choices.carrierId}
            onChange={(carrierId) => onAnswer({ carrierId })}
          />
        </View>
      )}
      {questions.dateOrder !== null && (
        <View style={styles.question}>
          <ChoiceGroup
            label={t('importing.ask.dateOrder', { text: questions.dateOrder })}
            hint={t('importing.ask.once')}
            options={daysMeantBy(questions.dateOrder, t, formats)}
            value={choices.dateOrder}
            onChange={(dateOrder) => onAnswer({ dateOrder })}
          />
        </View>
      )}
      {questions.decimalMark !== null && (
        <View style={styles.question}>
          <ChoiceGroup
            label={t('importing.ask.decimalMark', { text: questions.decimalMark })}
            hint={t('importing.ask.once')}
            options={numbersMeantBy(questions.decimalMark, t)}
            value={choices.decimalMark}
            onChange={(decimalMark) => onAnswer({ decimalMark })}
          />
        </View>
      )}
    </View>
  );
}

function daysMeantBy(text: string, t: Translate, formats: Formats): Choice<DateOrder>[] {
  return (['dayFirst', 'monthFirst'] as const).flatMap((value) => {
    const day = parseTypedDay(text)?.meanings[value];
    return day ? { value, label: formats.day(day), description: t(`importing.ask.${value}`) } : [];
  });
}

/** Both answers are written without any mark, which would only raise the question again. */
function numbersMeantBy(text: string, t: Translate): Choice<DecimalMark>[] {
  return ([',', '.'] as const).flatMap((value) => {
    const reading = readNumber(text, 'en', { decimalMark: value });
    if ('flaw' in reading) return [];
    const figure = String(Math.round(reading.value));
    return {
      value,
      label: Number.isInteger(reading.value) ? figure : t('importing.ask.about', { figure }),
      description: t(text.includes(value) ? 'importing.ask.decimals' : 'importing.ask.thousands'),
    };
  });
}

const styles = StyleSheet.create({
  questions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  question: { flexGrow: 1, flexBasis: 260, maxWidth: 560 },
});
