import min from 'lodash/min';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { createHeightHandler } from '../../../components/layout/createHeightHandler';
import type { CalendarDay } from '../../../domain/calendar/calendarDays';
import { isTimedItem } from '../../../domain/calendar/calendarItems';
import { createTimeScale, getTimeOffset } from '../../../domain/calendar/timeScale';
import { START_OF_DAY } from '../../../domain/time/localTime';
import { useClockValue, useToday } from '../../../services/useClock';
import { spacing } from '../../../theme/tokens';
import { useBottomPadding } from '../calendarLayout';
import { DayColumn } from './DayColumn';
import { HourLines } from './HourLines';
import { NowLine } from './NowLine';
import { GRID_END_PADDING, useGridMetrics } from './useGridMetrics';

/** A page opens with at most this many empty hours above its first item. */
const LEADING_HOUR_COUNT = 2;

type TimeGridProps = { days: CalendarDay[]; minHourHeight: number };

export function TimeGrid({ days, minHourHeight }: TimeGridProps): ReactElement {
  const { t } = useTranslation('calendar');
  const today = useToday();
  const currentHour = useClockValue((now) => now.getHours());
  const paddingBottom = useBottomPadding();
  const { gutterWidth, columnWidth, fontScale } = useGridMetrics(days.length);
  const scrollViewRef = useRef<ScrollView>(null);
  const [scrollViewHeight, setScrollViewHeight] = useState(0);

  const todayIndex = days.findIndex(({ date }) => date === today);
  const items = days.flatMap((day) => day.items);
  const timedItems = items.filter(isTimedItem);
  const scale = createTimeScale(timedItems, {
    viewportHeight: scrollViewHeight - paddingBottom - styles.content.paddingTop,
    minHourHeight: minHourHeight * fontScale,
    currentHour: todayIndex === -1 ? undefined : currentHour,
  });
  const height = (scale.endHour - scale.startHour) * scale.hourHeight;

  const firstTime = min(timedItems.map(({ startTime }) => startTime)) ?? START_OF_DAY;
  const initialOffset = Math.max(
    0,
    getTimeOffset(scale, firstTime) - LEADING_HOUR_COUNT * scale.hourHeight,
  );
  const isMeasured = scrollViewHeight > 0;
  useEffect(() => {
    if (isMeasured) scrollViewRef.current?.scrollTo({ y: initialOffset, animated: false });
  }, [initialOffset, isMeasured]);

  return (
    <ScrollView
      ref={scrollViewRef}
      showsVerticalScrollIndicator={false}
      onLayout={createHeightHandler(setScrollViewHeight)}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <View style={{ height }}>
        <HourLines {...scale} gutterWidth={gutterWidth} />
        <View style={[styles.columns, { marginLeft: gutterWidth }]}>
          {todayIndex !== -1 && (
            <NowLine scale={scale} todayIndex={todayIndex} columnWidth={columnWidth} />
          )}
          {/* Index keys let the next page update these views instead of mounting new ones. */}
          {days.map((day, index) => (
            <DayColumn key={index} {...scale} day={day} width={columnWidth} fontScale={fontScale} />
          ))}
          {items.length === 0 && (
            <Card
              style={[styles.hint, { top: LEADING_HOUR_COUNT * scale.hourHeight + spacing.xs }]}
            >
              <AppText variant="caption" align="center">
                {t('emptyGrid')}
              </AppText>
            </Card>
          )}
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md, paddingRight: GRID_END_PADDING },
  columns: { flex: 1, flexDirection: 'row' },
  hint: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    paddingVertical: spacing.md + spacing.xxs,
    pointerEvents: 'none',
  },
});
