import { randomUUID } from 'node:crypto';
import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { buildSampleTerm } from '../../dev/fixtures/buildSampleTerm';
import type { FixtureRecord } from '../../dev/fixtures/fixtureRecord';
import { pushRecords, signInOverHttp, updateAccountOverHttp } from '../../dev/fixtures/httpClient';
import type { AccountUpdate } from '../../mobile/src/domain/records/records';
import { createTestDatabase } from '../../server/test/support/database';
import { signIn } from './actions';
import { startDevServer, type DevServer } from './devServer';
import { TEST_DATE, TEST_INSTANT, TEST_NOW, TEST_TIME_ZONE } from './testTime';

export { expect };

export const sampleTerm = buildSampleTerm(TEST_DATE, TEST_TIME_ZONE);

export type TestAccount = { id: string; email: string; token: string };

type AccountOptions = { records?: FixtureRecord[]; accountFields?: AccountUpdate };

type DeviceOptions = {
  /** The dev entry's URL parameters: `now`, `billing`, `notifications`, `location`. */
  parameters?: Record<string, string>;
  contextOptions?: BrowserContextOptions;
};

type Fixtures = {
  /** Creates an account that has completed Setup, through HTTP. */
  createAccount: (options?: AccountOptions) => Promise<TestAccount>;
  /** Creates the browser context that stands in for a device. */
  createContext: (options?: BrowserContextOptions) => Promise<BrowserContext>;
  /** Opens the app, signed out, on a new device. */
  openDevice: (options?: DeviceOptions) => Promise<Page>;
  /** Opens Today on a new device, signed in to `account` or to a new account. */
  openApp: (options?: AccountOptions & DeviceOptions & { account?: TestAccount }) => Promise<Page>;
};

export function createUniqueEmail() {
  return `mia.${randomUUID().slice(0, 8)}@example.com`;
}

export const test = baseTest.extend<Fixtures, { server: DevServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern
    async ({}, provide) => {
      const database = await createTestDatabase();
      const server = await startDevServer(database.url);
      await provide(server);
      await server.stop();
      await database.drop();
    },
    { scope: 'worker' },
  ],

  createAccount: ({ server: { apiUrl, readLoginCode } }, provide) =>
    provide(async ({ records = [], accountFields } = {}) => {
      const email = createUniqueEmail();
      const { token, account } = await signInOverHttp({ apiUrl, email, readLoginCode });
      await updateAccountOverHttp({
        apiUrl,
        token,
        fields: { displayName: 'Mia', currency: 'EUR', hasCompletedSetup: true, ...accountFields },
      });
      await pushRecords({ apiUrl, token, scopeId: account.id, now: TEST_INSTANT, records });
      return { id: account.id, email, token };
    }),

  createContext: ({ browser }, provide) => provide((options) => browser.newContext(options)),

  openDevice: async ({ createContext, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async ({ parameters, contextOptions } = {}) => {
      const context = await createContext(contextOptions);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      const devtools = await context.newCDPSession(page);
      await devtools.send('Emulation.setSafeAreaInsetsOverride', {
        insets: { top: 47, bottom: 26 },
      });
      await page.goto(
        `/?${new URLSearchParams({ apiUrl: server.apiUrl, now: TEST_NOW, notifications: 'granted', ...parameters })}`,
      );
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  openApp: ({ server, createAccount, openDevice }, provide) =>
    provide(async ({ account, ...options } = {}) => {
      const [{ email }, page] = await Promise.all([
        account ?? createAccount(options),
        openDevice(options),
      ]);
      await signIn(page, server, email);
      await page.getByRole('tablist').waitFor({ timeout: 90_000 });
      return page;
    }),
});
