import { readImportFile } from '../../../../dev/fixtures/readImportFile';
import { ImportError } from './importError';
import { parseFlashcardFile } from './parseFlashcardFile';

function listCards(text: string) {
  return parseFlashcardFile(text).cards.map(({ front, back }) => `${front} → ${back}`);
}

describe.each([
  {
    fileName: 'anki-headers.txt',
    expected: [
      'What does a ribosome make? → Proteins\nfrom amino acids',
      '[a process] gives two cells. → Mitosis',
      'Mitosis gives […] cells. → two',
    ],
    skippedCount: 1,
  },
  {
    fileName: 'quizlet.txt',
    expected: [
      'der Hund → dog, hound',
      'die Tür → door',
      '5" disk → fünf Zoll',
      'ratio 1:2 → half',
    ],
    skippedCount: 0,
  },
  {
    fileName: 'spreadsheet.csv',
    expected: ['chat → cat', 'élève → pupil; student', 'un demi → 0,5'],
    skippedCount: 0,
  },
])('$fileName', ({ fileName, expected, skippedCount }) => {
  const sample = readImportFile(fileName);

  it('returns its expected cards', () => {
    expect(listCards(sample)).toEqual(expected);
    expect(parseFlashcardFile(sample).skippedCount).toBe(skippedCount);
  });

  it.each([
    ['a byte order mark', `\uFEFF${sample}`],
    ['CRLF line endings', sample.replace(/\r?\n/g, '\r\n')],
    ['CR line endings', sample.replace(/\r?\n/g, '\r')],
    ['blank rows', `\n${sample.replace(/\r?\n/g, '\n\n')}`],
    ['decomposed accents', sample.normalize('NFD')],
    ['uppercase headers', sample.replace(/^(#|Front).*/gm, (line) => line.toUpperCase())],
    ['a Markdown fence', ['```csv', sample, '```'].join('\n')],
  ])('returns the same result with %s', (_name, variant) => {
    expect(parseFlashcardFile(variant)).toEqual(parseFlashcardFile(sample));
  });
});

describe('layout', () => {
  it.each([
    ['tabs', 'chat\tcat\nchien\tdog, hound'],
    ['semicolons', 'chat;cat\nchien;dog, hound'],
    ['vertical bars', 'chat | cat\nchien | dog, hound'],
    ['dashes', 'chat - cat\nchien - dog, hound'],
    ['quoted commas', 'chat,cat\nchien,"dog, hound"'],
    ['unquoted commas', 'chat,cat\nchien,dog, hound'],
    ['a space before a quote', 'chat, cat\nchien, "dog, hound"'],
    ['all cards on one line', 'chat\tcat;chien\tdog, hound;'],
    ['an Excel separator line', 'sep=;\nchat;cat\nchien;dog, hound'],
    ['an outdated separator line', '#separator:tab\nchat;cat\nchien;dog, hound'],
    ['a title row', 'French, week 3\nchat\tcat\nchien\tdog, hound'],
    ['reordered headers', 'Answer;Unit;Question\ncat;1;chat\ndog, hound;1;chien'],
    ['German headers', 'Vorderseite;Rückseite\nchat;cat\nchien;dog, hound'],
    ['row numbers', '1;chat;cat\n2;chien;dog, hound'],
    ['an empty first column', ';chat;cat\n;chien;dog, hound'],
  ])('reads a list with %s', (_name, text) => {
    expect(listCards(text)).toEqual(['chat → cat', 'chien → dog, hound']);
  });

  it('does not split a single column at an occasional comma', () => {
    expect(parseFlashcardFile('cat\ndog\n0,5')).toEqual({ cards: [], skippedCount: 3 });
  });

  it('keeps the quotation marks of an unquoted Quizlet cell', () => {
    expect(listCards('"To be" is from\tHamlet\nchat\tcat')).toEqual([
      '"To be" is from → Hamlet',
      'chat → cat',
    ]);
  });
});

describe('card text', () => {
  it.each([
    ['What is <br>?\ta < b & c', 'What is <br>? → a < b & c'],
    ['#html:false\nBold\t<b>x</b>', 'Bold → <b>x</b>'],
    ['<b>Salt</b> &amp; water\t<div>one</div><div>two</div>', 'Salt & water → one\ntwo'],
    ['#html:true\n10<sup>3</sup>\t1000[sound:a.mp3]', '10^3 → 1000'],
    ['#html:true\n<a title="a>b">x</a><!-- y -->\t1 < 2<BR/>z', 'x → 1 < 2\nz'],
    ['#include\tA directive', '#include → A directive'],
    ['{{c1::A}} and {{c1::B}}\tExtra', '[…] and […] → A, B\n\nExtra'],
  ])('of %j is %j', (text, expected) => {
    expect(listCards(text)).toEqual([expected]);
  });

  it('returns a card for each level of a nested cloze', () => {
    expect(listCards('{{c1::Ottawa, {{c2::Canada}}}}\t')).toEqual([
      '[…] → Ottawa, Canada',
      'Ottawa, […] → Canada',
    ]);
  });
});

describe('invalid input', () => {
  it.each([
    ['a duplicate', 'chat\tcat'],
    ['a row without a back', 'chien'],
    ['a side over the length limit', `chien\t${'x'.repeat(5001)}`],
  ])('skips and counts %s', (_name, row) => {
    expect(parseFlashcardFile(`chat\tcat\n${row}`)).toEqual({
      cards: [{ front: 'chat', back: 'cat' }],
      skippedCount: 1,
    });
  });

  it.each([
    ['notFlashcards', readImportFile('deadlines.ics')],
    ['notFlashcards', 'PK\x03\x04\x14\0\0\0collection.anki2'],
    ['notUtf8', Buffer.from('élève;pupil', 'latin1').toString()],
    ['notUtf8', Buffer.from('\uFEFFchat\tcat', 'utf16le').toString()],
    ['tooManyCards', 'chat\tcat\n'.repeat(20_001)],
  ] as const)('rejects a file with the code %s', (code, text) => {
    expect(() => parseFlashcardFile(text)).toThrow(new ImportError(code));
  });

  it('names the line at which a file is truncated inside a quoted cell', () => {
    const [text = ''] = readImportFile('anki-headers.txt').split('amino');

    expect(() => parseFlashcardFile(text)).toThrow(new ImportError('unmatchedQuote', 7));
  });
});
