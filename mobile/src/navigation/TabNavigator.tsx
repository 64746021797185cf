import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { StudyScreen } from '../screens/study/StudyScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { WellbeingScreen } from '../screens/wellbeing/WellbeingScreen';
import { DeferredThemeProvider } from '../theme/ThemeProvider';
import { BackgroundTasks } from './BackgroundTasks';
import { FloatingTabBar } from './FloatingTabBar';

function TabScreenLayout({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  return (
    <DeferredThemeProvider isDeferred={!isFocused}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </DeferredThemeProvider>
  );
}

export const TabNavigator = createBottomTabNavigator({
  layout: ({ children }) => (
    <>
      {children}
      <BackgroundTasks />
    </>
  ),
  tabBar: (props) => <FloatingTabBar {...props} />,
  screenOptions: { headerShown: false, freezeOnBlur: true },
  screenLayout: ({ children }) => <TabScreenLayout>{children}</TabScreenLayout>,
  screens: {
    Today: TodayScreen,
    Calendar: CalendarScreen,
    Study: StudyScreen,
    Wellbeing: WellbeingScreen,
    More: MoreScreen,
  },
});
