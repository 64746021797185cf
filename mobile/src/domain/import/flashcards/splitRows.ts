import countBy from 'lodash/countBy';
import escapeRegExp from 'lodash/escapeRegExp';
import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';
import { ImportError } from '../importError';
import { hasCloze } from './expandCloze';

/** In order of preference, for text that several of them split equally well. */
export const SEPARATORS = { tab: '\t', semicolon: ';', pipe: '|', dash: ' - ', comma: ',' };

const SAMPLE_ROW_COUNT = 50;
const SAMPLE_LENGTH = 50_000;

export type Row = string[];

export function isCardRow(row: Row): boolean {
  return row.filter((cell) => cell.trim()).length > 1 || row.some(hasCloze);
}

/** A spreadsheet that saves a file again keeps its `declaredSeparator` line but may use another. */
export function detectSeparator(text: string, declaredSeparator?: string): string {
  if (declaredSeparator && text.includes(declaredSeparator)) return declaredSeparator;
  const candidates = Object.values(SEPARATORS).map((separator) => {
    const { data: rows } = Papa.parse<Row>(text.slice(0, SAMPLE_LENGTH), {
      delimiter: separator,
      preview: SAMPLE_ROW_COUNT,
      skipEmptyLines: 'greedy',
      fastMode: separator === SEPARATORS.tab,
    });
    const cardRows = rows.filter(isCardRow);
    const splitsMostRows = rows.filter((row) => row.length > 1).length * 2 >= rows.length;
    if (!splitsMostRows || cardRows.length === 0) return { separator, score: 0 };
    // Card text often holds the other separators, but hardly ever a tab.
    if (separator === SEPARATORS.tab) return { separator, score: Infinity };
    const equalRowCount = Math.max(0, ...Object.values(countBy(cardRows, 'length')));
    return { separator, score: cardRows.length + equalRowCount };
  });
  return maxBy(candidates, 'score')?.separator ?? SEPARATORS.tab;
}

/** Quizlet can export all cards on one line, with semicolons between them. */
export function expandSingleLine(text: string): string {
  if (text.trim().includes('\n') || text.includes('"')) return text;
  const parts = text.trim().split(';').filter(Boolean);
  const isCardList = [SEPARATORS.tab, SEPARATORS.comma].some((separator) =>
    parts.every((part) => part.includes(separator)),
  );
  return parts.length > 1 && isCardList ? parts.join('\n') : text;
}

/** Omits blank rows. `firstLineNumber` is the position of `text` in its file, for an error. */
export function splitRows(text: string, separator: string, firstLineNumber: number): Row[] {
  const config = { delimiter: separator, newline: '\n', skipEmptyLines: 'greedy' } as const;
  const isCsv = separator === SEPARATORS.comma || separator === SEPARATORS.semicolon;
  // Papa Parse recognizes a quoted cell only directly after the separator.
  const paddedCell = new RegExp(`(${escapeRegExp(separator)}) +(?="[^"\\n]*" *(\\1|$))`, 'gm');
  const unpaddedText = isCsv ? text.replace(paddedCell, '$1') : text;
  const { data: rows, errors } = Papa.parse<Row>(unpaddedText, config);
  const [error] = errors;
  if (!error) return rows;

  // Quizlet and typed lists do not quote cells, so their quotation marks are text. A quote that
  // opens in the last cell and never closes is the mark of a cut-off file.
  const isCutOff = error.code === 'MissingQuotes' && !unpaddedText.includes(separator, error.index);
  if (!isCsv && !isCutOff) return Papa.parse<Row>(text, { ...config, fastMode: true }).data;
  const lineOffset = unpaddedText.slice(0, error.index).split('\n').length - 1;
  throw new ImportError('unmatchedQuote', firstLineNumber + lineOffset);
}
