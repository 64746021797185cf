import fc from 'fast-check';
import { AMOUNT_LIMITS, parseAmount, toAmountCents } from './parseAmount';

describe('parseAmount', () => {
  it.each([
    ['7,45', 745],
    ['7.45', 745],
    [' €7.45 ', 745],
    ['1.234,50', 123450],
    ['1,234.50', 123450],
    ['1 234,50', 123450],
    ['1\u202f234,50\u00a0€', 123450],
    ["1'234.50", 123450],
    ['1 234', 123400],
    ['7', 700],
    ['7,5', 750],
    ['7.', 700],
    ['.5', 50],
    ['007', 700],
    ['7,-', 700],
    ['7,- €', 700],
    ['7€45', 745],
    ['R$ 7,45', 745],
    ['7,45 zł', 745],
    ['7.45 eur', 745],
    ['7 euros', 700],
    ['Fr. 7.45', 745],
    ['£7.45', 745],
    ['19.99', 1999],
    ['0.01', 1],
    ['99999', 9999900],
    ['99.999,00', 9999900],
  ])('parses %j as %i cents', (text, amountCents) => {
    expect(parseAmount(text)).toEqual({ amountCents });
  });

  it.each([
    ['', 'empty'],
    [' € ', 'empty'],
    ['1,234', 'ambiguousSeparator'],
    ['1.234', 'ambiguousSeparator'],
    ['0', 'belowMinimum'],
    ['0,00', 'belowMinimum'],
    ['100000', 'aboveMaximum'],
    ['99999.01', 'aboveMaximum'],
    ['1,000,000', 'aboveMaximum'],
    ['-3', 'negative'],
    ['−€3', 'negative'],
    ['€-3', 'negative'],
    ['0,125', 'tooManyDecimals'],
    ['7.4567', 'tooManyDecimals'],
    ['1,234.567', 'tooManyDecimals'],
    ['lunch', 'invalidFormat'],
    ['.', 'invalidFormat'],
    ['5k', 'invalidFormat'],
    ['50p', 'invalidFormat'],
    ['1e3', 'invalidFormat'],
    ['7 45', 'invalidFormat'],
    ['1,234,50', 'invalidFormat'],
    ['3+4', 'invalidFormat'],
  ])('rejects %j with %s', (text, error) => {
    expect(parseAmount(text)).toEqual({ error });
  });

  it.each([
    ['en-GB', 'GBP'],
    ['de', 'EUR'],
    ['de-CH', 'CHF'],
    ['es', 'USD'],
    ['fr', 'EUR'],
    ['it', 'EUR'],
    ['pl', 'PLN'],
    ['pt-BR', 'BRL'],
  ])('parses any amount formatted for %s in %s', (languageTag, currency) => {
    const moneyFormat = new Intl.NumberFormat(languageTag, { style: 'currency', currency });
    const amounts = fc.integer({ min: AMOUNT_LIMITS.minimum, max: AMOUNT_LIMITS.maximum });

    fc.assert(
      fc.property(amounts, (amountCents) => {
        expect(parseAmount(moneyFormat.format(amountCents / 100))).toEqual({ amountCents });
      }),
      { seed: 1 },
    );
  });
});

describe('toAmountCents', () => {
  it('returns the cents of valid text', () => {
    expect(toAmountCents('7,45')).toBe(745);
  });

  it('throws for invalid text', () => {
    expect(() => toAmountCents('-3')).toThrow(RangeError);
  });
});
