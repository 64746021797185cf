import { toAmountText } from './toAmountText';

it.each([
  [745, 'en-GB', '7.45'],
  [750, 'de', '7,50'],
  [123_400, 'en-GB', '1234'],
  [9_999_899, 'fr', '99998,99'],
])('formats %i cents for %s as %j', (amountCents, languageTag, expectedText) => {
  expect(toAmountText(amountCents, languageTag)).toBe(expectedText);
});
