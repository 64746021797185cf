export function CurrencyRow(): null {
  return null;
}
