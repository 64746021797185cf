import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateReviewLoad } from '../../domain/flashcards/reviewLoad';
import { useFormatter } from '../../i18n/LocaleProvider';
import { PlusTile } from '../plus/PlusTile';
import { useDeckSummaries } from './useFlashcards';

export const FlashcardsTile = memo(function FlashcardsTile(): ReactElement {
  const { t } = useTranslation('flashcards');
  const { formatNumber } = useFormatter();
  const navigation = useNavigation();
  const summaries = useDeckSummaries();

  function getSubtitle(): string | undefined {
    if (!summaries) return undefined;
    if (summaries.length === 0) return t('tile.empty');
    if (summaries.every(({ cardCount }) => cardCount === 0)) return t('cards.add');
    const { totalCount } = calculateReviewLoad(summaries);
    if (totalCount === 0) return t('tile.done');
    return t('count.toReview', { number: formatNumber(totalCount) });
  }

  return (
    <PlusTile
      icon={Layers}
      title={t('title')}
      subtitle={getSubtitle()}
      onPress={() => navigation.navigate('Flashcards')}
    />
  );
});
