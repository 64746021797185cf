import { buildTestRecord } from '../../dev/fixtures/testRecords';
import { TOKEN_STORAGE_KEY } from '../../mobile/src/api/token';
import {
  findButton,
  findField,
  findText,
  openSettings,
  pressButton,
  signIn,
  waitUntilSynced,
} from '../support/actions';
import { createUniqueEmail, expect, test } from '../support/test';

const records = [buildTestRecord('deadline')];

test('a new student who skips Setup reaches Today', async ({ openDevice, server }) => {
  const page = await openDevice();

  await signIn(page, server, createUniqueEmail());
  await pressButton(page, 'Skip');

  await expect(findText(page, 'A quiet day. Add a class or deadline?')).toBeVisible();
});

test('the records are restored after signing out and in again', async ({
  createAccount,
  openApp,
  server,
}) => {
  const account = await createAccount({ records });
  const page = await openApp({ account });
  await openSettings(page);

  await pressButton(page, 'Sign out');
  await signIn(page, server, account.email);

  await expect(findButton(page, /^Genetics/)).toBeVisible();
});

test('deleting the account signs its other device out', async ({ createAccount, openApp }) => {
  const account = await createAccount({ records });
  const firstPage = await openApp({ account });
  const secondPage = await openApp({ account });
  await secondPage.context().setOffline(true);

  await openSettings(firstPage);
  await pressButton(firstPage, 'Delete account');
  await pressButton(firstPage, 'Delete everything');
  await expect(findButton(firstPage, 'Sign in with email')).toBeVisible();
  await secondPage.context().setOffline(false);

  await expect(findButton(secondPage, 'Sign in with email')).toBeVisible();
});

test('a change queued under a revoked token syncs after signing in again', async ({
  createAccount,
  openApp,
  server,
}) => {
  const account = await createAccount();
  const page = await openApp({ account });
  const token = await page.evaluate(
    (key) => globalThis.dogearDev.services.secureStorage.getItem(key),
    TOKEN_STORAGE_KEY,
  );
  await page.request.post(`${server.apiUrl}/auth/logout`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  await pressButton(page, 'New deadline');
  await findField(page, 'Title').fill('Cold War essay');
  await pressButton(page, 'Save');

  await pressButton(page, 'Sign in again');
  await findField(page, '6-digit code').fill(await server.readLoginCode(account.email));
  await waitUntilSynced(page);

  const secondPage = await openApp({ account });
  await expect(findButton(secondPage, /^Cold War essay/)).toBeVisible();
});
