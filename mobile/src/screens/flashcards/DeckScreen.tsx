import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { StackScreen } from '../../components/layout/StackScreen';
import { useGoBackWhen } from '../../components/layout/useGoBackWhen';
import { CardList } from '../../features/flashcards/CardList';
import { useDeckSummaries } from '../../features/flashcards/useFlashcards';

export function DeckScreen({ route }: StaticScreenProps<{ deckId: string }>): ReactElement {
  const { deckId } = route.params;
  const { t } = useTranslation(['flashcards', 'cardImport']);
  const navigation = useNavigation();
  const summaries = useDeckSummaries(deckId);
  const summary = summaries?.[0];
  const isEmpty = summary?.cardCount === 0;
  const addCard = (): void => navigation.navigate('NewCard', { deckId });

  useGoBackWhen(summaries?.length === 0);

  return (
    <StackScreen
      title={summary?.deck.name}
      isScrollable={isEmpty}
      actions={
        <>
          <IconButton
            icon={Pencil}
            label={t('deckEditor.editTitle')}
            onPress={() => navigation.navigate('DeckEditor', { deckId })}
          />
          <IconButton
            variant="primary"
            icon={Plus}
            label={t('cardEditor.newTitle')}
            onPress={addCard}
          />
        </>
      }
    >
      {isEmpty ? (
        <EmptyState
          icon={Layers}
          title={t('cards.emptyTitle')}
          message={t('cards.emptyMessage')}
          actions={[
            { label: t('cards.add'), icon: Plus, onPress: addCard },
            {
              label: t('cardImport:title'),
              icon: FileDown,
              onPress: () => navigation.navigate('CardImport', { deckId }),
            },
          ]}
        />
      ) : (
        summary && <CardList summary={summary} />
      )}
    </StackScreen>
  );
}
