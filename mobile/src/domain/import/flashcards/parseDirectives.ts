const NAMED_SEPARATORS = new Map([
  ['tab', '\t'],
  ['comma', ','],
  ['semicolon', ';'],
  ['pipe', '|'],
  ['colon', ':'],
  ['space', ' '],
]);

/** Anki's `#key:value` and Excel's `sep=;`. A spreadsheet may have quoted the line. */
const DIRECTIVE_PATTERN =
  /^\s*"?(?:#(separator|html|tags|columns|notetype|deck|if matches|\w+ column) *:|sep=)(.*)\n?/i;

export type Directives = {
  /** The text after the directive lines. */
  body: string;
  isAnki: boolean;
  separator?: string;
  isHtml?: boolean;
  /** The column names, joined by the separator. */
  columnLine?: string;
  deckName?: string;
  deckColumn?: number;
  /** The indexes of the columns that hold no card text: guid, note type, deck and tags. */
  metadataColumns: number[];
};

export function parseDirectives(text: string): Directives {
  const directives: Directives = { body: text, isAnki: false, metadataColumns: [] };

  for (
    let match = DIRECTIVE_PATTERN.exec(text);
    match;
    match = DIRECTIVE_PATTERN.exec(directives.body)
  ) {
    const [line, ankiKey, value = ''] = match;
    const key = ankiKey?.toLowerCase() ?? 'separator';
    const keyword = /\w+/.exec(value)?.[0].toLowerCase() ?? '';
    directives.body = directives.body.slice(line.length);
    if (ankiKey) directives.isAnki = true;
    if (key === 'separator') directives.separator = NAMED_SEPARATORS.get(keyword) ?? value[0];
    if (key === 'html') directives.isHtml = keyword === 'true';
    if (key === 'columns') directives.columnLine = value;
    if (key === 'deck') directives.deckName = value.trim();
    if (key === 'deck column') directives.deckColumn = Number(keyword) - 1;
    if (key.endsWith(' column')) directives.metadataColumns.push(Number(keyword) - 1);
  }
  return directives;
}
