import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCardItem } from '../../components/ListCard';
import { SectionHeader } from '../../components/Section';
import { Column } from '../../components/Stack';
import { VirtualList } from '../../components/VirtualList';
import type { DeckSummary } from '../../domain/flashcards/reviewLoad';
import { DeckRow } from './DeckRow';
import { ReviewLoadCard } from './ReviewLoadCard';

export function DeckList({ summaries }: { summaries: DeckSummary[] }): ReactElement {
  const { t } = useTranslation(['flashcards', 'cardImport']);
  const navigation = useNavigation();

  return (
    <VirtualList
      data={summaries}
      keyExtractor={({ deck }) => deck.id}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === summaries.length - 1}>
          <DeckRow summary={item} />
        </ListCardItem>
      )}
      ListHeaderComponent={
        <Column gap="md">
          {summaries.some(({ cardCount }) => cardCount > 0) && (
            <ReviewLoadCard summaries={summaries} />
          )}
          <SectionHeader
            title={t('decks.heading')}
            action={{
              label: t('cardImport:action'),
              spokenLabel: t('cardImport:title'),
              icon: FileDown,
              onPress: () => navigation.navigate('CardImport', {}),
            }}
          />
        </Column>
      }
    />
  );
}
