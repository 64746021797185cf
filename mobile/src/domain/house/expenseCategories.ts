import findKey from 'lodash/findKey';
import { foldText } from '../text/foldText';

/** Word beginnings of expense titles in the seven languages. The first match wins. */
const CATEGORY_PATTERNS = {
  internet: /\b(internet|wi-?fi|wlan|broadband|fibr[ae]|router)/,
  cleaning: /\b(clean|toilet|laundry|soap|putz|klopapier|limp|menage|lessive|puliz|deter|sprzat)/,
  utilities:
    /\b(bill|elec|elettr|ga[sz]\b|water\b|heating|strom|wasser|luz|luce|agua|bollett|prad|rent\b|miete|alquiler|loyer|affitto|czynsz|aluguel)/,
  takeaway: /\b(pizza|takea|dinner|lunch|sushi|essen|cena|diner|obiad|kolacj|jantar)/,
  groceries: /\b(shop|grocer|superm|food|einkauf|compra|courses|spesa|zakup|mercado)/,
};

export type ExpenseCategory = keyof typeof CATEGORY_PATTERNS | 'other';

export function suggestExpenseCategory(title: string): ExpenseCategory {
  const foldedTitle = foldText(title);
  const category = findKey(CATEGORY_PATTERNS, (pattern) => pattern.test(foldedTitle));
  return toExpenseCategory(category ?? null);
}

/** A key that this release does not know is `other`. */
export function toExpenseCategory(key: string | null): ExpenseCategory {
  return key !== null && Object.keys(CATEGORY_PATTERNS).includes(key)
    ? (key as ExpenseCategory)
    : 'other';
}
