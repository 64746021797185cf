import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/ListCard';
import { groupFreeSlots, type FreeSlot } from '../../domain/rooms/slotGroups';
import { getWeekday, listWeekdays } from '../../domain/time/localDate';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useToday } from '../../services/useClock';
import { useIsLargeText } from '../../theme/fontScale';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';

/** The free times of seven days, starting today. */
export function RoomWeek({ freeSlots }: { freeSlots: FreeSlot[] }): ReactElement {
  const { t } = useTranslation(['rooms', 'common']);
  const { colors } = useTheme();
  const { formatWeekday, formatTimeRange } = useFormatter();
  const currentWeekday = getWeekday(useToday());
  const isLargeText = useIsLargeText();
  const groups = groupFreeSlots(freeSlots);

  return (
    <ListCard>
      {listWeekdays(currentWeekday).map((weekday) => {
        const isToday = weekday === currentWeekday;
        const variant = isToday ? 'bodyStrong' : 'body';
        const timesText = groups
          .filter(({ weekdays }) => weekdays.includes(weekday))
          .map(({ startTime, endTime }) => formatTimeRange(startTime, endTime))
          .join(isLargeText ? '\n' : ', ');
        return (
          <View key={weekday} accessible style={[styles.day, !isLargeText && styles.row]}>
            <AppText variant={variant}>
              {isToday ? t('common:time.today') : upperFirst(formatWeekday(weekday))}
            </AppText>
            <AppText
              variant={variant}
              color={timesText ? colors.text : colors.textSecondary}
              style={!isLargeText && styles.times}
            >
              {timesText || t('details.notFree')}
            </AppText>
          </View>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: spacing.sm + spacing.xxs },
  row: { flexDirection: 'row', gap: spacing.md },
  times: { flex: 1, textAlign: 'right' },
});
