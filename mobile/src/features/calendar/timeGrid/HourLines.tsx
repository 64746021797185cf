import range from 'lodash/range';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TimeScale } from '../../../domain/calendar/timeScale';
import { useFormatter } from '../../../i18n/LocaleProvider';
import { useTheme } from '../../../theme/ThemeProvider';
import { spacing } from '../../../theme/tokens';
import { GridText } from '../GridText';

const NOON_HOUR = 12;
const HOURS_PER_DAY = 24;
const ROW_HEIGHT = 22;

export const HourLines = memo(function HourLines({
  startHour,
  endHour,
  hourHeight,
  gutterWidth,
}: TimeScale & { gutterWidth: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { uses24HourClock } = useFormatter();

  function formatHour(hour: number): string {
    if (uses24HourClock) return String(hour);
    const dayPeriod = t(hour % HOURS_PER_DAY < NOON_HOUR ? 'time.am' : 'time.pm');
    return `${hour % NOON_HOUR || NOON_HOUR} ${dayPeriod}`;
  }

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {range(startHour, endHour + 1).map((hour, index) => (
        <View key={hour} style={[styles.row, { top: index * hourHeight - ROW_HEIGHT / 2 }]}>
          <GridText align="right" style={[styles.label, { minWidth: gutterWidth }]}>
            {formatHour(hour)}
          </GridText>
          <View style={[styles.line, { backgroundColor: colors.divider }]} />
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  label: { paddingRight: spacing.xs + spacing.xxs },
  line: { flex: 1, height: 1 },
});
