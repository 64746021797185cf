import countBy from 'lodash/countBy';
import range from 'lodash/range';
import uniq from 'lodash/uniq';
import { LANGUAGES } from '../../i18n/languages';
import { createRandomSource } from '../random/randomSource';
import { WORD_LISTS } from './words/wordLists';
import {
  createWordScrambleRules,
  isAcceptedWord,
  MAX_WORD_LENGTH,
  MIN_WORD_LENGTH,
  parseWordList,
} from './wordScramble';

/** Level 0 draws words of four letters, so it draws from `words` only. */
function generateRound(words: string, previousRounds = []) {
  const rules = createWordScrambleRules({
    study: words,
    nature: 'river',
    food: 'lemon',
    home: 'table',
    animals: 'otter',
  });
  return rules.generateRound({ level: 0, random: createRandomSource(1), previousRounds });
}

it.each([
  ['NOTE', true],
  ['TONE', true],
  ['ENOT', false],
])('with "note" and "tone" in the list, acceptance of %s is %s', (answer, isAccepted) => {
  expect(isAcceptedWord(generateRound('note tone'), answer)).toBe(isAccepted);
});

it('keeps a combining accent on its letter', () => {
  expect(generateRound('cafe\u0301').letters.sort()).toEqual(['A', 'C', 'F', 'É']);
});

it('draws an unused word while there is one', () => {
  const firstRound = generateRound('book page');

  expect(generateRound('book page', [firstRound]).word).not.toBe(firstRound.word);
});

it('repeats a word once all of its length are used', () => {
  expect(generateRound('book', [generateRound('book')]).word).toBe('BOOK');
});

it('throws for a word that has no other permutation', () => {
  expect(() => generateRound('aaaa')).toThrow(RangeError);
});

describe.each(LANGUAGES)('the %s word list', (language) => {
  const words = parseWordList(WORD_LISTS[language]).map(({ word }) => word);

  it('has at least 120 words', () => {
    expect(words.length).toBeGreaterThanOrEqual(120);
  });

  it('has no duplicate', () => {
    expect(uniq(words)).toEqual(words);
  });

  it('has only letters', () => {
    expect(words.filter((word) => /\P{Lu}/u.test(word))).toEqual([]);
  });

  it('has exactly the supported lengths', () => {
    expect(new Set(words.map(({ length }) => length))).toEqual(
      new Set(range(MIN_WORD_LENGTH, MAX_WORD_LENGTH + 1)),
    );
  });

  it('has at least 10 words of each length', () => {
    expect(Math.min(...Object.values(countBy(words, 'length')))).toBeGreaterThanOrEqual(10);
  });
});
