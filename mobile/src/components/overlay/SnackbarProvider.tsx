import { useFocusEffect } from '@react-navigation/native';
import uniqueId from 'lodash/uniqueId';
import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar as PaperSnackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing, typography } from '../../theme/tokens';
import { AppText } from '../AppText';
import { useAnnouncement } from '../useAnnouncement';
import { useRequiredContext } from '../useRequiredContext';

const VISIBLE_DURATION_MS = 4000;
const VISIBLE_DURATION_WITH_ACTION_MS = 8000;

/** Clears the footer button of a sheet. */
const MIN_BOTTOM_OFFSET = 80;

export type SnackbarRequest = { message: string; action?: { label: string; onPress: () => void } };

type ShowSnackbar = (request: SnackbarRequest | null) => void;
type SnackbarProps = SnackbarRequest & { barHeight: number; onDismiss: () => void };

const SnackbarContext = createContext<ShowSnackbar | null>(null);
const BarHeightContext = createContext<((height: number) => void) | null>(null);

function Snackbar({ message, action, barHeight, onDismiss }: SnackbarProps): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(message);

  const snackbar = (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[
        styles.container,
        { bottom: Math.max(bottom + MIN_BOTTOM_OFFSET, barHeight) + spacing.sm },
      ]}
    >
      <PaperSnackbar
        visible
        role="status"
        duration={action ? VISIBLE_DURATION_WITH_ACTION_MS : VISIBLE_DURATION_MS}
        action={
          action && { ...action, labelStyle: typography.bodyStrong, contentStyle: styles.action }
        }
        onDismiss={onDismiss}
        wrapperStyle={styles.wrapper}
        style={styles.snackbar}
      >
        <AppText color={colors.background}>{message}</AppText>
      </PaperSnackbar>
    </KeyboardStickyView>
  );

  // iOS presents a sheet route above the root view, where it would cover the snackbar.
  if (Platform.OS !== 'ios') return snackbar;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {snackbar}
    </FullWindowOverlay>
  );
}

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const [current, setCurrent] = useState<{ key: string; request: SnackbarRequest } | null>(null);
  const [barHeight, setBarHeight] = useState(0);
  const showSnackbar = useCallback<ShowSnackbar>(
    (request) => setCurrent(request && { key: uniqueId(), request }),
    [],
  );

  return (
    <SnackbarContext value={showSnackbar}>
      <BarHeightContext value={setBarHeight}>{children}</BarHeightContext>
      {current && (
        <Snackbar
          key={current.key}
          {...current.request}
          barHeight={barHeight}
          onDismiss={() => setCurrent(null)}
        />
      )}
    </SnackbarContext>
  );
}

/** Returns the function that shows a snackbar in place of the current one, or none for `null`. */
export function useSnackbar(): ShowSnackbar {
  return useRequiredContext(SnackbarContext, 'SnackbarProvider');
}

/** Keeps snackbars above a tab bar or footer of `height` while the calling screen is focused. */
export function useSnackbarClearance(height: number): void {
  const setBarHeight = useRequiredContext(BarHeightContext, 'SnackbarProvider');
  useFocusEffect(useCallback(() => setBarHeight(height), [height, setBarHeight]));
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.xl, right: spacing.xl },
  wrapper: { position: 'relative', paddingBottom: 0 },
  snackbar: { margin: 0, borderRadius: radius.card },
  action: { minHeight: MIN_TOUCH_SIZE },
});
