import range from 'lodash/range';
import { foldText } from '../../text/foldText';
import { ImportError } from '../importError';
import { normalizeFileText } from '../normalizeFileText';
import { parseDirectives } from './parseDirectives';
import {
  detectSeparator,
  expandSingleLine,
  isCardRow,
  SEPARATORS,
  splitRows,
  type Row,
} from './splitRows';

/** Column names in the seven languages, as `foldText` returns them. */
const FRONT_HEADER_PATTERN =
  /^(front|question|term|word|prompt|vorderseite|frage|begriff|wort|anverso|pregunta|termino|recto|terme|fronte|domanda|termine|przod|pytanie|pojecie|frente|pergunta|termo)s?$/;
const BACK_HEADER_PATTERN =
  /^(back|answer|definition|meaning|translation|ruckseite|antwort|ubersetzung|reverso|respuesta|definicion|verso|reponse|retro|risposta|definizione|tył|odpowiedz|definicja|resposta|definicao)s?$/;

/** The start of a PDF, RTF, calendar, web page, XML or JSON file. */
const OTHER_FORMAT_PATTERN =
  /^\s*(%PDF|\{\\rtf|BEGIN:VCALENDAR|<!doctype html>\s*<|<html[^>]*>\s*<|<\?xml|(\[\s*)?\{\s*"[^"]*"\s*:)/i;

const BINARY_PATTERN = /[\x01-\x08]\uFFFD|^PK\x03/;

/** The Markdown fence around a list that was copied from a chat or notes app. */
const CODE_FENCE_PATTERN = /^\s*```\w*\n([\s\S]*)```\s*$/;

const MAX_TITLE_ROW_COUNT = 5;
const MAX_COLUMN_COUNT = 30;

export type CardColumn = { index: number; name: string; example: string };
export type ColumnSelection = { front: number; back: number };

export type CardTable = {
  separator: string;
  /** Without title, header and blank rows. */
  rows: Row[];
  /** The columns that hold text. */
  columns: CardColumn[];
  defaultSelection: ColumnSelection;
  /** `undefined` when the file does not say. */
  isHtml: boolean | undefined;
  /** The file's title row or Anki deck, or empty. */
  title: string;
};

function assertCardText(text: string): void {
  if (BINARY_PATTERN.test(text) || OTHER_FORMAT_PATTERN.test(text)) {
    throw new ImportError('notFlashcards');
  }
  // Decoding replaced every non-ASCII character, so the cards would be illegible.
  if (text.includes('\uFFFD') && !/[\u0080-\uFFFC]/.test(text)) throw new ImportError('notUtf8');
}

function findNamedColumns(row: Row): ColumnSelection | null {
  const names = row.map(foldText);
  const front = names.findIndex((name) => FRONT_HEADER_PATTERN.test(name));
  const back = names.findIndex((name) => BACK_HEADER_PATTERN.test(name));
  return front === -1 || back === -1 ? null : { front, back };
}

function splitPreamble(rows: Row[]): { title?: string; header?: Row; dataRows: Row[] } {
  const leadingRows = rows.slice(0, MAX_TITLE_ROW_COUNT + 1);
  const headerIndex = leadingRows.findIndex(findNamedColumns);
  const cardIndex = leadingRows.findIndex(isCardRow);
  const header = rows[headerIndex];
  const titleRowCount = header ? headerIndex : Math.max(0, cardIndex);
  return {
    title: titleRowCount > 0 ? rows[0]?.find((cell) => cell.trim()) : undefined,
    header,
    dataRows: rows.slice(titleRowCount + (header ? 1 : 0)),
  };
}

/** In a two-column list without quotes, any further separator belongs to the back: `Hund,dog, hound`. */
function joinSurplusCells(rows: Row[], header: Row | undefined, separator: string): Row[] {
  const hasTwoColumns = (header ? [header] : rows).some((row) => row.length === 2);
  if (separator === SEPARATORS.tab || !hasTwoColumns) return rows;
  return rows.map(([front = '', ...cells]) => [front, cells.filter(Boolean).join(separator)]);
}

function listColumns(rows: Row[], header: Row = []): CardColumn[] {
  const columnCount = rows.reduce((count, row) => Math.max(count, row.length), 0);
  return range(Math.min(columnCount, MAX_COLUMN_COUNT)).flatMap((index) => {
    const example = rows.find((row) => row[index]?.trim())?.[index];
    return example ? { index, name: header[index]?.trim() ?? '', example } : [];
  });
}

/** The first two columns, after a leading column of row numbers. */
function selectLeadingColumns(indexes: number[], rows: Row[]): ColumnSelection {
  const [firstIndex = 0] = indexes;
  const isNumbered =
    indexes.length > 2 && rows.every((row) => /^\s*\d+\s*$/.test(row[firstIndex] ?? ''));
  const [front = 0, back = front + 1] = indexes.slice(isNumbered ? 1 : 0);
  return { front, back };
}

/** Splits a file into rows and columns. Without `chosenSeparator`, the separator is detected. */
export function parseCardTable(fileText: string, chosenSeparator?: string): CardTable {
  const text = normalizeFileText(fileText).replace(CODE_FENCE_PATTERN, '$1');
  assertCardText(text);
  const { isAnki, isHtml, metadataColumns, deckColumn = -1, ...directives } = parseDirectives(text);
  const firstLineNumber = text.slice(0, text.length - directives.body.length).split('\n').length;
  const body = isAnki ? directives.body : expandSingleLine(directives.body);
  const separator = chosenSeparator ?? detectSeparator(body, directives.separator);
  const allRows = splitRows(body, separator, firstLineNumber);

  const { title, header, dataRows } = isAnki
    ? {
        title: (directives.deckName ?? allRows[0]?.[deckColumn])?.split('::')[0],
        header: directives.columnLine?.split(separator),
        dataRows: allRows,
      }
    : splitPreamble(allRows);
  const rows = isAnki ? dataRows : joinSurplusCells(dataRows, header, separator);
  const columns = listColumns(rows, header).filter(({ index }) => !metadataColumns.includes(index));
  const indexes = columns.map(({ index }) => index);
  const defaultSelection = findNamedColumns(header ?? []) ?? selectLeadingColumns(indexes, rows);
  return { separator, rows, columns, defaultSelection, isHtml, title: title?.trim() ?? '' };
}
