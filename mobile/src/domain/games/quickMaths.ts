import type { RandomSource } from '../random/randomSource';
import { buildChoices, isCorrectOption, type ChoiceRound } from './choices';
import type { GameRules } from './gameRules';

/** In the order in which they enter the game. */
const OPERATORS = ['add', 'subtract', 'multiply', 'divide'] as const;

export type Operator = (typeof OPERATORS)[number];

type Equation = { left: number; operator: Operator; right: number; result: number };

export type QuickMathsRound = ChoiceRound<number> & {
  equation: Equation;
  unknownTerm: 'right' | 'result';
};

const LEVELS_PER_OPERATOR = 2;
const UNKNOWN_OPERAND_MIN_LEVEL = 8;
const UNKNOWN_OPERAND_PROBABILITY = 0.35;
const MAX_LEVEL = 24;
/** Offsets of 10 share the solution's last digit, so that digit alone does not identify it. */
const DISTRACTOR_OFFSETS = [-10, -3, -2, -1, 1, 2, 3, 10];

function generateEquation(level: number, random: RandomSource): Equation {
  const operator = random.pickItem(OPERATORS.slice(0, 1 + Math.floor(level / LEVELS_PER_OPERATOR)));
  const generateOperand = (): number =>
    operator === 'add' || operator === 'subtract'
      ? random.nextInteger(2 + level, 9 + 4 * level)
      : random.nextInteger(2 + Math.floor(level / 6), 6 + Math.floor(level / 2));
  const operand = generateOperand();
  const right = generateOperand();

  switch (operator) {
    case 'add':
      return { left: operand, operator, right, result: operand + right };
    case 'subtract':
      return { left: operand + right, operator, right, result: operand };
    case 'multiply':
      return { left: operand, operator, right, result: operand * right };
    case 'divide':
      return { left: operand * right, operator, right, result: operand };
  }
}

export const quickMathsRules: GameRules<QuickMathsRound, number> = {
  generateRound({ level, random }) {
    const equation = generateEquation(Math.min(level, MAX_LEVEL), random);
    const isOperandUnknown =
      level >= UNKNOWN_OPERAND_MIN_LEVEL && random.nextBoolean(UNKNOWN_OPERAND_PROBABILITY);
    const unknownTerm = isOperandUnknown ? 'right' : 'result';
    const solution = equation[unknownTerm];
    const distractors = random
      .shuffleItems(DISTRACTOR_OFFSETS)
      .map((offset) => solution + offset)
      .filter((value) => value > 0);
    return { equation, unknownTerm, ...buildChoices(solution, distractors, random) };
  },
  isCorrectAnswer: isCorrectOption,
};
