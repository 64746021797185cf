import { Parser } from 'htmlparser2';

const HIDDEN_TAGS = new Set(['script', 'style']);
const BLOCK_TAGS = new Set(['div', 'p', 'li', 'tr', 'pre', 'blockquote', 'hr', 'h1', 'h2', 'h3']);
const CELL_TAGS = new Set(['td', 'th']);

/** Marks the edge of a block. Adjacent marks become one line break. */
const BLOCK_BOUNDARY = '\f';

/** Formatting as editors write it. A card about HTML, such as "What is <br>?", does not match. */
const FORMATTING_PATTERN =
  /<\/(b|i|u|em|strong|div|span|font|su[bp])>|\S<br ?\/?>|<img src|&nbsp;/i;
const COMMON_TAG_PATTERN =
  /<(\/?)(b|i|u|em|strong|span|font|img|div|p|br|ul|li)(?: [\w-]+="[^"<>]*")* ?\/?>/g;
const MARKUP_PATTERN = /[<&]/;
const SOUND_PATTERN = /\[sound:[^[\]]*\]/g;

function getTagText(name: string, isClosing: boolean): string {
  if (BLOCK_TAGS.has(name)) return BLOCK_BOUNDARY;
  if (isClosing) return CELL_TAGS.has(name) ? ' ' : '';
  // Without a marker, 10<sup>3</sup> would read as 103.
  if (name === 'sup') return '^';
  return name === 'br' ? '\n' : '';
}

function parseMarkup(html: string): string {
  let text = '';
  let isHidden = false;
  new Parser({
    onopentagname: (name) => {
      isHidden = HIDDEN_TAGS.has(name);
      text += getTagText(name, false);
    },
    onclosetag: (name) => {
      isHidden = false;
      text += getTagText(name, true);
    },
    ontext: (chunk) => {
      if (!isHidden) text += chunk;
    },
  }).end(html);
  return text;
}

function extractText(html: string): string {
  // htmlparser2 visits each character, which is slow without a JIT compiler. Replacing the common
  // tags first leaves it few cells to read.
  const reducedHtml = html
    .replace(COMMON_TAG_PATTERN, (_tag, slash: string, name: string) =>
      getTagText(name, slash !== ''),
    )
    .replaceAll('&nbsp;', ' ');
  const text = MARKUP_PATTERN.test(reducedHtml) ? parseMarkup(reducedHtml) : reducedHtml;
  const blocks = text.split(BLOCK_BOUNDARY).map((block) => block.trim());
  return blocks.filter(Boolean).join('\n');
}

/** Removes markup and media from a cell. With `isHtml` undefined, the cell's content decides. */
export function toPlainText(cell: string, isHtml: boolean | undefined): string {
  const hasMarkup = MARKUP_PATTERN.test(cell) && (isHtml ?? FORMATTING_PATTERN.test(cell));
  const text = hasMarkup ? extractText(cell) : cell;
  return text.replace(SOUND_PATTERN, '').replaceAll('\u00A0', ' ').trim();
}
