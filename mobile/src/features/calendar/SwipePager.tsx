import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { PageOffset } from '../../domain/calendar/period';
import { useTheme } from '../../theme/ThemeProvider';
import { useTimingConfig } from '../../theme/useTimingConfig';

const ACTIVATION_DISTANCE = 16;
const PAGING_DISTANCE = 64;
/** A flick counts as the distance that it would cover in this time. */
const PROJECTION_SECONDS = 0.1;
const DRAG_RATIO = 0.4;
const ENTRY_DISTANCE = 40;

type SwipePagerProps = { onPage: (offset: PageOffset) => void; children: ReactNode };

/** Reports a horizontal swipe as a page offset. Only the current page is mounted. */
export function SwipePager({ onPage, children }: SwipePagerProps): ReactElement {
  const { isReducedMotion } = useTheme();
  const timingConfig = useTimingConfig();
  const offsetX = useSharedValue(0);

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX * DRAG_RATIO))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      if (isCompleted && Math.abs(distance) >= PAGING_DISTANCE) {
        const offset = distance < 0 ? 1 : -1;
        scheduleOnRN(onPage, offset);
        offsetX.set(offset * ENTRY_DISTANCE);
      }
      offsetX.set(withTiming(0, timingConfig));
    });

  const pageStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: isReducedMotion ? 0 : offsetX.get() }],
  }));

  return (
    <GestureDetector gesture={swipeGesture}>
      <View style={styles.viewport}>
        <Animated.View style={[styles.page, pageStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  page: { flex: 1 },
});
