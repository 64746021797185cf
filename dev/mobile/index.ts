import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createDevApp } from './createDevApp';
import type { DevEnvironment } from './devEnvironment';

// Some native modules throw when a browser evaluates them, so only one environment is loaded.
/* eslint-disable @typescript-eslint/no-require-imports */
const { createEnvironment }: { createEnvironment: () => DevEnvironment } =
  Platform.OS === 'web'
    ? require('./browser/createEnvironment')
    : require('./phone/createEnvironment');
/* eslint-enable @typescript-eslint/no-require-imports */

registerRootComponent(createDevApp(createEnvironment()));
