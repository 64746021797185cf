import sum from 'lodash/sum';
import { normalizeCardText, type CardText } from '../flashcards/createCard';
import { FIELD_LIMITS } from '../records/fieldRules.generated';
import { expandCloze, hasCloze } from './flashcards/expandCloze';
import { parseCardTable, type CardTable, type ColumnSelection } from './flashcards/parseCardTable';
import { toPlainText } from './flashcards/toPlainText';
import { IMPORT_LIMITS, ImportError } from './importError';
import { runTask, type Task } from './task';

export const SKIP_REASONS = ['duplicate', 'incomplete', 'tooLong'] as const;

export type SkipReason = (typeof SKIP_REASONS)[number];
export type ExtractedCards = { cards: CardText[]; skippedCounts: Record<SkipReason, number> };

function getCardKey({ front, back }: CardText): string {
  return `${front}\0${back}`;
}

function isTooLong({ front, back }: CardText): boolean {
  const limits = FIELD_LIMITS.card;
  return front.length > limits.front.maxLength || back.length > limits.back.maxLength;
}

function findSkipReason(card: CardText, knownKeys: Set<string>): SkipReason | null {
  if (isTooLong(card)) return 'tooLong';
  if (!card.front || !card.back) return 'incomplete';
  return knownKeys.has(getCardKey(card)) ? 'duplicate' : null;
}

/** Turns two columns of `table` into the plain-text cards that `existingCards` lacks. */
export function* createCardTask(
  { rows, isHtml }: CardTable,
  selection: ColumnSelection,
  existingCards: CardText[] = [],
): Task<ExtractedCards> {
  if (rows.length > IMPORT_LIMITS.cards) throw new ImportError('tooManyCards');
  const knownKeys = new Set(existingCards.map(getCardKey));
  const cards: CardText[] = [];
  const skippedCounts = { duplicate: 0, incomplete: 0, tooLong: 0 };

  for (const [index, row] of rows.entries()) {
    const note = {
      front: toPlainText(row[selection.front] ?? '', isHtml),
      back: toPlainText(row[selection.back] ?? '', isHtml),
    };
    const isCloze = !isTooLong(note) && hasCloze(note.front);
    const rowCards = isCloze ? expandCloze(note.front, note.back) : [note];
    for (const card of rowCards.map(normalizeCardText)) {
      const skipReason = findSkipReason(card, knownKeys);
      if (skipReason) {
        skippedCounts[skipReason] += 1;
      } else {
        knownKeys.add(getCardKey(card));
        cards.push(card);
      }
    }
    if (cards.length > IMPORT_LIMITS.cards) throw new ImportError('tooManyCards');
    yield index / rows.length;
  }
  return { cards, skippedCounts };
}

/** Reads an Anki or Quizlet text export or a CSV file. Throws `ImportError` for an unusable file. */
export function parseFlashcardFile(text: string): { cards: CardText[]; skippedCount: number } {
  const table = parseCardTable(text);
  const { cards, skippedCounts } = runTask(createCardTask(table, table.defaultSelection));
  return { cards, skippedCount: sum(Object.values(skippedCounts)) };
}
