import { CENTS_PER_UNIT } from '../../domain/money/parseAmount';

/** The initial text of an `AmountField`: `7,45` in German, and `350` for a whole amount. */
export function toAmountText(amountCents: number, languageTag: string): string {
  return (amountCents / CENTS_PER_UNIT).toLocaleString(languageTag, {
    useGrouping: false,
    numberingSystem: 'latn',
    minimumFractionDigits: amountCents % CENTS_PER_UNIT === 0 ? 0 : 2,
  });
}
