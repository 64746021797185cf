import range from 'lodash/range';
import upperFirst from 'lodash/upperFirst';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { BarChart } from '../../components/chart/BarChart';
import { EmptyState } from '../../components/EmptyState';
import { joinDetails, joinSpoken } from '../../components/joinText';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlay/Sheet';
import { PagedListCard } from '../../components/PagedListCard';
import { addMonthsToDate, getMonthRange, type LocalDate } from '../../domain/time/localDate';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useToday } from '../../services/useClock';
import { useAmountFormatter } from './useAmountFormatter';
import { useMonthTotals, type MonthTotal } from './useMonthTotals';

const CHART_MONTH_COUNT = 6;
const PAGE_SIZE = 12;

function SpendingChart({ totals }: { totals: MonthTotal[] }): ReactElement {
  const { t } = useTranslation('budget');
  const { formatDate } = useFormatter();
  const formatAmount = useAmountFormatter();
  const currentMonthStart = getMonthRange(useToday()).start;

  const months = range(1 - CHART_MONTH_COUNT, 1).map((offset) => {
    const monthStart = addMonthsToDate(currentMonthStart, offset);
    const spentCents = totals.find((total) => total.monthStart === monthStart)?.spentCents ?? 0;
    return { monthStart, spentCents };
  });

  return (
    <Card>
      <AppText variant="caption">{t('history.chart')}</AppText>
      <BarChart
        summary={joinSpoken(
          ...months.map(
            ({ monthStart, spentCents }) =>
              `${formatDate(monthStart, 'month')} ${formatAmount(spentCents)}`,
          ),
        )}
        bars={months.map(({ monthStart, spentCents }) => ({
          label: formatDate(monthStart, 'shortMonth'),
          valueLabel: spentCents > 0 ? String(Math.round(spentCents / 100)) : undefined,
          isCurrent: monthStart === currentMonthStart,
          segments: [{ value: spentCents, tint: 'blue' }],
        }))}
      />
    </Card>
  );
}

type BudgetHistorySheetProps = {
  onSelect: (monthStart: LocalDate) => void;
  onAddEntry: () => void;
  onClose: () => void;
};

export function BudgetHistorySheet({
  onSelect,
  onAddEntry,
  onClose,
}: BudgetHistorySheetProps): ReactElement | null {
  const { t } = useTranslation('budget');
  const { formatDate } = useFormatter();
  const formatAmount = useAmountFormatter();
  const totals = useMonthTotals();

  if (!totals) return null;
  return (
    <Sheet title={t('history.title')} onClose={onClose}>
      {totals.length > 0 ? (
        <SpendingChart totals={totals} />
      ) : (
        <EmptyState
          icon={Wallet}
          tint="blue"
          title={t('history.empty')}
          message={t('empty.message')}
          actions={[{ label: t('empty.action'), icon: Plus, onPress: onAddEntry }]}
        />
      )}
      <PagedListCard
        items={totals}
        pageSize={PAGE_SIZE}
        renderItem={({ monthStart, spentCents, incomeCents }) => (
          <ListRow
            key={monthStart}
            title={upperFirst(formatDate(monthStart, 'monthYear'))}
            subtitle={joinDetails(
              t('tile.spent', { amount: formatAmount(spentCents) }),
              incomeCents > 0 && t('history.income', { amount: formatAmount(incomeCents) }),
            )}
            onPress={() => onSelect(monthStart)}
          />
        )}
      />
    </Sheet>
  );
}
