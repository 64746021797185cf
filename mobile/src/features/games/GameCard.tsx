import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CoverTile } from '../../components/CoverTile';
import { GAME_SETTINGS, type GameId } from '../../domain/games/gameCatalog';
import { useEntitlement } from '../plus/useEntitlement';
import { GameCover } from './GameCover';
import { useBestScores } from './useGameResults';

export function GameCard({ gameId }: { gameId: GameId }): ReactElement {
  const { t } = useTranslation(['games', 'plus']);
  const navigation = useNavigation();
  const { plus } = useEntitlement();
  const bestScores = useBestScores();
  const score = bestScores?.[gameId];
  const { requiresPlus } = GAME_SETTINGS[gameId];
  const isLocked = requiresPlus && !plus;
  const details = [
    isLocked && t('plus:withPlus'),
    score === undefined ? bestScores && !isLocked && t('notPlayed') : t('best', { score }),
  ];

  return (
    <CoverTile
      cover={<GameCover gameId={gameId} size="small" />}
      title={t(`${gameId}.name`)}
      details={compact(details)}
      detailIcon={isLocked ? Lock : undefined}
      onPress={() => navigation.navigate(requiresPlus ? 'PlusGame' : 'Game', { gameId })}
    />
  );
}
