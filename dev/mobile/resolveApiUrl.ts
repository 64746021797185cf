import Constants from 'expo-constants';

/** The dev server runs on the machine that serves the bundle. app.config.js supplies its port. */
export function resolveApiUrl(bundlerHostname: string): string {
  return `http://${bundlerHostname}:${Constants.expoConfig?.extra?.apiPort}`;
}
