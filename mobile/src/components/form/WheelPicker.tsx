import clamp from 'lodash/clamp';
import { useRef, type ReactElement } from 'react';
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
const EDGE_HEIGHT = ROW_HEIGHT * 2;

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

  function scrollToIndex(index: number): void {
    scrollViewRef.current?.scrollTo({ y: index * ROW_HEIGHT, animated: false });
    onSelect(index);
  }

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
        contentContainerStyle={styles.content}
        onContentSizeChange={() => scrollToIndex(selectedIndex)}
        onScroll={handleScroll}
      >
        {optionLabels.map((optionLabel, index) => (
          <AppPressable
            key={optionLabel}
            role="radio"
            aria-checked={index === selectedIndex}
            label={optionLabel}
            onPress={() => scrollToIndex(index)}
            style={styles.row}
          >
            <AppText
              variant={index === selectedIndex ? 'title' : 'body'}
              color={index === selectedIndex ? colors.primary : colors.textSecondary}
              maxFontSizeMultiplier={1.4}
            >
              {optionLabel}
            </AppText>
          </AppPressable>
        ))}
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
  content: { paddingVertical: EDGE_HEIGHT },
  row: { height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
