import { findButton, pressButton, setNow } from '../support/actions';
import { answerCorrectly, finishEarly, openGames, toggleSelfPacedMode } from '../support/games';
import { expect, test } from '../support/test';

const FREE_GAMES = [
  ['memoryGrid', 'Memory grid'],
  ['quickMaths', 'Quick maths'],
  ['wordScramble', 'Word scramble'],
  ['pattern', 'Pattern'],
] as const;

test('a free user can play four games, and a fifth opens the paywall', async ({ openApp }) => {
  const page = await openApp({ contextOptions: { reducedMotion: 'reduce' } });
  await setNow(page, '2027-03-18T10:20');
  await openGames(page);

  for (const [index, [gameId, name]] of FREE_GAMES.entries()) {
    await pressButton(page, `${name}, Not played yet`);
    if (index === 0) await toggleSelfPacedMode(page);
    await pressButton(page, 'Start');
    await answerCorrectly(page, gameId);
    await finishEarly(page);
    await pressButton(page, 'Done');
    await expect(findButton(page, `${name}, Best 1`)).toBeVisible();
  }

  await pressButton(page, 'Sequence recall, With Plus');
  await expect(page.getByRole('heading', { name: 'Dogear Plus' })).toBeVisible();
});
