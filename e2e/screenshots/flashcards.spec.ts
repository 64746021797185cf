import { buildCardHistory } from '../../dev/fixtures/history/flashcards';
import { buildSubjects } from '../../dev/fixtures/sampleTerm/subjects';
import { buildTestRecord } from '../../dev/fixtures/testRecords';
import { createRandomSource } from '../../mobile/src/domain/random/randomSource';
import { findButton, findField, findText, openTab, pressButton, setNow } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { expect, sampleTerm, test } from '../support/test';
import { TEST_DATE } from '../support/testTime';

test('decks, cards and a review', async ({ openApp }) => {
  const page = await openApp({ records: sampleTerm });
  await openTab(page, 'Study');
  await pressButton(page, 'Flashcards, 12 to review');
  await expect(findButton(page, /^Genetics,/)).toBeVisible();
  await captureScreen(page, 'flashcards');

  await pressButton(page, /^Genetics,/);
  await expect(findButton(page, /^What is a locus/)).toBeVisible();
  await captureScreen(page, 'deck');
  await findField(page, 'Search cards').fill('mitochondria');
  await expect(findText(page, 'No card has that')).toBeVisible();
  await captureScreen(page, 'deck-no-match');
  await pressButton(page, 'Clear search');
  await pressButton(page, 'Edit deck');
  await expect(findField(page, 'Name')).toBeVisible();
  await captureScreen(page, 'deck-editor');
  await pressButton(page, 'Close');

  await pressButton(page, 'Start review');
  await expect(findText(page, '1 of 8')).toBeVisible();
  await captureScreen(page, 'review-question');
  await pressButton(page, 'Show answer');
  await captureScreen(page, 'review-answer');
  await pressButton(page, 'Close');

  await setNow(page, '2027-03-18T10:20');
  await expect(findText(page, '9 cards')).toBeVisible();
  await captureScreen(page, 'deck-read-only');
});

test('a first deck with long text', async ({ openApp }) => {
  const page = await openApp({ records: [buildTestRecord('subject')] });
  await openTab(page, 'Study');
  await pressButton(page, 'Flashcards, Make a deck');
  await captureScreen(page, 'flashcards-empty');

  await pressButton(page, 'New deck');
  await findField(page, 'Name').fill('Cellular respiration and photosynthesis, second term');
  await pressButton(page, 'Save');
  await expect(findText(page, 'No cards yet')).toBeVisible();
  await captureScreen(page, 'deck-empty');

  await pressButton(page, 'Add cards');
  await findField(page, 'Front').fill(
    'Describe how the electron transport chain and chemiosmosis work together in the inner mitochondrial membrane, and explain why the process stops without oxygen.',
  );
  await findField(page, 'Back').fill(
    'Electrons pass along carriers that pump protons into the intermembrane space. '.repeat(7),
  );
  await pressButton(page, 'Save and add another');
  await expect(findField(page, 'Front')).toBeFocused();
  await captureScreen(page, 'card-editor');
  await pressButton(page, 'Close');
  await captureScreen(page, 'deck-long-text');

  await pressButton(page, 'Start review');
  await pressButton(page, 'Show answer');
  await captureScreen(page, 'review-long-text');
  await pressButton(page, /^Again,/);
  await pressButton(page, 'Show answer');
  await captureScreen(page, 'review-repeat');
  await pressButton(page, /^Good,/);
  await expect(findText(page, /^You went through 1 card/)).toBeVisible();
  await captureScreen(page, 'review-end');

  await pressButton(page, 'Done');
  await expect(findButton(page, 'Practise anyway')).toBeVisible();
  await captureScreen(page, 'deck-done');
  await pressButton(page, 'Practise anyway');
  await pressButton(page, 'Show answer');
  await captureScreen(page, 'review-practice');
});

test('many decks', async ({ openApp }) => {
  const cardHistory = buildCardHistory(TEST_DATE, 2400, createRandomSource(1));
  const page = await openApp({ records: [...buildSubjects(), ...cardHistory] });
  await openTab(page, 'Study');
  await pressButton(page, /^Flashcards/);
  await expect(findButton(page, /^Key terms 1,.*1,\d{3} cards/)).toBeVisible();
  await captureScreen(page, 'flashcards-very-full');

  await pressButton(page, /^Key terms 1,/);
  await findButton(page, /term \d+,/)
    .first()
    .hover();
  const thirdPageCard = findButton(page, /term 21\d\d,/).first();
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    expect(await thirdPageCard.isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
  await captureScreen(page, 'deck-very-full');
});
