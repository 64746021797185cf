import clamp from 'lodash/clamp';
import { memo, useCallback, useDeferredValue, useRef, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius } from '../../theme/tokens';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';

const ROW_HEIGHT = MIN_TOUCH_SIZE;
const EDGE_ROW_COUNT = 2;
const EDGE_HEIGHT = ROW_HEIGHT * EDGE_ROW_COUNT;

type WheelRowProps = {
  label: string;
  index: number;
  isSelected: boolean;
  onPress: (index: number) => void;
};

/** Memoized, because the selection changes many times during one scroll. */
const WheelRow = memo(function WheelRow({
  label,
  index,
  isSelected,
  onPress,
}: WheelRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      label={label}
      onPress={() => onPress(index)}
      style={[styles.row, { top: EDGE_HEIGHT + index * ROW_HEIGHT }]}
    >
      <AppText
        variant={isSelected ? 'title' : 'body'}
        color={isSelected ? colors.primary : colors.textSecondary}
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </AppText>
    </AppPressable>
  );
});

type WheelPickerProps = {
  label: string;
  optionLabels: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
};

/** A snapping column. The row in the middle is the selection, and tapping a row moves it there. */
export function WheelPicker({
  label,
  optionLabels,
  selectedIndex,
  onSelect,
}: WheelPickerProps): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const scrollViewRef = useRef<ScrollView>(null);
  // The first frame holds only the visible rows.
  const maxRowDistance = useDeferredValue(Infinity, EDGE_ROW_COUNT);

  const scrollToIndex = useCallback(
    (index: number) => {
      scrollViewRef.current?.scrollTo({ y: index * ROW_HEIGHT, animated: false });
      onSelect(index);
    },
    [onSelect],
  );

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const index = clamp(
      Math.round(nativeEvent.contentOffset.y / ROW_HEIGHT),
      0,
      optionLabels.length - 1,
    );
    if (index === selectedIndex) return;
    haptics.playEffect('selection');
    onSelect(index);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.wheel}>
      <View style={[styles.selection, { backgroundColor: colors.primaryContainer }]} />
      <ScrollView
        ref={scrollViewRef}
        nestedScrollEnabled
        snapToInterval={ROW_HEIGHT}
        decelerationRate="fast"
        scrollEventThrottle={16}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ height: optionLabels.length * ROW_HEIGHT + EDGE_HEIGHT * 2 }}
        onContentSizeChange={() => scrollToIndex(selectedIndex)}
        onScroll={handleScroll}
      >
        {optionLabels.map(
          (optionLabel, index) =>
            Math.abs(index - selectedIndex) <= maxRowDistance && (
              <WheelRow
                key={optionLabel}
                label={optionLabel}
                index={index}
                isSelected={index === selectedIndex}
                onPress={scrollToIndex}
              />
            ),
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { flex: 1, maxWidth: 96, height: EDGE_HEIGHT * 2 + ROW_HEIGHT },
  selection: {
    position: 'absolute',
    top: EDGE_HEIGHT,
    width: '100%',
    height: ROW_HEIGHT,
    borderRadius: radius.control,
  },
  row: {
    position: 'absolute',
    width: '100%',
    height: ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
