import { StackActions } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { openRoute, performAction, renderApp } from '../../test/renderApp';
import { navigationRef } from './navigationRef';

function getTopPresentation() {
  return screen.UNSAFE_getAllByType(ScreenStackItem).at(-1)?.props.stackPresentation;
}

it('covers the window with a screen that opens above a sheet route', async () => {
  await renderApp({ route: ['DeadlineEditor', {}] });

  await openRoute('ClassEditor', {});

  // Android draws a `modal` as a whole screen.
  expect(getTopPresentation()).toBe(Platform.select({ ios: 'transparentModal', android: 'modal' }));
});

it('pushes a screen that replaces a sheet route', async () => {
  await renderApp({ route: ['DeadlineEditor', {}] });

  await performAction(() => navigationRef.dispatch(StackActions.replace('ClassEditor', {})));

  expect(getTopPresentation()).toBe('push');
});
