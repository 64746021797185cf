import { ImportError } from './importError';

/** UTF-16 that was decoded as UTF-8: an optional invalid byte order mark, then alternating NULs. */
const UTF_16_PATTERN = /^\uFFFD{0,2}\0?([^\0]\0){2}/;

/** Removes byte order marks and NUL, and converts every line ending to `\n`. */
export function normalizeFileText(text: string): string {
  if (UTF_16_PATTERN.test(text)) throw new ImportError('notUtf8');
  return text.replace(/[\uFEFF\0]/g, '').replace(/\r{1,2}\n|\r/g, '\n');
}
