import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Stack';
import { getDayOfMonth, type LocalDate } from '../../domain/time/localDate';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, spacing } from '../../theme/tokens';

/** The height of the button that the targets replace, so that the footer does not move. */
const TARGET_HEIGHT = 52;

/** The window position of the top edge of the footer that holds the targets. */
export function useDropTargetsTop(): number {
  const frame = useSafeAreaFrame();
  const footerHeight = spacing.md + TARGET_HEIGHT + spacing.lg + useSafeAreaInsets().bottom;
  return frame.y + frame.height - footerHeight;
}

/** Returns the function that finds the date under a window position, with `dates` in the footer. */
export function useDateHitTest(
  dates: LocalDate[],
): (x: number, y: number) => LocalDate | undefined {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const top = useDropTargetsTop();
  const left = insets.left + spacing.xl;
  const targetWidth = (frame.width - left - insets.right - spacing.xl) / dates.length;

  return (x, y) =>
    y < top ? undefined : dates[clamp(Math.floor((x - left) / targetWidth), 0, dates.length - 1)];
}

type DateDropTargetsProps = {
  dates: LocalDate[];
  activeDate?: LocalDate;
  /** Later dates are dimmed. */
  dueDate: LocalDate;
};

/** Fills the footer during a drag. Screen readers use the block's actions instead. */
export function DateDropTargets({
  dates,
  activeDate,
  dueDate,
}: DateDropTargetsProps): ReactElement {
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  return (
    <Row gap="xs" aria-hidden>
      {dates.map((date) => {
        const isActive = date === activeDate;
        const color = isActive ? colors.onPrimary : colors.primary;
        const backgroundColor = isActive ? colors.primary : colors.primaryContainer;
        return (
          <Column
            key={date}
            testID={`drop-target-${date}`}
            isFlexible
            align="center"
            justify="center"
            style={[
              styles.target,
              { backgroundColor, borderColor: colors.primary },
              date > dueDate && styles.unavailable,
            ]}
          >
            <AppText variant="label" color={color} maxFontSizeMultiplier={1.2}>
              {formatDate(date, 'shortWeekday')}
            </AppText>
            <AppText variant="bodyStrong" color={color} maxFontSizeMultiplier={1.2}>
              {getDayOfMonth(date)}
            </AppText>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: {
    height: TARGET_HEIGHT,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  unavailable: { opacity: 0.35, borderWidth: 0 },
});
