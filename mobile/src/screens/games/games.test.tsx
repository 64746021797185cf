import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';
import { solveRound } from '../../../../dev/fixtures/gameSolvers';
import { buildTestRecord } from '../../../../dev/fixtures/testRecords';
import {
  advanceTimers,
  EXPIRED_TRIAL,
  performAction,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { GAME_IDS, GAME_SETTINGS, type GameId } from '../../domain/games/gameCatalog';

async function startGame(gameId: GameId, options = {}) {
  const app = await renderApp({ route: ['Game', { gameId }], ...options });
  await pressButton('Start');
  return app;
}

function enableScreenReader({ services }) {
  services.screenReader.setIsEnabled(true);
}

function getPrompt(): string {
  return screen.getAllByRole('heading').at(-1).props['aria-label'];
}

async function pressElements(elements) {
  for (const element of elements) await performAction(() => fireEvent.press(element));
}

async function answerCorrectly(gameId: GameId, prompt = getPrompt()) {
  const controls = screen.getAllByRole(/button|checkbox/);
  const controlLabels = controls.map((control) => control.props.accessibilityLabel);
  await pressElements(
    solveRound(gameId, { prompt, controlLabels }).map((index) => controls[index]),
  );
}

async function finishEarly() {
  await pressButton('Pause');
  await pressButton('Finish here');
}

function buildResults(...scores: number[]) {
  return scores.map((score) =>
    buildTestRecord('gameResult', { id: `result-${score}`, gameId: 'quickMaths', score }),
  );
}

beforeEach(() => jest.clearAllMocks());

describe('the list', () => {
  it('shows the highest score of a game', async () => {
    await renderApp({ route: ['Games'], records: buildResults(9, 22, 17) });

    expect(await screen.findByRole('button', { name: 'Quick maths, Best 22' })).toBeVisible();
  });

  it('opens the paywall for a locked game', async () => {
    await renderApp({ route: ['Games'], account: EXPIRED_TRIAL });

    await pressButton('Spot the odd, With Plus');

    expect(await screen.findByRole('heading', { name: 'Dogear Plus' })).toBeVisible();
  });
});

describe('with a screen reader', () => {
  it.each(GAME_IDS)('%s can be played to its result from the labels alone', async (gameId) => {
    await startGame(gameId, { prepare: enableScreenReader });
    const roundCount = GAME_SETTINGS[gameId].selfPacedRoundCount;

    for (let roundIndex = 0; roundIndex < roundCount; roundIndex++) {
      const prompt = getPrompt();
      if (prompt.startsWith('Remember')) await pressButton('Got it');
      await answerCorrectly(gameId, prompt);
      await pressButton('Next');
    }

    expect(getPrompt()).toBe(`Your score, ${roundCount}, A good start`);
  });

  it('keeps a preview open until it is dismissed', async () => {
    await startGame('memoryGrid', { prepare: enableScreenReader });

    await advanceTimers(10_000);

    expect(screen.getByText('Remember these tiles')).toBeVisible();
  });

  it('moves focus when the prompt changes', async () => {
    await startGame('pattern', { prepare: enableScreenReader });
    await advanceTimers(1000);
    jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();

    await pressButton('Skip');
    await advanceTimers(1000);

    const eventTypes = jest
      .mocked(AccessibilityInfo.sendAccessibilityEvent)
      .mock.calls.map(([, type]) => type);
    expect(eventTypes).toEqual(['focus']);
  });
});

describe('a timed game', () => {
  it('scores the round that is open at the time limit', async () => {
    await startGame('quickMaths');
    await advanceTimers(70_000);

    await answerCorrectly('quickMaths');
    await advanceTimers(1000);

    expect(getPrompt()).toMatch(/^Your score, 1,/);
  });

  it('ends a preview after its duration', async () => {
    await startGame('memoryGrid');

    await advanceTimers(2000);

    expect(screen.getByText('Find the 3 tiles')).toBeVisible();
  });

  it('stops its clock from the background until it is resumed', async () => {
    await startGame('quickMaths');
    await advanceTimers(5000);
    const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;

    await performAction(() => emitAppState('background'));
    await advanceTimers(30_000);
    await pressButton('Resume');

    expect(screen.getByText('55 s left')).toBeVisible();
  });

  it('hides the round while it is paused', async () => {
    await startGame('quickMaths');

    await pressButton('Pause');

    expect(screen.queryByText('Which number fits?')).toBeNull();
  });

  it('pauses on Close once a point is scored', async () => {
    await startGame('quickMaths');
    await answerCorrectly('quickMaths');

    await pressButton('Close');

    expect(screen.getByText('Paused')).toBeVisible();
  });

  it('plays the success haptic for a correct answer', async () => {
    const { services } = await startGame('pattern');

    await answerCorrectly('pattern');

    expect(services.haptics.playedEffects).toContain('success');
  });

  it('counts rounds in place of seconds after the self-paced switch', async () => {
    await renderApp({ route: ['Game', { gameId: 'quickMaths' }] });

    await pressControl('switch', /^At my own pace,/);
    await pressButton('Start');

    expect(screen.getByText('1 of 20')).toBeVisible();
  });
});

describe('word scramble', () => {
  it('keeps the round open after a word that is not accepted', async () => {
    await startGame('wordScramble');

    await pressElements(screen.getAllByRole('checkbox'));

    expect(screen.getByText('Try another order')).toBeVisible();
  });

  it('enters the first letter as a hint', async () => {
    await startGame('wordScramble');

    await pressButton('Hint');
    const letter = screen.getByRole('checkbox', { checked: true }).props.accessibilityLabel;
    await pressButton('Skip');

    expect(getPrompt()).toContain(`Here’s the answer\n${letter.toLowerCase()}`);
  });

  it('keeps the entered letters across a pause', async () => {
    await startGame('wordScramble');
    await pressElements(screen.getAllByRole('checkbox').slice(0, 2));

    await pressButton('Pause');
    await pressButton('Resume');

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });
});

describe('the result', () => {
  it.each([
    [1, 'A new personal best'],
    [2, 'You matched your best'],
    [3, 'Every warm-up counts'],
  ])('of 2 points after a best of %i reads "%s"', async (bestScore, expectedMessage) => {
    await startGame('quickMaths', { records: buildResults(bestScore) });
    await answerCorrectly('quickMaths');
    await advanceTimers(1000);
    await answerCorrectly('quickMaths');

    await finishEarly();

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it('is stored with its game and score', async () => {
    const { readRecords } = await startGame('pattern');
    await answerCorrectly('pattern');

    await finishEarly();

    expect(await readRecords('gameResult')).toMatchObject([{ gameId: 'pattern', score: 1 }]);
  });

  it('is not stored for a score of 0', async () => {
    const { readRecords } = await startGame('quickMaths');

    await finishEarly();

    expect(await readRecords('gameResult')).toEqual([]);
  });

  it('resets the score on "Play again"', async () => {
    await startGame('quickMaths');
    await answerCorrectly('quickMaths');
    await finishEarly();

    await pressButton('Play again');

    expect(screen.getByText('Score: 0')).toBeVisible();
  });
});
