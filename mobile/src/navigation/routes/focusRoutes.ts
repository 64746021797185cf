import type { Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { FocusScreen } from '../../screens/focus/FocusScreen';
import { FocusSessionEditorScreen } from '../../screens/focus/FocusSessionEditorScreen';
import { sheetOptions } from '../sheetOptions';

/** The screen slides from and to the bottom, where the running timer's bar is. */
function getFocusOptions({
  theme,
}: {
  theme: Theme & { isReducedMotion?: boolean };
}): NativeStackNavigationOptions {
  return theme.isReducedMotion ? {} : { animation: 'slide_from_bottom', animationDuration: 250 };
}

export const focusRoutes = {
  Focus: { screen: FocusScreen, options: getFocusOptions },
  FocusSessionEditor: { screen: FocusSessionEditorScreen, options: sheetOptions },
};
