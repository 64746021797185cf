import deburr from 'lodash/deburr';
import groupBy from 'lodash/groupBy';
import once from 'lodash/once';
import range from 'lodash/range';
import { foldText } from '../text/foldText';

/** Inclusive code point ranges of the scripts that have letter case and accents. */
const LETTER_RANGES = [
  [0x41, 0x5a], // A-Z
  [0x61, 0x7a], // a-z
  [0xc0, 0x21b], // accented Latin
  [0x386, 0x4ff], // Greek and Cyrillic
  [0x1e9e, 0x1ef9], // capital ß and Vietnamese
] as const;

const GLOB_OPERATORS = '*?[';

/** Upper-casing merges σ with ς. `deburr` covers letters without a decomposition, such as ł. */
function getBaseLetter(character: string): string {
  return deburr(foldText(character.toUpperCase()));
}

const getVariantsByBaseLetter = once(() => {
  const codePoints = LETTER_RANGES.flatMap(([first, last]) => range(first, last + 1));
  return groupBy([...String.fromCodePoint(...codePoints)], getBaseLetter);
});

function buildCharacterPattern(character: string): string {
  if (GLOB_OPERATORS.includes(character)) return `[${character}]`;
  const variants = getVariantsByBaseLetter()[getBaseLetter(character)];
  return variants ? `[${character}${variants.join('')}]` : character;
}

/**
 * Returns the SQLite GLOB pattern of any text that contains `searchText`, in any letter case and
 * with any accents. LIKE is no alternative: it folds ASCII letters only.
 */
export function buildSearchPattern(searchText: string): string {
  const characters = [...searchText.trim().normalize('NFC')];
  return `*${characters.map(buildCharacterPattern).join('')}*`;
}
