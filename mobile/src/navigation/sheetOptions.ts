import type { Route } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import takeWhile from 'lodash/takeWhile';
import { Platform } from 'react-native';

export type ScreenContext = {
  route: { key: string };
  navigation: { getState: () => { routes: Route<string>[] } };
};

/** For a route that renders `SheetFrame`, which draws its own scrim and transition. */
export const sheetOptions: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};

export function listSheetRouteNames(routes: Record<string, object>): string[] {
  return Object.entries(routes)
    .filter(([, route]) => 'options' in route && route.options === sheetOptions)
    .map(([name]) => name);
}

/**
 * native-stack presents a route that follows a modal route as a `modal`, which iOS draws as a page
 * sheet, and a `card` would be pushed behind the modal. `transparentModal` covers the whole window.
 * Unlike `fullScreenModal`, it keeps the screens beneath it attached.
 */
export function getOptionsAboveSheet(
  { route, navigation }: ScreenContext,
  sheetRouteNames: string[],
): NativeStackNavigationOptions {
  if (Platform.OS !== 'ios') return {};
  const routesBelow = takeWhile(navigation.getState().routes, ({ key }) => key !== route.key);
  const isAboveSheet = routesBelow.some(({ name }) => sheetRouteNames.includes(name));
  return isAboveSheet ? { presentation: 'transparentModal' } : {};
}
