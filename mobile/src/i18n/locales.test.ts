import uniq from 'lodash/uniq';
import { LANGUAGES } from './languages';
import { resources } from './resources.generated';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

/** "Failed", "overdue" and "streak". */
const BANNED_WORDS = {
  en: /\b(fail|overdue|streak|game over)/i,
  de: /fehlgeschlagen|gescheitert|überfällig|\bserie\b|streak/i,
  es: /\bfall(ó|id[oa]|ado)|atrasad|vencid|racha/i,
  fr: /échou|échec|en retard|\bsérie\b/i,
  it: /fallit|in ritardo|\bserie\b|striscia/i,
  pl: /niepowodzeni|nie powiod|nieudan|zaległ|po terminie|\bseri[aię](?!\p{L})|passa/iu,
  pt: /falh(a|ou)|atrasad|vencid|ofensiva/i,
};

function listTexts(node, keyPrefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [{ key: keyPrefix + name, text: value }]
      : listTexts(value, `${keyPrefix}${name}.`),
  );
}

function listBaseKeys(texts) {
  return uniq(texts.map(({ key }) => key.replace(PLURAL_SUFFIX, ''))).sort();
}

function listPlaceholders(texts) {
  const placeholders = texts.flatMap(({ key, text }) =>
    (text.match(/{{.*?}}/g) ?? []).map(
      (placeholder) => `${key.replace(PLURAL_SUFFIX, '')} ${placeholder}`,
    ),
  );
  return uniq(placeholders).sort();
}

const englishTexts = listTexts(resources.en);

describe.each(LANGUAGES)('%s', (language) => {
  const texts = listTexts(resources[language]);

  it('has the same keys as English', () => {
    expect(listBaseKeys(texts)).toEqual(listBaseKeys(englishTexts));
  });

  it('has the same placeholders as English', () => {
    expect(listPlaceholders(texts)).toEqual(listPlaceholders(englishTexts));
  });

  it('has every plural form of the language', () => {
    const isPlural = ({ key }) => PLURAL_SUFFIX.test(key);
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = listBaseKeys(englishTexts.filter(isPlural)).flatMap((key) =>
      pluralCategories.map((category) => `${key}_${category}`),
    );

    expect(
      texts
        .filter(isPlural)
        .map(({ key }) => key)
        .sort(),
    ).toEqual(expectedKeys.sort());
  });

  it('has no empty text', () => {
    expect(texts.filter(({ text }) => text.trim() === '')).toEqual([]);
  });

  it('has no banned word', () => {
    expect(texts.filter(({ text }) => BANNED_WORDS[language].test(text))).toEqual([]);
  });
});
