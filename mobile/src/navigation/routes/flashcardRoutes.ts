import { withPlusGuard } from '../../features/plus/withPlusGuard';
import { CardEditorScreen } from '../../screens/flashcards/CardEditorScreen';
import { CardReviewScreen } from '../../screens/flashcards/CardReviewScreen';
import { DeckEditorScreen } from '../../screens/flashcards/DeckEditorScreen';
import { DeckScreen } from '../../screens/flashcards/DeckScreen';
import { FlashcardsScreen } from '../../screens/flashcards/FlashcardsScreen';
import { sheetOptions } from '../sheetOptions';

export const flashcardRoutes = {
  Flashcards: withPlusGuard(FlashcardsScreen, ['deck']),
  Deck: withPlusGuard(DeckScreen, ['deck']),
  CardReview: withPlusGuard(CardReviewScreen),
  DeckEditor: { screen: withPlusGuard(DeckEditorScreen), options: sheetOptions },
  NewCard: { screen: withPlusGuard(CardEditorScreen), options: sheetOptions },
  // The list truncates long text, so an existing card also opens without Plus, read-only.
  CardEditor: { screen: withPlusGuard(CardEditorScreen, ['card']), options: sheetOptions },
};
