import type { RandomSource } from '../random/randomSource';
import type { GameRules } from './gameRules';

const WORD_CATEGORIES = ['study', 'nature', 'food', 'home', 'animals'] as const;

type WordCategory = (typeof WORD_CATEGORIES)[number];

/** The words of each category, separated by whitespace. */
export type WordList = Record<WordCategory, string>;

type WordEntry = { word: string; category: WordCategory };

export type WordScrambleRound = WordEntry & {
  letters: string[];
  /** `word` and its anagrams in the list. */
  acceptedWords: string[];
};

export const MIN_WORD_LENGTH = 4;
export const MAX_WORD_LENGTH = 8;
const LEVELS_PER_LETTER = 2;
const MAX_SHUFFLE_COUNT = 100;

/** Words are upper case and in NFC, so a letter and its accent are one character. */
export function parseWordList(wordList: WordList): WordEntry[] {
  return WORD_CATEGORIES.flatMap((category) =>
    wordList[category]
      .trim()
      .toUpperCase()
      .normalize('NFC')
      .split(/\s+/)
      .map((word) => ({ word, category })),
  );
}

export function sortLetters(word: string): string {
  return [...word].sort().join('');
}

function scrambleWord(word: string, acceptedWords: string[], random: RandomSource): string[] {
  for (let shuffleCount = 0; shuffleCount < MAX_SHUFFLE_COUNT; shuffleCount++) {
    const letters = random.shuffleItems([...word]);
    if (!acceptedWords.includes(letters.join(''))) return letters;
  }
  throw new RangeError(`word must have a permutation that is not in the list, received ${word}`);
}

export function isAcceptedWord({ acceptedWords }: WordScrambleRound, word: string): boolean {
  return acceptedWords.includes(word);
}

export function createWordScrambleRules(wordList: WordList): GameRules<WordScrambleRound, string> {
  const entries = parseWordList(wordList);
  return {
    generateRound({ level, random, previousRounds }) {
      const wordLength = Math.min(
        MIN_WORD_LENGTH + Math.floor(level / LEVELS_PER_LETTER),
        MAX_WORD_LENGTH,
      );
      const candidates = entries.filter(({ word }) => word.length === wordLength);
      const usedWords = previousRounds.flatMap((round) => round.acceptedWords);
      const unusedCandidates = candidates.filter(({ word }) => !usedWords.includes(word));
      const entry = random.pickItem(unusedCandidates.length > 0 ? unusedCandidates : candidates);
      const acceptedWords = candidates
        .map(({ word }) => word)
        .filter((word) => sortLetters(word) === sortLetters(entry.word));
      return { ...entry, acceptedWords, letters: scrambleWord(entry.word, acceptedWords, random) };
    },
    isCorrectAnswer: isAcceptedWord,
  };
}
