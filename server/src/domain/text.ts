/** Replaces NUL and lone surrogates, which PostgreSQL cannot store, with U+FFFD. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '\uFFFD').toWellFormed();
}
