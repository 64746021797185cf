import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { StackScreen } from '../../components/layout/StackScreen';
import { DeckList } from '../../features/flashcards/DeckList';
import { useDeckSummaries } from '../../features/flashcards/useFlashcards';

export function FlashcardsScreen(): ReactElement {
  const { t } = useTranslation(['flashcards', 'cardImport']);
  const navigation = useNavigation();
  const summaries = useDeckSummaries();
  const isEmpty = summaries?.length === 0;
  const addDeck = (): void => navigation.navigate('DeckEditor', {});

  return (
    <StackScreen
      title={t('title')}
      isScrollable={isEmpty}
      actions={
        <IconButton
          variant="primary"
          icon={Plus}
          label={t('deckEditor.newTitle')}
          onPress={addDeck}
        />
      }
    >
      {isEmpty ? (
        <EmptyState
          icon={Layers}
          title={t('decks.emptyTitle')}
          message={t('decks.emptyMessage')}
          actions={[
            { label: t('tile.empty'), icon: Plus, onPress: addDeck },
            {
              label: t('cardImport:title'),
              icon: FileDown,
              onPress: () => navigation.navigate('CardImport', {}),
            },
          ]}
        />
      ) : (
        summaries && <DeckList summaries={summaries} />
      )}
    </StackScreen>
  );
}
