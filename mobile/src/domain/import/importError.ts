export const IMPORT_LIMITS = { megabytes: 10, occurrences: 5000, cards: 20_000 };

export type ImportErrorCode =
  | 'cutOff'
  | 'emptyFile'
  | 'noEntries'
  | 'noReadableEntries'
  | 'notCalendar'
  | 'notFlashcards'
  | 'notUtf8'
  | 'ownExport'
  | 'tooLarge'
  | 'tooManyCards'
  | 'tooManyOccurrences'
  | 'unmatchedQuote';

/** Rejects a whole file. `code` selects the message that the user sees. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;
  readonly lineNumber?: number;

  constructor(code: ImportErrorCode, lineNumber?: number) {
    super(`import rejected with code ${code}${lineNumber ? ` at line ${lineNumber}` : ''}`);
    this.code = code;
    this.lineNumber = lineNumber;
  }
}
