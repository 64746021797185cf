import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/layout/StackScreen';
import { PeriodPager } from '../../components/PeriodPager';
import { usePeriodPager } from '../../components/usePeriodPager';
import { SleepAverageCard } from '../../features/sleep/SleepAverageCard';
import { SleepChart } from '../../features/sleep/SleepChart';
import { SleepList } from '../../features/sleep/SleepList';
import { useSleepLog } from '../../features/sleep/useSleeps';

export function SleepScreen(): ReactElement {
  const { t } = useTranslation('sleep');
  const { range, pagerProps } = usePeriodPager('week');
  const log = useSleepLog(range);

  return (
    <StackScreen title={t('title')}>
      <PeriodPager {...pagerProps} />
      {log && (
        <>
          <SleepAverageCard sleeps={log.sleeps} />
          <Card>
            {log.sleeps.length === 0 ? (
              <EmptyState icon={MoonStar} tint="blue" title={t('empty')} />
            ) : (
              <SleepChart {...log} size="large" />
            )}
          </Card>
          <SleepList {...log} />
        </>
      )}
    </StackScreen>
  );
}
