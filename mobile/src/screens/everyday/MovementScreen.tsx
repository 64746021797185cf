import Bike from 'lucide-react-native/icons/bike';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { StackScreen } from '../../components/layout/StackScreen';
import { PagerCard } from '../../components/PagerCard';
import { Column } from '../../components/Stack';
import { usePeriodPager } from '../../components/usePeriodPager';
import { MovementHistory } from '../../features/movement/MovementHistory';
import { MovementKindGrid } from '../../features/movement/MovementKindGrid';
import { MovementWeekChart } from '../../features/movement/MovementWeekChart';
import { useMovementHistory, useMovementWeek } from '../../features/movement/useMovements';

export function MovementScreen(): ReactElement {
  const { t } = useTranslation('movement');
  const { range: week, pagerProps } = usePeriodPager('week');
  const movementWeek = useMovementWeek(week);
  const { weeks, loadNextPage } = useMovementHistory();

  return (
    <StackScreen title={t('title')} isScrollable={false}>
      {weeks?.length === 0 && (
        <ScreenScrollView>
          <EmptyState
            icon={Bike}
            tint="pink"
            title={t('empty.title')}
            message={t('empty.message')}
          />
          <MovementKindGrid />
        </ScreenScrollView>
      )}
      {movementWeek && weeks && weeks.length > 0 && (
        <MovementHistory
          weeks={weeks}
          onEndReached={loadNextPage}
          header={
            <Column gap="md">
              <PagerCard {...pagerProps}>
                <MovementWeekChart {...movementWeek} />
              </PagerCard>
              <MovementKindGrid />
            </Column>
          }
        />
      )}
    </StackScreen>
  );
}
