import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import Search from 'lucide-react-native/icons/search';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ListCardItem } from '../../components/ListCard';
import { SectionHeader } from '../../components/Section';
import { Column } from '../../components/Stack';
import { useAnnouncement } from '../../components/useAnnouncement';
import { VirtualList } from '../../components/VirtualList';
import type { DeckSummary } from '../../domain/flashcards/reviewLoad';
import type { Card } from '../../domain/records/records';
import { useFormatter } from '../../i18n/LocaleProvider';
import { CardRow } from './CardRow';
import { CardSearchField } from './CardSearchField';
import { ReviewLoadCard } from './ReviewLoadCard';
import { useCardPages } from './useFlashcards';

export function CardList({ summary }: { summary: DeckSummary }): ReactElement {
  const deckId = summary.deck.id;
  const { t } = useTranslation(['flashcards', 'cardImport']);
  const { formatNumber } = useFormatter();
  const navigation = useNavigation();
  const listRef = useRef<FlatList<Card>>(null);
  const [searchText, setSearchText] = useState('');
  const { cards, loadNextPage } = useCardPages(deckId, searchText);
  const hasNoMatch = searchText !== '' && cards?.length === 0;
  useAnnouncement(hasNoMatch ? t('cards.noMatchTitle') : null);

  function searchCards(nextSearchText: string): void {
    setSearchText(nextSearchText);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const header = (
    <Column gap="md">
      <ReviewLoadCard summaries={[summary]} deckId={deckId} />
      <SectionHeader
        title={t('cards.heading')}
        detail={formatNumber(summary.cardCount)}
        action={{
          label: t('cardImport:action'),
          spokenLabel: t('cardImport:title'),
          icon: FileDown,
          onPress: () => navigation.navigate('CardImport', { deckId }),
        }}
      />
    </Column>
  );
  const noMatchState = (
    <EmptyState icon={Search} title={t('cards.noMatchTitle')} message={t('cards.noMatchMessage')} />
  );

  return (
    <>
      <CardSearchField value={searchText} onChange={searchCards} />
      <VirtualList
        ref={listRef}
        data={cards}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ListCardItem isFirst={index === 0} isLast={item === cards?.at(-1)}>
            <CardRow card={item} />
          </ListCardItem>
        )}
        ListHeaderComponent={searchText === '' ? header : null}
        ListEmptyComponent={hasNoMatch ? noMatchState : null}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
      />
    </>
  );
}
