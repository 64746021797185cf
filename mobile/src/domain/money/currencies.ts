/** The ISO 4217 codes that Settings offers, beside the device's own. */
export const CURRENCY_CODES = [
  'EUR',
  'GBP',
  'USD',
  'PLN',
  'BRL',
  'CHF',
  'CAD',
  'AUD',
  'NZD',
  'MXN',
  'PEN',
  'CZK',
  'DKK',
  'NOK',
  'SEK',
  'RON',
  'UAH',
  'TRY',
  'INR',
  'ZAR',
] as const;

export type CurrencyCode = (typeof CURRENCY_CODES)[number];

export function isCurrencyCode(code: string): code is CurrencyCode {
  return CURRENCY_CODES.some((knownCode) => knownCode === code);
}
