import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { StudyScreen } from '../screens/study/StudyScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { WellbeingScreen } from '../screens/wellbeing/WellbeingScreen';
import { BackgroundTasks } from './BackgroundTasks';
import { FloatingTabBar } from './FloatingTabBar';

export const TabNavigator = createBottomTabNavigator({
  layout: ({ children }) => (
    <>
      {children}
      <BackgroundTasks />
    </>
  ),
  tabBar: (props) => <FloatingTabBar {...props} />,
  screenOptions: { headerShown: false, freezeOnBlur: true },
  screenLayout: ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>,
  screens: {
    Today: TodayScreen,
    Calendar: CalendarScreen,
    Study: StudyScreen,
    Wellbeing: WellbeingScreen,
    More: MoreScreen,
  },
});
