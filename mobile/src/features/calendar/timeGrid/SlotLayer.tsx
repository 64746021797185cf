import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { AppPressable } from '../../../components/AppPressable';
import {
  getDurationHeight,
  getSlotTime,
  getTimeOffset,
  SLOT_MINUTES,
  type TimeScale,
} from '../../../domain/calendar/timeScale';
import type { LocalDate } from '../../../domain/time/localDate';
import type { LocalTime } from '../../../domain/time/localTime';
import { useFormatter } from '../../../i18n/LocaleProvider';
import { useTheme } from '../../../theme/ThemeProvider';
import { radius } from '../../../theme/tokens';
import { useAddMenu } from '../useAddMenu';
import { CELL_MARGIN } from './useGridMetrics';

/** One pressable behind a day's blocks. The position of the touch gives the new item's time. */
export function SlotLayer({ date, scale }: { date: LocalDate; scale: TimeScale }): ReactElement {
  const { t } = useTranslation('calendar');
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const openAddMenu = useAddMenu();
  // Stays undefined when a screen reader activates the control without a touch.
  const touchedTimeRef = useRef<LocalTime>(undefined);
  const [selectedTime, setSelectedTime] = useState<LocalTime>();

  function recordTouch({ nativeEvent: { locationY } }: GestureResponderEvent): void {
    touchedTimeRef.current = Number.isFinite(locationY) ? getSlotTime(scale, locationY) : undefined;
  }

  async function addItem(): Promise<void> {
    const time = touchedTimeRef.current;
    touchedTimeRef.current = undefined;
    setSelectedTime(time);
    await openAddMenu(date, time);
    setSelectedTime(undefined);
  }

  return (
    <AppPressable
      label={t('add.onDate', { date: formatDate(date) })}
      haptic="selection"
      onPressIn={recordTouch}
      onPress={() => void addItem()}
      style={StyleSheet.absoluteFill}
    >
      {selectedTime !== undefined && (
        <View
          style={[
            styles.selection,
            {
              top: getTimeOffset(scale, selectedTime),
              height: getDurationHeight(scale, SLOT_MINUTES),
              backgroundColor: colors.primaryContainer,
              borderColor: colors.primary,
            },
          ]}
        />
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  selection: { marginHorizontal: CELL_MARGIN, borderWidth: 1.5, borderRadius: radius.small },
});
