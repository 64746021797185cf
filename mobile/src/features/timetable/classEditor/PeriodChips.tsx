import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Chip } from '../../../components/form/Chip';
import type { TimeRange } from '../../../domain/time/timeRange';
import { getPeriodKey, isSamePeriod } from '../../../domain/timetable/periods';
import { useFormatter } from '../../../i18n/LocaleProvider';
import { spacing } from '../../../theme/tokens';

type PeriodChipsProps = {
  periods: TimeRange[];
  value: TimeRange;
  onChange: (period: TimeRange) => void;
};

export function PeriodChips({ periods, value, onChange }: PeriodChipsProps): ReactElement | null {
  const { formatTimeRange } = useFormatter();
  const scrollViewRef = useRef<ScrollView>(null);
  const [initialValue] = useState(value);

  function scrollToChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, layout.x - layout.width), animated: false });
  }

  if (periods.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {periods.map((period) => (
        <View
          key={getPeriodKey(period)}
          onLayout={
            isSamePeriod(period, initialValue) && isSamePeriod(period, value)
              ? scrollToChip
              : undefined
          }
        >
          <Chip
            label={formatTimeRange(period.startTime, period.endTime)}
            isSelected={isSamePeriod(period, value)}
            onPress={() => onChange(period)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.xl },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.xxs },
});
