import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDiscardPrompt } from '../../../components/layout/useDiscardPrompt';
import { createCard, type CardText } from '../../../domain/flashcards/createCard';
import { putRecord, type Change } from '../../../domain/records/changes';
import { useServices } from '../../../services/ServicesContext';
import { useToday } from '../../../services/useClock';
import { useImportCommit } from '../useImportCommit';

type CardImportOptions = { deckId: string; isNewDeck: boolean; isDirty: boolean };

export function useCardImport({ deckId, isNewDeck, isDirty }: CardImportOptions): {
  saveCards: (cards: CardText[], deckName: string) => void;
  isSaving: boolean;
} {
  const { t } = useTranslation('cardImport');
  const navigation = useNavigation();
  const { generateId } = useServices();
  const today = useToday();
  const { commitImport, isSaving } = useImportCommit();
  const allowRemoval = useDiscardPrompt(isDirty);

  function buildChanges(cards: CardText[], name: string): Change[] {
    const deck = { id: deckId, name, subjectId: null, newCardsPerDay: null };
    const cardChanges = cards.map((card) =>
      putRecord('card', createCard({ ...card, id: generateId(), deckId }, today)),
    );
    return isNewDeck ? [putRecord('deck', deck), ...cardChanges] : cardChanges;
  }

  function saveCards(cards: CardText[], deckName: string): void {
    commitImport({
      buildChanges: () => buildChanges(cards, deckName),
      undoMessage: t('imported', { count: cards.length }),
      onStored: () => {
        allowRemoval();
        if (isNewDeck) navigation.dispatch(StackActions.replace('Deck', { deckId }));
        else navigation.goBack();
      },
    });
  }

  return { saveCards, isSaving };
}
