import type { Page } from '@playwright/test';
import type { GameId } from '../../mobile/src/domain/games/gameCatalog';
import { findButton, findText, pressButton, setNow } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { answerCorrectly, finishEarly, openGames, toggleSelfPacedMode } from '../support/games';
import { expect, sampleTerm, test } from '../support/test';

async function playRounds(page: Page, gameId: GameId, roundCount: number) {
  await pressButton(page, 'Start');
  for (let roundIndex = 0; roundIndex < roundCount; roundIndex++) {
    await answerCorrectly(page, gameId);
    await pressButton(page, 'Next');
  }
}

async function selectFirstTiles(page: Page, tileCount: number) {
  for (let index = 0; index < tileCount; index++) {
    await page.getByRole('checkbox').nth(index).click();
  }
}

async function switchGame(page: Page, name: RegExp) {
  await finishEarly(page);
  await pressButton(page, 'Done');
  await pressButton(page, name);
}

test('the list, the introduction, the pause and the results', async ({ openApp }) => {
  const page = await openApp({ records: sampleTerm });
  await openGames(page);
  await expect(findButton(page, 'Memory grid, Best 14')).toBeVisible();
  await captureScreen(page, 'games');

  await pressButton(page, /^Quick maths,/);
  await captureScreen(page, 'game-introduction');
  await pressButton(page, 'Start');
  await answerCorrectly(page, 'quickMaths');
  await expect(findText(page, 'Which number fits?')).toBeVisible();
  await captureScreen(page, 'game-quick-maths');
  await pressButton(page, 'Pause');
  await captureScreen(page, 'game-paused');
  await pressButton(page, 'Finish here');
  await expect(page.getByRole('img', { name: /^Recent games.*, 1$/ })).toBeVisible();
  await captureScreen(page, 'game-result');
  await pressButton(page, 'Done');

  await pressButton(page, /^Spot the odd,/);
  await toggleSelfPacedMode(page);
  await captureScreen(page, 'game-introduction-self-paced');
  await playRounds(page, 'spotTheOdd', 11);
  await answerCorrectly(page, 'spotTheOdd');
  await captureScreen(page, 'game-spot-the-odd');
  await pressButton(page, 'Next');
  await expect(page.getByRole('img', { name: /^Recent games.*, 12$/ })).toBeVisible();
  await captureScreen(page, 'game-result-new-best');
  await pressButton(page, 'Done');

  await setNow(page, '2027-03-18T10:20');
  await expect(findButton(page, 'Sequence recall, With Plus')).toBeVisible();
  await captureScreen(page, 'games-locked');
});

test('the boards and their feedback', async ({ openApp }) => {
  const page = await openApp();
  await openGames(page);
  await pressButton(page, /^Memory grid,/);
  await toggleSelfPacedMode(page);
  await playRounds(page, 'memoryGrid', 4);
  await captureScreen(page, 'game-memory-grid');
  await pressButton(page, 'Got it');
  await selectFirstTiles(page, 5);
  await captureScreen(page, 'game-memory-grid-solution');

  await switchGame(page, /^Word scramble,/);
  await playRounds(page, 'wordScramble', 6);
  await selectFirstTiles(page, 7);
  await captureScreen(page, 'game-word-scramble-retry');
  await pressButton(page, 'Hint');
  await captureScreen(page, 'game-word-scramble');

  await switchGame(page, /^Pattern,/);
  await playRounds(page, 'pattern', 8);
  await captureScreen(page, 'game-pattern');

  await switchGame(page, /^Sequence recall,/);
  await playRounds(page, 'sequenceRecall', 3);
  await captureScreen(page, 'game-sequence-recall');
  for (const label of ['Got it', ...'11223']) await pressButton(page, label);
  await captureScreen(page, 'game-sequence-recall-solution');
  await finishEarly(page);
  await captureScreen(page, 'game-result-first');
});
