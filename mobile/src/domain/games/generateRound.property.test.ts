import fc from 'fast-check';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import meanBy from 'lodash/meanBy';
import range from 'lodash/range';
import uniq from 'lodash/uniq';
import uniqWith from 'lodash/uniqWith';
import { createRandomSource } from '../random/randomSource';
import { OPTION_COUNT } from './choices';
import type { GameRules } from './gameRules';
import { memoryGridRules } from './memoryGrid';
import { patternRules } from './pattern';
import { quickMathsRules } from './quickMaths';
import { sequenceRecallRules } from './sequenceRecall';
import { spotTheOddRules } from './spotTheOdd';
import { WORD_LISTS } from './words/wordLists';
import { createWordScrambleRules } from './wordScramble';

function generateRound<Round>(rules: GameRules<Round, never>, seed: number, level: number) {
  return rules.generateRound({ level, random: createRandomSource(seed), previousRounds: [] });
}

function assertEveryRound<Round>(
  rules: GameRules<Round, never>,
  assertRound: (round: Round) => void,
) {
  fc.assert(
    fc.property(fc.integer(), fc.nat(30), (seed, level) =>
      assertRound(generateRound(rules, seed, level)),
    ),
    { seed: 1, numRuns: 500 },
  );
}

function listAcceptedOptions(rules, round) {
  return round.options.filter((_option, index) => rules.isCorrectAnswer(round, index));
}

function countDistinct(items) {
  return uniqWith(items, isEqual).length;
}

describe('memory grid', () => {
  it('has distinct targets in fewer than half of its cells', () => {
    assertEveryRound(memoryGridRules, ({ columnCount, targetIndexes }) => {
      const cellIndexes = range(columnCount ** 2);

      expect(cellIndexes.filter((index) => targetIndexes.includes(index))).toEqual(targetIndexes);
      expect(targetIndexes.length).toBeLessThan(cellIndexes.length / 2);
    });
  });

  it('accepts the targets in any order', () => {
    assertEveryRound(memoryGridRules, (round) => {
      expect(memoryGridRules.isCorrectAnswer(round, [...round.targetIndexes].reverse())).toBe(true);
    });
  });

  it('rejects an answer that omits a target', () => {
    assertEveryRound(memoryGridRules, (round) => {
      expect(memoryGridRules.isCorrectAnswer(round, round.targetIndexes.slice(1))).toBe(false);
    });
  });
});

describe('quick maths', () => {
  function isTrueEquation({ left, operator, right, result }) {
    const results = {
      add: left + right,
      subtract: left - right,
      multiply: left * right,
      divide: left / right,
    };
    return results[operator] === result;
  }

  it('accepts exactly the one option that satisfies the equation', () => {
    assertEveryRound(quickMathsRules, (round) => {
      const expectedOptions = round.options.filter((value) =>
        isTrueEquation({ ...round.equation, [round.unknownTerm]: value }),
      );

      expect(expectedOptions).toHaveLength(1);
      expect(listAcceptedOptions(quickMathsRules, round)).toEqual(expectedOptions);
    });
  });

  it('offers four distinct positive integers', () => {
    assertEveryRound(quickMathsRules, ({ options }) => {
      expect(countDistinct(options.filter((value) => Number.isInteger(value) && value > 0))).toBe(
        OPTION_COUNT,
      );
    });
  });
});

describe('pattern', () => {
  /** Lists the next value under every period that `values` is consistent with, up to half its length. */
  function listContinuations(values) {
    const periods = range(1, values.length / 2 + 1).filter((period) =>
      values.every((value, index) => value === values[index % period]),
    );
    return uniq(periods.map((period) => values[values.length % period]));
  }

  it('accepts exactly one option, which is the only periodic continuation', () => {
    assertEveryRound(patternRules, (round) => {
      const continuations = mapValues(round.solution, (_value, attribute) =>
        listContinuations(round.sequence.map((figure) => figure[attribute])),
      );

      const acceptedValues = listAcceptedOptions(patternRules, round).map((figure) =>
        mapValues(figure, (value) => [value]),
      );

      expect(acceptedValues).toEqual([continuations]);
    });
  });

  it('offers four distinct figures', () => {
    assertEveryRound(patternRules, ({ options }) => {
      expect(countDistinct(options)).toBe(OPTION_COUNT);
    });
  });
});

describe('sequence recall', () => {
  it('accepts the digits in the direction of the round only', () => {
    assertEveryRound(sequenceRecallRules, (round) => {
      const answers = { forward: round.digits, backward: [...round.digits].reverse() };

      const acceptedDirections = Object.keys(answers).filter((direction) =>
        sequenceRecallRules.isCorrectAnswer(round, answers[direction]),
      );

      expect(acceptedDirections).toEqual([round.direction]);
    });
  });
});

describe('spot the odd', () => {
  it('accepts exactly the one figure that occurs once', () => {
    assertEveryRound(spotTheOddRules, (round) => {
      const expectedOptions = round.options.filter(
        (figure) => round.options.filter((other) => isEqual(figure, other)).length === 1,
      );

      expect(expectedOptions).toHaveLength(1);
      expect(listAcceptedOptions(spotTheOddRules, round)).toEqual(expectedOptions);
    });
  });

  it('fills its grid', () => {
    assertEveryRound(spotTheOddRules, ({ options, columnCount }) => {
      expect(options).toHaveLength(columnCount ** 2);
    });
  });
});

describe.each(Object.entries(WORD_LISTS))('word scramble in %s', (_language, wordList) => {
  const rules = createWordScrambleRules(wordList);

  it('offers the letters of an accepted word', () => {
    assertEveryRound(rules, (round) => {
      expect([...round.letters].sort()).toEqual([...round.word].sort());
      expect(rules.isCorrectAnswer(round, round.word)).toBe(true);
    });
  });

  it('never offers the letters in an accepted order', () => {
    assertEveryRound(rules, (round) => {
      expect(rules.isCorrectAnswer(round, round.letters.join(''))).toBe(false);
    });
  });
});

it.each([
  ['memory grid', memoryGridRules, (round) => round.targetIndexes.length],
  ['quick maths', quickMathsRules, (round) => round.equation.left],
  ['word scramble', createWordScrambleRules(WORD_LISTS.en), (round) => round.letters.length],
  ['pattern', patternRules, (round) => countDistinct(round.sequence)],
  ['sequence recall', sequenceRecallRules, (round) => round.digits.length],
  ['spot the odd', spotTheOddRules, (round) => countDistinct(round.options)],
])('%s has larger rounds at level 10 than at level 0', (_name, rules, measureRound) => {
  const [initialSize, laterSize] = [0, 10].map((level) =>
    meanBy(range(50), (seed) => measureRound(generateRound(rules, seed, level))),
  );

  expect(laterSize).toBeGreaterThan(initialSize);
});
