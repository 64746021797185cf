import { MAX_ITEM_LENGTH, parseItemLines } from '../../domain/shopping/shoppingItems';
import { i18n } from '../../i18n';

/** Returns a message if a line of `text` is too long to be a shopping item. */
export function validateItemLines(text: string): string | undefined {
  const longLine = parseItemLines(text).find((line) => line.length > MAX_ITEM_LENGTH);
  if (longLine === undefined) return undefined;
  return i18n.t('shopping:lineTooLong', { maxLength: MAX_ITEM_LENGTH, length: longLine.length });
}
