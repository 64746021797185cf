/** Reads `12.5`, `12,5` or `12.5 %`. Returns `null` for anything but a number from 0 to 100. */
export function parsePercentage(text: string): number | null {
  const numberText = /^(\d+[.,]?\d*|[.,]\d+)\s*%?$/.exec(text.trim())?.[1];
  if (numberText === undefined) return null;
  const percentage = Number(numberText.replace(',', '.'));
  return percentage <= 100 ? percentage : null;
}
