import times from 'lodash/times';
import { findButton, pressButton, signIn, waitUntilSynced } from '../support/actions';
import { chooseFile, openDecks } from '../support/importFiles';
import { createUniqueEmail, expect, test } from '../support/test';

test('a calendar chosen in Setup fills Today with one tap', async ({ openDevice, server }) => {
  const page = await openDevice({ parameters: { now: '2026-10-20T08:00' } });
  await signIn(page, server, createUniqueEmail());
  await pressButton(page, 'Import a calendar file');
  await chooseFile(page, 'per-occurrence-utc.ics');

  await pressButton(page, 'Import 4 entries');

  await expect(
    findButton(page, /^MA101: Linear Algebra - Lecture, 10:15.11:45, Hörsaal 1, Haus B/),
  ).toBeVisible();
});

test('an Anki export becomes a deck', async ({ openApp }) => {
  const page = await openApp();
  await openDecks(page);
  await pressButton(page, 'Import cards');
  await chooseFile(page, 'anki-headers.txt');

  await pressButton(page, 'Import 3 cards');

  await expect(page.getByRole('heading', { name: 'Biology' })).toBeVisible();
  await expect(findButton(page, /^What does a ribosome make\?/)).toBeVisible();
});

test('an import of 6,000 cards reaches a second device', async ({ createAccount, openApp }) => {
  test.slow();
  const rows = times(6000, (index) => `term ${index}\tmeaning ${index}`);
  const account = await createAccount();
  const firstPage = await openApp({ account });
  await openDecks(firstPage);
  await pressButton(firstPage, 'Import cards');
  await chooseFile(firstPage, 'Anatomy.txt', rows.join('\n'));
  await pressButton(firstPage, 'Import 6,000 cards');
  await findButton(firstPage, 'Edit deck').waitFor({ timeout: 90_000 });
  await pressButton(firstPage, 'Back');
  await pressButton(firstPage, 'Back');
  await waitUntilSynced(firstPage);

  const secondPage = await openApp({ account });
  await waitUntilSynced(secondPage);
  await openDecks(secondPage);

  await expect(findButton(secondPage, /^Anatomy,.*6,000 cards/)).toBeVisible();
});
