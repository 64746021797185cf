import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import type { FixtureRecord } from '../../dev/fixtures/fixtureRecord';
import { createFakeServices, type FakeServices } from '../../dev/mobile/fakes/createFakeServices';
import { createApp } from '../src/createApp';
import type { Database } from '../src/database/openDatabase';
import type { Account } from '../src/domain/records/records';
import { parseLocalDateTime } from '../src/domain/time/localTime';
import { signedIn } from '../src/features/auth/authSlice';
import { navigationRef } from '../src/navigation/navigationRef';
import { createStore } from '../src/store/createStore';
import { createTestDatabase, TEST_ACCOUNT_ID } from './createTestDatabase';

type RenderOptions = {
  /** A route to open over the tabs, with its parameters. */
  route?: [name: string, parameters?: object];
  records?: FixtureRecord[];
  /** A wall-clock time. The default is a Wednesday. */
  now?: string;
  /** `null` starts signed out. By default the account's trial has just begun. */
  account?: Partial<Account> | null;
  /** Arranges the fakes or the database before launch. */
  prepare?: (context: { services: FakeServices; database: Database }) => unknown;
};

export const EXPIRED_TRIAL: Partial<Account> = { trialEndsAt: '2020-01-08T00:00:00.000Z' };

export function buildTestAccount(now: Date, overrides?: Partial<Account>): Account {
  return {
    id: TEST_ACCOUNT_ID,
    email: 'mia@example.com',
    displayName: 'Mia',
    createdAt: now.toISOString(),
    trialEndsAt: addDays(now, 7).toISOString(),
    locale: 'en',
    theme: 'paper',
    darkMode: 'system',
    currency: null,
    avatarUrl: null,
    hasCompletedSetup: true,
    ...overrides,
  };
}

export async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, then lets the writes and reads that it starts reach the screen. */
export async function performAction(action: () => unknown) {
  await act(async () => void action());
  await advanceTimers(1);
}

export function openRoute(name: string, parameters?: object) {
  return performAction(() => navigationRef.navigate(name, parameters));
}

export function setForeground(isForeground: boolean) {
  return performAction(() => focusManager.setFocused(isForeground));
}

/** Moves the app to the background and back to the foreground. */
export async function resumeApp() {
  await setForeground(false);
  await setForeground(true);
}

/** Launches the whole app, offline, on fake services and a real SQLite engine. */
export async function renderApp({
  route,
  records,
  now = '2027-03-10T10:20',
  account,
  prepare,
}: RenderOptions = {}) {
  const { sqlite, database, readRecords } = await createTestDatabase(records);
  const services = { ...createFakeServices({ now: parseLocalDateTime(now) }), sqlite };
  if (account !== null) {
    const store = await createStore(services.preferenceStorage);
    store.dispatch(signedIn(buildTestAccount(services.clock.getNow(), account)));
  }
  await prepare?.({ services, database });

  async function launchApp() {
    // `focusManager` is a singleton, so an earlier test may have left it in the background.
    focusManager.setFocused(undefined);
    const App = createApp(services);
    render(<App />);
    await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  }

  await launchApp();
  if (route) await openRoute(...route);

  return {
    services,
    database,
    readRecords,
    setNow: (nextNow: string) =>
      performAction(() => services.clock.setNow(parseLocalDateTime(nextNow))),
    /** Kills the process and launches again, at `nextNow` if it is given. */
    async relaunchApp(nextNow?: string) {
      screen.unmount();
      if (nextNow) services.clock.setNow(parseLocalDateTime(nextNow));
      await launchApp();
    },
  };
}

export function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await performAction(() => fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function enterText(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await performAction(() => fireEvent.changeText(field, text));
}
