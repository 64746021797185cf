import { FIELD_LIMITS } from '../records/fieldRules.generated';
import { CURRENCY_CODES } from './currencies';

export const CENTS_PER_UNIT = 100;
export const AMOUNT_LIMITS = FIELD_LIMITS.budgetEntry.amountCents;

export type AmountError =
  | 'empty'
  | 'invalidFormat'
  | 'negative'
  | 'ambiguousSeparator'
  | 'tooManyDecimals'
  | 'belowMinimum'
  | 'aboveMaximum';

export type AmountResult = { amountCents: number } | { error: AmountError };

// Only known marks are removed, so that `5k` and `50p` are refused and never read as 5 and 50.
const CURRENCY_MARK = `(?:${[
  ...CURRENCY_CODES,
  '[€£¥₹₴₺₩₪₱₦]',
  '[a-z]{0,2}\\$',
  'euros?|dollars?|pounds?|reais|zł|zl|kč|lei|s/',
  '(?:kr|fr|rs)\\.?',
].join('|')})`;
const OUTER_CURRENCY_MARK = new RegExp(`^${CURRENCY_MARK}|${CURRENCY_MARK}$`, 'gi');

/** `1,234` is a thousand in English and a three-decimal fraction in German. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
/** Groups of three digits with one repeated separator, which differs from the decimal separator. */
const GROUPED_NUMBER = /^[1-9]\d{0,2}([.,'’ ])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d*)?$/;

/** Reduces `€7,45`, the French `7€45` and the German `7,-` to digits and separators. */
function removeCurrencyNotation(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/(\d) ?€ ?(\d\d)$/, '$1,$2')
    .replace(OUTER_CURRENCY_MARK, '')
    .trim()
    .replace(/[.,][-–]+$/, '');
}

function removeGroupSeparators(numberText: string): string {
  const separator = GROUPED_NUMBER.exec(numberText)?.[1];
  return separator ? numberText.replaceAll(separator, '') : numberText;
}

/** Parses a typed amount. The result does not depend on the interface language. */
export function parseAmount(text: string): AmountResult {
  const numberText = removeCurrencyNotation(text);
  if (numberText === '') return { error: 'empty' };
  if (!/\d/.test(numberText)) return { error: 'invalidFormat' };
  if (/^[-−–]/.test(numberText)) return { error: 'negative' };
  if (AMBIGUOUS_NUMBER.test(numberText)) return { error: 'ambiguousSeparator' };

  const match = UNGROUPED_NUMBER.exec(removeGroupSeparators(numberText));
  if (!match) return { error: 'invalidFormat' };
  const [, integerDigits, fractionDigits = ''] = match;
  if (fractionDigits.length > 2) return { error: 'tooManyDecimals' };

  const amountCents =
    Number(integerDigits) * CENTS_PER_UNIT + Number(fractionDigits.padEnd(2, '0'));
  if (amountCents < AMOUNT_LIMITS.minimum) return { error: 'belowMinimum' };
  if (amountCents > AMOUNT_LIMITS.maximum) return { error: 'aboveMaximum' };
  return { amountCents };
}

/** Returns the cents of `text`, which a field has already validated. */
export function toAmountCents(text: string): number {
  const result = parseAmount(text);
  if ('error' in result) {
    throw new RangeError(`text must be a valid amount, parseAmount returned ${result.error}`);
  }
  return result.amountCents;
}
