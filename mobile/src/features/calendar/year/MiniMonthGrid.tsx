import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg from 'react-native-svg';
import { buildMiniMonth } from '../../../domain/calendar/buildMiniMonth';
import type { CalendarMonth } from '../../../domain/calendar/calendarDays';
import { DAYS_PER_WEEK, getDayOfMonth, type LocalDate } from '../../../domain/time/localDate';
import { useFormatter } from '../../../i18n/LocaleProvider';
import { useTheme } from '../../../theme/ThemeProvider';
import { fontFamilies, radius } from '../../../theme/tokens';
import { Markers } from './Markers';

const CELL_HEIGHT = 18;
const TODAY_SIZE = 16;
const FONT_SIZE = 8.5;

type MiniMonthGridProps = { month: CalendarMonth; width: number; today: LocalDate };

/** One SVG and one text per weekday, where a view per day would make a year slow to render. */
export function MiniMonthGrid({ month, width, today }: MiniMonthGridProps): ReactElement {
  const { colors } = useTheme();
  const { firstWeekday } = useFormatter();
  const { columnTexts, markerPaths, todayCenter, height } = buildMiniMonth(month, {
    firstWeekday,
    today,
    cellWidth: width / DAYS_PER_WEEK,
    cellHeight: CELL_HEIGHT,
  });

  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Markers {...markerPaths} />
      </Svg>
      <View style={styles.columns}>
        {columnTexts.map((text, index) => (
          <Text
            key={index}
            allowFontScaling={false}
            style={[styles.column, { color: colors.text }]}
          >
            {text}
          </Text>
        ))}
      </View>
      {todayCenter && (
        <View
          style={[
            styles.today,
            { left: todayCenter.x, top: todayCenter.y, backgroundColor: colors.primary },
          ]}
        >
          <Text allowFontScaling={false} style={[styles.todayText, { color: colors.onPrimary }]}>
            {getDayOfMonth(today)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { position: 'absolute', inset: 0, flexDirection: 'row' },
  column: {
    flex: 1,
    fontFamily: fontFamilies.regular,
    fontSize: FONT_SIZE,
    lineHeight: CELL_HEIGHT,
    textAlign: 'center',
  },
  today: {
    position: 'absolute',
    width: TODAY_SIZE,
    height: TODAY_SIZE,
    margin: -TODAY_SIZE / 2,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  todayText: { fontFamily: fontFamilies.bold, fontSize: FONT_SIZE },
});
