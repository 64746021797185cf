import { createStaticNavigation, DefaultTheme, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useMemo, type ReactElement } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { OverlayHost } from '../components/overlay/OverlayHost';
import { PromptProvider } from '../components/overlay/PromptProvider';
import { SnackbarProvider } from '../components/overlay/SnackbarProvider';
import { EmailScreen } from '../screens/auth/EmailScreen';
import { LoginCodeScreen } from '../screens/auth/LoginCodeScreen';
import { SetupScreen } from '../screens/auth/SetupScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { useAppSelector } from '../store/hooks';
import { useTheme } from '../theme/ThemeProvider';
import { navigationRef } from './navigationRef';
import { everydayRoutes } from './routes/everydayRoutes';
import { flashcardRoutes } from './routes/flashcardRoutes';
import { focusRoutes } from './routes/focusRoutes';
import { gameRoutes } from './routes/gameRoutes';
import { gradeRoutes } from './routes/gradeRoutes';
import { houseRoutes } from './routes/houseRoutes';
import { importRoutes } from './routes/importRoutes';
import { plannerRoutes } from './routes/plannerRoutes';
import { plusRoutes } from './routes/plusRoutes';
import { relaxationRoutes } from './routes/relaxationRoutes';
import { reminderRoutes } from './routes/reminderRoutes';
import { revisionRoutes } from './routes/revisionRoutes';
import { roomRoutes } from './routes/roomRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { timetableRoutes } from './routes/timetableRoutes';
import { wellbeingRoutes } from './routes/wellbeingRoutes';
import { getOptionsAboveSheet, listSheetRouteNames, type ScreenContext } from './sheetOptions';
import { TabNavigator } from './TabNavigator';

type NavigationTheme = Theme & { isReducedMotion?: boolean };

const useIsSignedIn = (): boolean => useAppSelector(({ auth }) => auth.account !== null);
const useIsSignedOut = (): boolean => !useIsSignedIn();
const useNeedsSetup = (): boolean =>
  useAppSelector(({ auth }) => auth.account?.hasCompletedSetup === false);

const featureRoutes = {
  ...everydayRoutes,
  ...flashcardRoutes,
  ...focusRoutes,
  ...gameRoutes,
  ...gradeRoutes,
  ...houseRoutes,
  ...importRoutes,
  ...plannerRoutes,
  ...plusRoutes,
  ...relaxationRoutes,
  ...reminderRoutes,
  ...revisionRoutes,
  ...roomRoutes,
  ...settingsRoutes,
  ...timetableRoutes,
  ...wellbeingRoutes,
};
const sheetRouteNames = listSheetRouteNames(featureRoutes);

const RootStack = createNativeStackNavigator({
  screenOptions: ({ theme, ...screen }: ScreenContext & { theme: NavigationTheme }) => ({
    headerShown: false,
    animation: theme.isReducedMotion ? 'none' : 'default',
    ...getOptionsAboveSheet(screen, sheetRouteNames),
  }),
  screenLayout: ({ children }) => (
    <OverlayHost>
      <PromptProvider>
        <ErrorBoundary>{children}</ErrorBoundary>
      </PromptProvider>
    </OverlayHost>
  ),
  // The first route whose conditions hold is the one that opens.
  groups: {
    SignedOut: { if: useIsSignedOut, screens: { Welcome: WelcomeScreen, Email: EmailScreen } },
    SignedIn: {
      if: useIsSignedIn,
      screens: {
        Setup: { if: useNeedsSetup, screen: SetupScreen },
        Tabs: TabNavigator,
        ...featureRoutes,
      },
    },
    Shared: { screens: { LoginCode: LoginCodeScreen } },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation`
  interface RootNavigator extends RootStackType {}
}

const Navigation = createStaticNavigation(RootStack);

export const RootNavigation = memo(function RootNavigation(): ReactElement {
  const { colors, isDark, isReducedMotion } = useTheme();
  const theme = useMemo<NavigationTheme>(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      isReducedMotion,
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
    }),
    [colors, isDark, isReducedMotion],
  );

  return (
    <SnackbarProvider>
      <Navigation ref={navigationRef} theme={theme} documentTitle={{ enabled: false }} />
    </SnackbarProvider>
  );
});
