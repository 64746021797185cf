import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../components/AppPressable';
import { AppText } from '../../../components/AppText';
import { joinSpoken } from '../../../components/joinText';
import { Column, Row } from '../../../components/Stack';
import type { Class } from '../../../domain/records/records';
import type { Weekday } from '../../../domain/time/localDate';
import type { TimeRange } from '../../../domain/time/timeRange';
import type { Rotation } from '../../../domain/timetable/classes';
import { listCellClasses, type GridCell } from '../../../domain/timetable/gridChanges';
import { getPeriodKey } from '../../../domain/timetable/periods';
import { useFormatter } from '../../../i18n/LocaleProvider';
import { useFontScale } from '../../../theme/fontScale';
import { spacing } from '../../../theme/tokens';
import { GRID_FONT_SCALE_LIMIT, GridCellButton } from './GridCellButton';

const PERIOD_WIDTH_24_HOUR = 36;
const PERIOD_WIDTH_12_HOUR = 54;

type PeriodGridProps = {
  weekdays: Weekday[];
  periods: TimeRange[];
  rotation: Rotation;
  classes: Class[];
  isSubjectSelected: boolean;
  onPressCell: (cell: GridCell) => void;
  onPressPeriod: (period: TimeRange) => void;
};

export function PeriodGrid({
  weekdays,
  periods,
  rotation,
  classes,
  isSubjectSelected,
  onPressCell,
  onPressPeriod,
}: PeriodGridProps): ReactElement {
  const { t } = useTranslation('timetable');
  const { formatWeekday, formatTime, formatTimeRange, uses24HourClock } = useFormatter();
  const fontScale = useFontScale(GRID_FONT_SCALE_LIMIT);
  const width = (uses24HourClock ? PERIOD_WIDTH_24_HOUR : PERIOD_WIDTH_12_HOUR) * fontScale;
  const columns = weekdays.map((weekday) => ({ weekday, name: formatWeekday(weekday) }));

  function renderRow(period: TimeRange): ReactElement {
    const time = formatTimeRange(period.startTime, period.endTime);
    return (
      <Row key={getPeriodKey(period)} gap="xs" align="stretch">
        <AppPressable
          label={t('grid.editPeriod', { time })}
          hitSlop={{ left: spacing.md }}
          onPress={() => onPressPeriod(period)}
          style={[styles.period, { width }]}
        >
          <AppText variant="labelStrong" maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT}>
            {formatTime(period.startTime)}
          </AppText>
          <AppText variant="label" maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT}>
            {formatTime(period.endTime)}
          </AppText>
        </AppPressable>
        {columns.map(({ weekday, name }) => (
          <GridCellButton
            key={weekday}
            positionLabel={joinSpoken(name, time)}
            classes={listCellClasses(classes, { weekday, period, rotation })}
            isSubjectSelected={isSubjectSelected}
            onPress={() => onPressCell({ weekday, period, rotation })}
          />
        ))}
      </Row>
    );
  }

  return (
    <Column gap="xs" style={styles.grid}>
      <Row aria-hidden gap="xs">
        <View style={{ width }} />
        {weekdays.map((weekday) => (
          <Column key={weekday} isFlexible align="center">
            <AppText
              variant="caption"
              numberOfLines={1}
              maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT}
            >
              {formatWeekday(weekday, 'shortWeekday')}
            </AppText>
          </Column>
        ))}
      </Row>
      {periods.map(renderRow)}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -spacing.sm },
  period: { alignItems: 'center', justifyContent: 'center' },
});
