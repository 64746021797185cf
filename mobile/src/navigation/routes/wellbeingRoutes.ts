import { HabitEditorScreen } from '../../screens/wellbeing/HabitEditorScreen';
import { HabitScreen } from '../../screens/wellbeing/HabitScreen';
import { MoodCalendarScreen } from '../../screens/wellbeing/MoodCalendarScreen';
import { MoodEditorScreen } from '../../screens/wellbeing/MoodEditorScreen';
import { SleepEditorScreen } from '../../screens/wellbeing/SleepEditorScreen';
import { SleepScreen } from '../../screens/wellbeing/SleepScreen';
import { WeeklySummaryScreen } from '../../screens/wellbeing/WeeklySummaryScreen';
import { sheetOptions } from '../sheetOptions';

export const wellbeingRoutes = {
  Habit: HabitScreen,
  HabitEditor: { screen: HabitEditorScreen, options: sheetOptions },
  MoodCalendar: MoodCalendarScreen,
  MoodEditor: { screen: MoodEditorScreen, options: sheetOptions },
  Sleep: SleepScreen,
  SleepEditor: { screen: SleepEditorScreen, options: sheetOptions },
  WeeklySummary: WeeklySummaryScreen,
};
