import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/ThemeProvider';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { useAnnouncement } from '../useAnnouncement';
import { useRequiredContext } from '../useRequiredContext';

const VISIBLE_DURATION_MS = 4000;
const VISIBLE_DURATION_WITH_ACTION_MS = 8000;

/** Clears the tab bar and a footer button. */
const BOTTOM_OFFSET = 92;

export type SnackbarRequest = { message: string; action?: { label: string; onPress: () => void } };

const SnackbarContext = createContext<((request: SnackbarRequest | null) => void) | null>(null);

function Snackbar({
  message,
  action,
  extraOffset,
  onDismiss,
}: SnackbarRequest & { extraOffset: number; onDismiss: () => void }): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(message);

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[styles.container, { bottom: bottom + BOTTOM_OFFSET + extraOffset }]}
    >
      <View role="status" style={[styles.snackbar, { backgroundColor: colors.text }]}>
        <AppText color={colors.background} style={styles.message}>
          {message}
        </AppText>
        {action && (
          <AppPressable label={action.label} onPress={runAction} style={styles.action}>
            <AppText variant="bodyStrong" color={colors.primaryContainer}>
              {action.label}
            </AppText>
          </AppPressable>
        )}
      </View>
    </KeyboardStickyView>
  );
}

type SnackbarProviderProps = {
  /** The height of what floats above the tab bar. */
  extraOffset: number;
  children: ReactNode;
};

export function SnackbarProvider({ extraOffset, children }: SnackbarProviderProps): ReactElement {
  const [request, setRequest] = useState<SnackbarRequest | null>(null);

  useEffect(() => {
    if (!request) return;
    const timeoutId = setTimeout(
      () => setRequest(null),
      request.action ? VISIBLE_DURATION_WITH_ACTION_MS : VISIBLE_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [request]);

  return (
    <SnackbarContext value={setRequest}>
      {children}
      {request && (
        <Snackbar {...request} extraOffset={extraOffset} onDismiss={() => setRequest(null)} />
      )}
    </SnackbarContext>
  );
}

/** Returns the function that shows a snackbar in place of the current one. */
export function useSnackbar(): (request: SnackbarRequest) => void {
  return useRequiredContext(SnackbarContext, 'SnackbarProvider');
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.xl, right: spacing.xl },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
