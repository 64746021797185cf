import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { joinDetails } from '../../components/joinText';
import { ListRow } from '../../components/ListRow';
import { calculateReviewLoad, type DeckSummary } from '../../domain/flashcards/reviewLoad';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useSubjectLookup } from '../subjects/SubjectsProvider';

const DEFAULT_APPEARANCE = { name: null, icon: Layers, tint: 'primary' } as const;

export const DeckRow = memo(function DeckRow({ summary }: { summary: DeckSummary }): ReactElement {
  const { deck, cardCount } = summary;
  const { t } = useTranslation('flashcards');
  const { formatNumber } = useFormatter();
  const navigation = useNavigation();
  const getSubject = useSubjectLookup();
  const { name, icon, tint } = deck.subjectId ? getSubject(deck.subjectId) : DEFAULT_APPEARANCE;
  const { totalCount } = calculateReviewLoad([summary]);
  const badgeLabel = t('count.toReview', { number: formatNumber(totalCount) });

  return (
    <ListRow
      title={deck.name}
      subtitle={joinDetails(name, t('count.cards', { count: cardCount }))}
      leading={<IconTile icon={icon} tint={tint} />}
      badge={totalCount > 0 ? { label: badgeLabel, tint } : undefined}
      onPress={() => navigation.navigate('Deck', { deckId: deck.id })}
    />
  );
});
