import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PeriodPager } from '../../components/PeriodPager';
import { Row } from '../../components/Stack';
import type { PlanSummary } from '../../domain/revision/planStatus';
import { getPageRange } from '../../domain/revision/planWeek';
import {
  addDaysToDate,
  DAYS_PER_WEEK,
  listDates,
  type LocalDate,
} from '../../domain/time/localDate';
import { getDatePart } from '../../domain/time/localTime';
import { useFormatter } from '../../i18n/LocaleProvider';
import { spacing } from '../../theme/tokens';
import { LoadChart } from './LoadChart';
import type { RevisionData } from './useRevisionData';

type PlanOverviewProps = {
  data: RevisionData;
  summary: PlanSummary;
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
};

export const PlanOverview = memo(function PlanOverview({
  data,
  summary,
  selectedDate,
  onSelectDate,
}: PlanOverviewProps): ReactElement {
  const { t } = useTranslation('revision');
  const { formatDateRange, formatDuration } = useFormatter();
  const today = getDatePart(data.now);
  const range = getPageRange(selectedDate, today);
  const hasPreviousPage = range.start > today;
  const hasNextPage = summary.progressList.some(
    ({ deadline }) => getDatePart(deadline.dueAt) > range.end,
  );

  return (
    <Card>
      <Row gap="xs" justify="space-between" isWrapping>
        <AppText variant="bodyStrong" role="heading">
          {t(summary.status === 'complete' ? 'status.complete' : 'chart.title')}
        </AppText>
        <AppText variant="caption">
          {t('dailyLimit', { duration: formatDuration(data.settings.dailyMinutes) })}
        </AppText>
      </Row>
      <LoadChart
        data={data}
        dates={listDates(range)}
        selectedDate={selectedDate}
        onSelectDate={onSelectDate}
      />
      {(hasPreviousPage || hasNextPage) && (
        <View style={styles.pager}>
          <PeriodPager
            title={formatDateRange(range)}
            period="week"
            isPreviousDisabled={!hasPreviousPage}
            isNextDisabled={!hasNextPage}
            onPage={(offset) => onSelectDate(addDaysToDate(range.start, offset * DAYS_PER_WEEK))}
          />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  // The arrows' touch targets overlap the card's padding.
  pager: { margin: -spacing.sm, marginBottom: -spacing.md },
});
