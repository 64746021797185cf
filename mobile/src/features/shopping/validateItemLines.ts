import { MAX_ITEM_LENGTH } from '../../domain/shopping/shoppingItems';
import { i18n } from '../../i18n';

/** Returns a message if one of `lines` is too long to be a shopping item. */
export function validateItemLines(lines: string[]): string | undefined {
  const longLine = lines.find((line) => line.length > MAX_ITEM_LENGTH);
  if (longLine === undefined) return undefined;
  return i18n.t('shopping:lineTooLong', { maxLength: MAX_ITEM_LENGTH, length: longLine.length });
}
