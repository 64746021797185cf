import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ErrorBoundary } from './components/ErrorBoundary';
import { SessionProvider } from './features/session/SessionProvider';
import { SubjectsProvider } from './features/subjects/SubjectsProvider';
import { resolveLanguage } from './i18n/languages';
import { LocaleProvider } from './i18n/LocaleProvider';
import { RootNavigation } from './navigation/RootNavigation';
import { useServices } from './services/ServicesContext';
import { useAppSelector } from './store/hooks';
import { palettes } from './theme/palettes';
import { ThemeProvider } from './theme/ThemeProvider';

export function App(): ReactElement {
  const { localization } = useServices();
  const account = useAppSelector(({ auth }) => auth.account);
  const language = useAppSelector(
    ({ auth }) => auth.account?.locale ?? auth.pendingAccountFields.locale,
  );
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = account?.theme ?? 'paper';
  const darkMode = account?.darkMode ?? 'system';
  const colorScheme = darkMode === 'system' ? systemColorScheme : darkMode;

  useEffect(hideSplashScreen, []);

  return (
    <GestureHandlerRootView
      style={[styles.root, { backgroundColor: palettes[themeName][colorScheme].background }]}
    >
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider themeName={themeName} colorScheme={colorScheme}>
        <LocaleProvider
          language={language ?? resolveLanguage(localization.getSettings().languageTags)}
        >
          <ErrorBoundary>
            {account ? (
              <SessionProvider key={account.id} account={account}>
                <SubjectsProvider>
                  <RootNavigation />
                </SubjectsProvider>
              </SessionProvider>
            ) : (
              <RootNavigation />
            )}
          </ErrorBoundary>
        </LocaleProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
