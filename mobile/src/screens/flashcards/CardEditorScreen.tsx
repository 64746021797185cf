import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useInitialRecord } from '../../features/data/useInitialRecord';
import { CardEditor } from '../../features/flashcards/CardEditor';

type CardEditorScreenProps = StaticScreenProps<{ deckId: string; cardId?: string }>;

export function CardEditorScreen({ route }: CardEditorScreenProps): ReactElement | null {
  const { deckId, cardId } = route.params;
  const card = useInitialRecord('card', cardId);
  return card === undefined ? null : <CardEditor deckId={deckId} card={card} />;
}
