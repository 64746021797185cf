import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ProgressRing } from '../../components/chart/ProgressRing';
import { Row } from '../../components/Stack';
import { isTimerPaused, type Timer } from '../../domain/focus/timer';
import { useTheme } from '../../theme/ThemeProvider';
import { useCountdown } from './useCountdown';

const MAX_RING_SIZE = 320;
const RING_TO_WINDOW_RATIO = 0.74;
const FONT_TO_RING_RATIO = 0.22;
/** The ring, not the font scale, sets the size of the digits. */
const DIGIT_PROPS = { variant: 'display', allowFontScaling: false } as const;

export function CountdownRing({ timer, color }: { timer: Timer; color?: string }): ReactElement {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const { minutesText, secondsText, remainingFraction, statusText, spokenLabel } =
    useCountdown(timer);
  const size = Math.min(Math.round(width * RING_TO_WINDOW_RATIO), MAX_RING_SIZE);
  const fontSize = Math.round(size * FONT_TO_RING_RATIO);
  const digitStyle = { fontSize, lineHeight: fontSize * 1.15 };

  return (
    <View accessible role="timer" aria-label={spokenLabel}>
      <ProgressRing
        progress={remainingFraction}
        size={size}
        thickness={10}
        color={isTimerPaused(timer) ? colors.outline : color}
      >
        {/* The serif font has no tabular figures. Equal halves keep the colon in one position. */}
        <Row style={styles.countdown}>
          <AppText {...DIGIT_PROPS} align="right" style={[digitStyle, styles.half]}>
            {minutesText}
          </AppText>
          <AppText {...DIGIT_PROPS} style={digitStyle}>
            :
          </AppText>
          <AppText {...DIGIT_PROPS} style={[digitStyle, styles.half]}>
            {secondsText}
          </AppText>
        </Row>
        <AppText color={colors.textSecondary} maxFontSizeMultiplier={1.4}>
          {statusText}
        </AppText>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { alignSelf: 'stretch' },
  half: { flex: 1 },
});
