import { suggestExpenseCategory, toExpenseCategory } from './expenseCategories';

it.each([
  ['Big shop', 'groceries'],
  ['Internet bill', 'internet'],
  ['Électricité', 'utilities'],
  ['Sprzątanie', 'cleaning'],
  ['Birthday present', 'other'],
])('suggests for %j the category %s', (title, expectedCategory) => {
  expect(suggestExpenseCategory(title)).toBe(expectedCategory);
});

it.each([null, 'gardening', 'constructor'])('maps the stored key %j to other', (key) => {
  expect(toExpenseCategory(key)).toBe('other');
});
