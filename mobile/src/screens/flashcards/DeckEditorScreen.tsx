import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useInitialRecord } from '../../features/data/useInitialRecord';
import { DeckEditor } from '../../features/flashcards/DeckEditor';

type DeckEditorScreenProps = StaticScreenProps<{ deckId?: string }>;

export function DeckEditorScreen({ route }: DeckEditorScreenProps): ReactElement | null {
  const deck = useInitialRecord('deck', route.params.deckId);
  return deck === undefined ? null : <DeckEditor deck={deck} />;
}
