import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { putRecord, updateRecord, type Change } from '../records/changes';
import { FIELD_LIMITS } from '../records/fieldRules.generated';
import type { ShoppingItem } from '../records/records';

export const MAX_ITEM_LENGTH = FIELD_LIMITS.shoppingItem.text.maxLength;

/** A bullet or number, then a checkbox, as notes apps and recipe pages copy them. */
const LIST_MARKER = /^(?:[-–*•◦▪☐▢✓]\s*|\d+[.)]\s+)?(?:\[[ x]?\]\s*)?/i;

/** Keeps accents, which distinguish products such as `pâte` and `pâté`. */
export function getItemKey(text: string): string {
  return text.normalize().toLowerCase();
}

/** Two devices can add the same text. Of such duplicates, the unchecked one wins. */
export function indexItemsByKey(items: ShoppingItem[]): Map<string, ShoppingItem> {
  return new Map(
    sortBy(items, (item) => !item.checked).map((item) => [getItemKey(item.text), item]),
  );
}

/** Returns one text per non-empty line, without list markers and duplicates. */
export function parseItemLines(text: string): string[] {
  const lines = text
    .split(/[\r\n]+/)
    .map((line) => line.trim().replace(LIST_MARKER, '').replace(/\s+/g, ' '));
  return uniqBy(lines.filter(Boolean), getItemKey);
}

type ItemAdditions = {
  texts: string[];
  existingItems: ShoppingItem[];
  houseId: string | null;
  generateId: () => string;
};

/** Skips a text that is already an unchecked item, and unchecks a checked one. */
export function buildItemAdditions({
  texts,
  existingItems,
  houseId,
  generateId,
}: ItemAdditions): Change[] {
  const itemsByKey = indexItemsByKey(existingItems);
  // The list sorts by descending id, so the first text takes the last id.
  return [...texts].reverse().flatMap((text) => {
    const item = itemsByKey.get(getItemKey(text));
    if (!item)
      return putRecord('shoppingItem', { id: generateId(), houseId, text, checked: false });
    return item.checked ? updateRecord('shoppingItem', item.id, { checked: false }) : [];
  });
}
