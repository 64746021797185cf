import groupBy from 'lodash/groupBy';
import Scale from 'lucide-react-native/icons/scale';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSectionList } from '../../../components/CardSectionList';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenScrollView } from '../../../components/layout/ScreenScrollView';
import { CostEntryRow } from './CostEntryRow';
import { CostOverview } from './CostOverview';
import { useCostFormatter } from './useCostFormatter';
import { useCostEntries, useCostSummary } from './useCosts';

export const CostList = memo(function CostList(): ReactElement | null {
  const { t } = useTranslation('house');
  const { formatMonth } = useCostFormatter();
  const summary = useCostSummary();
  const { entries, loadNextPage } = useCostEntries();
  if (!summary || !entries) return null;

  if (entries.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon={Scale}
          tint="blue"
          title={t('costs.emptyTitle')}
          message={t('costs.emptyMessage')}
        />
      </ScreenScrollView>
    );
  }

  const entriesByMonth = groupBy(entries, ({ date }) => date.slice(0, 7));
  return (
    <CardSectionList
      header={<CostOverview {...summary} />}
      sections={Object.entries(entriesByMonth).map(([month, items]) => ({
        key: month,
        title: formatMonth(`${month}-01`),
        items,
      }))}
      renderItem={(entry) => <CostEntryRow entry={entry} />}
      onEndReached={loadNextPage}
    />
  );
});
