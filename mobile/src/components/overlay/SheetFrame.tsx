import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, SCRIM_COLORS, spacing } from '../../theme/tokens';
import { useTimingConfig } from '../../theme/useTimingConfig';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Footer } from '../layout/Footer';
import { PinnedContent } from '../layout/PinnedContent';
import { Column, Row } from '../Stack';
import { SheetScrollView } from './SheetScrollView';
import { useSnackbar } from './SnackbarProvider';

const ENTRY_OFFSET = 64;
const DISMISS_DISTANCE = 80;

export type SheetFrameProps = {
  title: string;
  onClose: () => void;
  actions?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
};

/** A bottom sheet that fills its parent: the body of a sheet route, or of `Sheet`. */
export function SheetFrame({
  title,
  onClose,
  actions,
  footer,
  children,
}: SheetFrameProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark, isReducedMotion } = useTheme();
  const insets = useSafeAreaInsets();
  const showSnackbar = useSnackbar();
  const timingConfig = useTimingConfig();
  const offsetY = useSharedValue(isReducedMotion ? 0 : ENTRY_OFFSET);
  const opacity = useSharedValue(isReducedMotion ? 1 : 0);

  useEffect(() => {
    offsetY.set(withTiming(0, timingConfig));
    opacity.set(withTiming(1, timingConfig));
  }, [offsetY, opacity, timingConfig]);

  // A snackbar is drawn above the sheet, where it would cover a field or an option.
  useEffect(() => showSnackbar(null), [showSnackbar]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.md)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      offsetY.set(withTiming(0, timingConfig));
    });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const sheetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  return (
    <View style={styles.container}>
      <Animated.View
        aria-hidden
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: SCRIM_COLORS[isDark ? 'dark' : 'light'] },
          scrimStyle,
        ]}
      >
        <Pressable tabIndex={-1} onPress={() => onClose()} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.keyboardArea, { paddingTop: insets.top + spacing.lg }]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            { backgroundColor: colors.background, borderColor: colors.divider },
            sheetStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View style={styles.header}>
              <View style={[styles.handle, { backgroundColor: colors.outline }]} />
              <PinnedContent>
                <Row gap="sm">
                  <Column isFlexible>
                    <AppText variant="title" role="heading" numberOfLines={3}>
                      {title}
                    </AppText>
                  </Column>
                  {actions}
                  <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
                </Row>
              </PinnedContent>
            </View>
          </GestureDetector>
          <SheetScrollView bottomInset={footer ? 0 : insets.bottom + spacing.xl}>
            {children}
          </SheetScrollView>
          {footer ? <Footer>{footer}</Footer> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, overflow: 'hidden' },
  keyboardArea: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm, gap: spacing.md },
  handle: { alignSelf: 'center', width: 40, height: 4, borderRadius: radius.pill, opacity: 0.5 },
});
