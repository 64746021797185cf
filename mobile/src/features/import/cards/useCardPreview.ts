import { eq } from 'drizzle-orm';
import { useState } from 'react';
import { cards } from '../../../database/tables/study.tables';
import {
  parseCardTable,
  type CardTable,
  type ColumnSelection,
} from '../../../domain/import/flashcards/parseCardTable';
import { createCardTask, type ExtractedCards } from '../../../domain/import/parseFlashcardFile';
import { readDocumentText } from '../readDocumentText';
import { useImportPreview, type PreviewContext, type PreviewState } from '../useImportPreview';
import type { ImportDocument } from '../usePickedDocument';

/** The user's corrections to what was detected. */
export type CardFormat = { separator?: string; selection?: ColumnSelection };

export type CardPreview = ExtractedCards & { table: CardTable; selection: ColumnSelection };

/** A picked file or pasted text. */
type CardSource = ImportDocument | string;

export function useCardPreview(
  source: CardSource | null,
  deckId: string,
): PreviewState<CardPreview> & { setFormat: (format: CardFormat) => void } {
  // A format applies to one file, or to pasted text for as long as it is being edited.
  const sourceId = typeof source === 'string' ? 'text' : source?.id;
  const [choice, setChoice] = useState<{ sourceId?: string; format: CardFormat }>({ format: {} });
  if (choice.sourceId !== sourceId) setChoice({ sourceId, format: {} });
  const { format } = choice;

  async function buildPreview(
    input: CardSource,
    { orm, runInSlices }: PreviewContext,
  ): Promise<CardPreview> {
    const existingCards = await orm
      .select({ front: cards.front, back: cards.back })
      .from(cards)
      .where(eq(cards.deckId, deckId));
    const text = typeof input === 'string' ? input : await readDocumentText(input);
    const table = parseCardTable(text, format.separator);
    const selection = format.selection ?? table.defaultSelection;
    const extractedCards = await runInSlices(createCardTask(table, selection, existingCards));
    return { ...extractedCards, table, selection };
  }

  const state = useImportPreview(
    [typeof source === 'string' ? source : sourceId, format],
    source ? (context) => buildPreview(source, context) : null,
  );
  return { ...state, setFormat: (nextFormat) => setChoice({ sourceId, format: nextFormat }) };
}
