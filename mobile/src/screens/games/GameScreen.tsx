import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { GameId } from '../../domain/games/gameCatalog';
import { GameIntroduction } from '../../features/games/GameIntroduction';
import { GameResultView } from '../../features/games/GameResultView';
import { GamePlayer } from '../../features/games/play/GamePlayer';
import { useBestScores, useSaveScore } from '../../features/games/useGameResults';

type GameStep =
  | { name: 'introduction' }
  | { name: 'play' }
  | { name: 'result'; score: number; previousBestScore?: number };

export function GameScreen({ route }: StaticScreenProps<{ gameId: GameId }>): ReactElement {
  const { gameId } = route.params;
  const bestScore = useBestScores()?.[gameId];
  const saveScore = useSaveScore(gameId);
  const [step, setStep] = useState<GameStep>({ name: 'introduction' });

  function startGame(): void {
    setStep({ name: 'play' });
  }

  function finishGame(score: number): void {
    setStep({ name: 'result', score, previousBestScore: bestScore });
    saveScore(score);
  }

  switch (step.name) {
    case 'introduction':
      return <GameIntroduction gameId={gameId} bestScore={bestScore} onStart={startGame} />;
    case 'play':
      return <GamePlayer gameId={gameId} onFinish={finishGame} />;
    case 'result':
      return (
        <GameResultView
          gameId={gameId}
          score={step.score}
          previousBestScore={step.previousBestScore}
          onRestart={startGame}
        />
      );
  }
}
