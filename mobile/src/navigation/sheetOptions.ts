import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** For a route that renders `SheetFrame`, which draws its own scrim and transition. */
export const sheetOptions: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};
