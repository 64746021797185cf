import type { Page } from '@playwright/test';
import { solveRound } from '../../dev/fixtures/gameSolvers';
import type { GameId } from '../../mobile/src/domain/games/gameCatalog';
import { openTab, pressButton } from './actions';

export async function openGames(page: Page) {
  await openTab(page, 'Study');
  await pressButton(page, /^Warm-up games,/);
}

export async function toggleSelfPacedMode(page: Page) {
  await page.getByRole('switch', { name: 'At my own pace' }).click();
}

/** Answers the current round of a self-paced game, or of a timed game that has no preview. */
export async function answerCorrectly(page: Page, gameId: GameId) {
  const prompt =
    (await page
      .getByRole('heading')
      .and(page.locator('[aria-label]'))
      .getAttribute('aria-label')) ?? '';
  if (prompt.startsWith('Remember')) await pressButton(page, 'Got it');
  const controls = page.getByRole('button').or(page.getByRole('checkbox'));
  const controlLabels = await controls.evaluateAll((elements) =>
    elements.map((element) => element.ariaLabel ?? ''),
  );
  for (const index of solveRound(gameId, { prompt, controlLabels })) {
    await controls.nth(index).click();
  }
}

export async function finishEarly(page: Page) {
  await pressButton(page, 'Pause');
  await pressButton(page, 'Finish here');
}
