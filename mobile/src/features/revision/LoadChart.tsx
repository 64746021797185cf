import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { BarChart, type Bar } from '../../components/chart/BarChart';
import { joinSpoken } from '../../components/joinText';
import { Row } from '../../components/Stack';
import { isRestDay } from '../../domain/revision/revisionInput';
import type { LocalDate } from '../../domain/time/localDate';
import { getDatePart, MINUTES_PER_HOUR } from '../../domain/time/localTime';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useSubjectLookup } from '../subjects/SubjectsProvider';
import type { RevisionData } from './useRevisionData';

type LoadChartProps = {
  data: RevisionData;
  dates: LocalDate[];
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
};

/** The minutes of each date, stacked by subject. Each bar selects its date. */
export function LoadChart({
  data,
  dates,
  selectedDate,
  onSelectDate,
}: LoadChartProps): ReactElement {
  const { t } = useTranslation('revision');
  const { formatDate, formatDuration } = useFormatter();
  const getSubject = useSubjectLookup();
  const blocksByDate = groupBy(data.blocks, ({ start }) => getDatePart(start));

  function sumMinutes(date: LocalDate): number {
    return sumBy(blocksByDate[date], 'minutes');
  }

  function getRestLabel(date: LocalDate): string | undefined {
    return isRestDay(date, data.settings) ? t('chart.rest') : undefined;
  }

  function buildBar(date: LocalDate): Bar {
    const blocks = sortBy(blocksByDate[date], ({ deadline }) => deadline.dueAt);
    const blocksBySubjectId = groupBy(blocks, ({ deadline }) => deadline.subjectId ?? '');
    return {
      label: formatDate(date, 'shortWeekday'),
      valueLabel: blocks.length > 0 ? String(sumMinutes(date)) : getRestLabel(date),
      isCurrent: date === selectedDate,
      segments: Object.entries(blocksBySubjectId).map(([subjectId, subjectBlocks]) => ({
        value: sumBy(subjectBlocks, 'minutes'),
        tint: getSubject(subjectId).tint,
      })),
    };
  }

  return (
    <View>
      <BarChart
        bars={dates.map(buildBar)}
        summary={t('chart.summary', { duration: formatDuration(sumBy(dates, sumMinutes)) })}
        minScaleValue={MINUTES_PER_HOUR}
        barHeight={72}
      />
      <Row role="radiogroup" align="stretch" style={StyleSheet.absoluteFill}>
        {dates.map((date) => (
          <AppPressable
            key={date}
            role="radio"
            aria-checked={date === selectedDate}
            label={joinSpoken(
              formatDate(date),
              formatDuration(sumMinutes(date)),
              getRestLabel(date),
            )}
            haptic="selection"
            onPress={() => onSelectDate(date)}
            style={styles.dateTarget}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  dateTarget: { flex: 1 },
});
