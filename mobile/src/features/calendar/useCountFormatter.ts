import { useTranslation } from 'react-i18next';
import { joinSpoken } from '../../components/joinText';
import type { ItemCounts } from '../../domain/calendar/calendarDays';
import { ITEM_KINDS } from '../../domain/calendar/calendarItems';

/** Returns the function that formats counts for a screen reader: "1 exam, 3 classes". */
export function useCountFormatter(): (counts: ItemCounts) => string {
  const { t } = useTranslation('calendar');
  return (counts) => {
    if (counts.total === 0) return t('nothingPlanned');
    const kinds = ITEM_KINDS.filter((kind) => counts[kind] > 0);
    return joinSpoken(...kinds.map((kind) => t(`counts.${kind}`, { count: counts[kind] })));
  };
}
