import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SKIP_REASONS, type ExtractedCards } from '../../../domain/import/parseFlashcardFile';
import { FIELD_LIMITS } from '../../../domain/records/fieldRules.generated';
import { ImportSummary } from '../ImportSummary';

const VISIBLE_CARD_COUNT = 3;

type CardSummaryProps = { preview: ExtractedCards; fileName?: string };

export function CardSummary({
  preview: { cards, skippedCounts },
  fileName,
}: CardSummaryProps): ReactElement {
  const { t } = useTranslation(['cardImport', 'flashcards']);
  const hasCards = cards.length > 0;
  const needsFormatHint = !hasCards && skippedCounts.duplicate === 0;
  const notes = SKIP_REASONS.filter((reason) => skippedCounts[reason] > 0).map((reason) =>
    t(`skipped.${reason}`, { count: skippedCounts[reason], ...FIELD_LIMITS.card.front }),
  );

  return (
    <>
      <ImportSummary
        overline={t('summary.heading')}
        headline={
          hasCards ? t('flashcards:count.cards', { count: cards.length }) : t('summary.none')
        }
        detail={needsFormatHint ? t('summary.formatHint') : fileName}
        notes={notes}
      />
      {hasCards && (
        <ListCard>
          {cards.slice(0, VISIBLE_CARD_COUNT).map(({ front, back }, index) => (
            <ListRow key={index} title={front} subtitle={back} />
          ))}
        </ListCard>
      )}
    </>
  );
}
