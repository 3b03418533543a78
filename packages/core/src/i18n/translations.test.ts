import { flattenObject, isString, pickBy } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { createTranslations, LANGUAGES, translatorFor } from './translations';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const textsOf = (language) =>
  pickBy(
    flattenObject(createTranslations(language).getResourceBundle(language, 'translation')),
    isString,
  );
const placeholdersOf = (text) =>
  new Set(
    [...text.matchAll(/{{(\w+)/g)].map(([, name]) => name).filter((name) => name !== 'count'),
  );

const english = textsOf('en');

describe.each(LANGUAGES)('the %s texts', (language) => {
  const texts = textsOf(language);

  test('cover every English text, in every plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expected = Object.keys(english).flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );
    expect(Object.keys(texts).sort()).toEqual([...new Set(expected)].sort());
  });

  test('are never blank and fill in the same values as the English ones', () => {
    for (const [key, text] of Object.entries(texts)) {
      expect(text, key).not.toBe('');
      expect(placeholdersOf(text), key).toEqual(
        placeholdersOf(english[key.replace(PLURAL_SUFFIX, '_other')]),
      );
    }
  });
});

test('a value that looks like a placeholder or markup stays as it was typed', () => {
  const typed = '<b>{{ref}}</b> $t(common.save)';
  expect(translatorFor('en')('missing', { defaultValue: '{{name}}', name: typed })).toBe(typed);
});
