import { useState } from 'react';
import { useDatabaseQuery } from '../../data/useDatabaseQuery';
import { readCostEntries, readCostSummary, type CostEntry, type CostSummary } from './readCosts';

const PAGE_SIZE = 40;

export function useCostSummary({ isEnabled = true } = {}): CostSummary | undefined {
  return useDatabaseQuery({
    key: ['costSummary'],
    dependsOn: ['expense', 'repayment'],
    isEnabled,
    read: readCostSummary,
  });
}

export function useCostEntries(): { entries: CostEntry[] | undefined; loadNextPage: () => void } {
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const entries = useDatabaseQuery({
    key: ['costEntries', maxCount],
    dependsOn: ['expense', 'repayment'],
    keepsPreviousResult: true,
    read: (orm) => readCostEntries(orm, maxCount),
  });

  function loadNextPage(): void {
    if (entries?.length === maxCount) setMaxCount(maxCount + PAGE_SIZE);
  }

  return { entries, loadNextPage };
}
