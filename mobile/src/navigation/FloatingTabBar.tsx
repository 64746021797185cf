import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Sprout from 'lucide-react-native/icons/sprout';
import Sun from 'lucide-react-native/icons/sun';
import { memo, useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { AppPressable } from '../components/AppPressable';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { createHeightHandler } from '../components/layout/createHeightHandler';
import { RunningTimerBar } from '../features/focus/RunningTimerBar';
import { useTheme } from '../theme/ThemeProvider';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, radius, spacing } from '../theme/tokens';

const TAB_ICONS = {
  Today: Sun,
  Calendar: CalendarDays,
  Study: BookOpen,
  Wellbeing: Sprout,
  More: LayoutGrid,
};

type TabName = keyof typeof TAB_ICONS;

const TabButton = memo(function TabButton({
  name,
  isSelected,
  onSelect,
}: {
  name: TabName;
  isSelected: boolean;
  onSelect: (name: TabName) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <AppPressable
      role="tab"
      aria-selected={isSelected}
      label={t(`tabs.${name}`)}
      haptic="selection"
      onPress={() => onSelect(name)}
      style={styles.tab}
    >
      <Icon
        icon={TAB_ICONS[name]}
        size={22}
        color={isSelected ? colors.text : undefined}
        strokeWidth={isSelected ? 2.25 : undefined}
      />
      <AppText
        variant={isSelected ? 'labelStrong' : 'label'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {t(`tabs.${name}`)}
      </AppText>
      <View style={[styles.indicator, isSelected && { backgroundColor: colors.primary }]} />
    </AppPressable>
  );
});

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors, isDark } = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  // Android has no inexpensive blur, so its bar is opaque.
  const isBlurred = Platform.OS === 'ios';
  const paddingBottom = Math.max(insets.bottom, spacing.md);

  return (
    <View
      onLayout={createHeightHandler(reportHeight)}
      style={[styles.container, { paddingBottom }]}
    >
      <View
        style={[
          styles.mask,
          { backgroundColor: colors.background, height: paddingBottom + spacing.xxl },
        ]}
      />
      <RunningTimerBar />
      <View role="tablist" style={[styles.bar, { borderColor: colors.divider }]}>
        {isBlurred && <BlurView tint={isDark ? 'dark' : 'light'} style={styles.background} />}
        <View
          style={[
            styles.background,
            { backgroundColor: colors.surface, opacity: isBlurred ? 0.85 : 1 },
          ]}
        />
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as TabName}
            isSelected={index === state.index}
            onSelect={navigation.navigate}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingHorizontal: spacing.lg,
    bottom: 0,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  // Hides the content that scrolls between the bar and the bottom edge.
  mask: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.pill,
    boxShadow: FLOATING_SHADOW,
  },
  background: { position: 'absolute', inset: 0, borderRadius: radius.pill, overflow: 'hidden' },
  tab: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.sm + spacing.xxs,
    paddingBottom: spacing.sm,
  },
  indicator: { width: 16, height: 3, marginTop: spacing.xxs, borderRadius: radius.pill },
});
