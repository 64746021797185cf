import deburr from 'lodash/deburr';
import groupBy from 'lodash/groupBy';
import once from 'lodash/once';
import range from 'lodash/range';
import union from 'lodash/union';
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
const NON_ASCII_RUN = /[\u0080-\uffff]{3,}/;

type SearchPatterns = {
  /** Lists every variant of each letter. A vowel has about 60, which makes a scan slow. */
  exact: string;
  /** Replaces each list of variants by its range, so it matches a superset several times faster. */
  prefilter: string;
};

/** Upper-casing merges σ with ς. `deburr` covers letters without a decomposition, such as ł. */
function getBaseLetter(character: string): string {
  return deburr(foldText(character.toUpperCase()));
}

const getVariantsByBaseLetter = once(() => {
  const codePoints = LETTER_RANGES.flatMap(([first, last]) => range(first, last + 1));
  return groupBy([...String.fromCodePoint(...codePoints)], getBaseLetter);
});

function buildCharacterPatterns(character: string): SearchPatterns {
  const variants = getVariantsByBaseLetter()[getBaseLetter(character)];
  if (!variants) {
    const literal = GLOB_OPERATORS.includes(character) ? `[${character}]` : character;
    return { exact: literal, prefilter: literal };
  }
  const exact = `[${union(variants, [character]).sort().join('')}]`;
  return { exact, prefilter: exact.replace(NON_ASCII_RUN, (run) => `${run[0]}-${run.slice(-1)}`) };
}

/**
 * Returns the SQLite GLOB patterns of any text that contains `searchText`, in any letter case and
 * with any accents. LIKE is no alternative: it folds ASCII letters only.
 */
export function buildSearchPatterns(searchText: string): SearchPatterns {
  const patterns = [...searchText.trim().normalize('NFC')].map(buildCharacterPatterns);
  return {
    exact: `*${patterns.map(({ exact }) => exact).join('')}*`,
    prefilter: `*${patterns.map(({ prefilter }) => prefilter).join('')}*`,
  };
}
