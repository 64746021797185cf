import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { ProgressBar } from '../../../components/chart/ProgressBar';
import { Column, Row } from '../../../components/Stack';
import {
  calculateProgress,
  getRoundNumber,
  isLastRound,
  type GameState,
} from '../../../domain/games/gameState';
import { useGameTint } from '../gameTints';
import { ScaleIn } from '../ScaleIn';

export function GameStatus({ state }: { state: GameState }): ReactElement {
  const { t } = useTranslation('games');
  const { content } = useGameTint();
  const { limit, elapsedSeconds, score } = state;

  function formatProgress(): string {
    if (isLastRound(state)) return t('play.lastRound');
    return limit.unit === 'rounds'
      ? t('play.round', { number: getRoundNumber(state), total: limit.count })
      : t('play.secondsLeft', { seconds: limit.count - elapsedSeconds });
  }

  return (
    <Column gap="sm">
      <Row justify="space-between" isWrapping>
        <AppText variant="caption">{formatProgress()}</AppText>
        <ScaleIn key={score}>
          <AppText variant="captionStrong" color={content}>
            {t('play.score', { score })}
          </AppText>
        </ScaleIn>
      </Row>
      <ProgressBar progress={calculateProgress(state)} color={content} />
    </Column>
  );
}
