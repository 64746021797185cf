import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BadgeProps } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import type { Card } from '../../domain/records/records';
import { addMonthsToDate } from '../../domain/time/localDate';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useToday } from '../../services/useClock';

const MAX_MONTHS_WITHOUT_YEAR = 6;

export const CardRow = memo(function CardRow({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation(['flashcards', 'common']);
  const { formatRelativeDate } = useFormatter();
  const navigation = useNavigation();
  const today = useToday();

  function buildDueBadge(): BadgeProps {
    if (card.firstReviewedOn === null) return { label: t('cards.new'), tint: 'yellow' };
    if (card.dueOn <= today) return { label: t('common:time.today'), tint: 'primary' };
    const showsYear = card.dueOn > addMonthsToDate(today, MAX_MONTHS_WITHOUT_YEAR);
    const dateStyle = showsYear ? 'shortDayMonthYear' : 'shortDayMonth';
    return { label: formatRelativeDate(card.dueOn, today, dateStyle) };
  }

  return (
    <ListRow
      title={card.front}
      subtitle={card.back}
      badge={buildDueBadge()}
      onPress={() => navigation.navigate('CardEditor', { deckId: card.deckId, cardId: card.id })}
    />
  );
});
