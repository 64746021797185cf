import { usePreventRemove } from '@react-navigation/native';
import Coffee from 'lucide-react-native/icons/coffee';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { StackScreen } from '../../../components/layout/StackScreen';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { getGameLimit, type GameId } from '../../../domain/games/gameCatalog';
import type { GameRules } from '../../../domain/games/gameRules';
import { getRoundNumber } from '../../../domain/games/gameState';
import { IsPausedContext } from '../boards/BoardLayout';
import type { BoardProps } from '../boards/boardProps';
import { GAME_TINTS, GameTintContext } from '../gameTints';
import { useSelfPacedMode } from '../useSelfPacedMode';
import { GameStatus } from './GameStatus';
import { RoundActions } from './RoundActions';
import { useGameSession } from './useGameSession';

export type GamePlayerProps = { gameId: GameId; onFinish: (score: number) => void };

type GameLayoutProps<Round, Answer> = GamePlayerProps & {
  rules: GameRules<Round, Answer>;
  board: ComponentType<BoardProps<Round, Answer>>;
};

export function GameLayout<Round, Answer>({
  gameId,
  rules,
  board: Board,
  onFinish,
}: GameLayoutProps<Round, Answer>): ReactElement {
  const { t } = useTranslation(['games', 'common']);
  const [isSelfPaced] = useSelfPacedMode();
  const { state, isPaused, setIsPaused, submitAnswer, skipRound, endPhase } = useGameSession(
    rules,
    getGameLimit(gameId, isSelfPaced),
    onFinish,
  );
  const tint = GAME_TINTS[gameId];
  const finishGame = (): void => onFinish(state.score);
  useAnnouncement(isPaused ? t('pause.title') : null);
  // With points scored, Close and the back gesture pause and then finish, so the score is kept.
  usePreventRemove(state.score > 0, () => (isPaused ? finishGame() : setIsPaused(true)));

  return (
    <StackScreen
      title={t(`${gameId}.name`)}
      dismissAction="close"
      actions={
        !isPaused && (
          <IconButton
            icon={Pause}
            label={t('common:actions.pause')}
            onPress={() => setIsPaused(true)}
          />
        )
      }
      footer={
        isPaused ? (
          <>
            <Button
              icon={Play}
              label={t('common:actions.resume')}
              onPress={() => setIsPaused(false)}
            />
            <Button variant="outline" label={t('pause.finish')} onPress={finishGame} />
          </>
        ) : (
          <RoundActions state={state} onSkip={skipRound} onEndPhase={endPhase} />
        )
      }
    >
      <GameTintContext value={tint}>
        <GameStatus state={state} />
        {isPaused && (
          <EmptyState
            icon={Coffee}
            tint={tint}
            title={t('pause.title')}
            message={t('pause.message')}
          />
        )}
        <IsPausedContext value={isPaused}>
          <Board
            key={getRoundNumber(state)}
            round={state.round}
            phase={state.phase}
            outcome={state.outcome}
            onAnswer={submitAnswer}
          />
        </IsPausedContext>
      </GameTintContext>
    </StackScreen>
  );
}
