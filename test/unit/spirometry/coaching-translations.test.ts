import { catalogue } from '@/src/shared/i18n/catalogue';
import { coachingTranslations } from '@/src/shared/i18n/coaching-translations';

function flattenPhrases(groups: Record<string, Record<string, string>>) {
  return Object.entries(groups).flatMap(([group, phrases]) =>
    Object.entries(phrases).map(([name, text]) => ({ key: `${group}.${name}`, text })),
  );
}

const englishPhrases = flattenPhrases(catalogue.coaching);

describe.each(['de', 'es', 'fr', 'it', 'nl', 'pl', 'pt'] as const)('language %s', (language) => {
  const phrases = flattenPhrases(coachingTranslations[language].coaching);

  it('has exactly the English keys', () => {
    expect(phrases.map(({ key }) => key)).toEqual(englishPhrases.map(({ key }) => key));
  });

  it('has no empty or untranslated phrase', () => {
    const invalidTexts = ['', ...englishPhrases.map(({ text }) => text)];

    expect(phrases.filter(({ text }) => invalidTexts.includes(text))).toEqual([]);
  });
});
