/**
 * Shortens `text` to `maxLength` UTF-16 code units, the unit of `FIELD_LIMITS`, without splitting a
 * surrogate pair. lodash's `truncate` counts symbols, so its result can be longer.
 */
export function truncateText(text: string, { maxLength }: { maxLength: number }): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}
