import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { PressableCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { joinDetails, joinSpoken } from '../../components/joinText';
import { Column, Row } from '../../components/Stack';
import { GAME_SETTINGS, type GameId } from '../../domain/games/gameCatalog';
import { spacing } from '../../theme/tokens';
import { useEntitlement } from '../plus/useEntitlement';
import { GameCover } from './GameCover';
import { useBestScores } from './useGameResults';

const MIN_CARD_WIDTH = 130;

export function GameCard({ gameId }: { gameId: GameId }): ReactElement {
  const { t } = useTranslation('games');
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const { plus } = useEntitlement();
  const bestScores = useBestScores();
  const score = bestScores?.[gameId];
  const { requiresPlus } = GAME_SETTINGS[gameId];
  const isLocked = requiresPlus && !plus;
  const name = t(`${gameId}.name`);
  const details = [
    isLocked && t('withPlus'),
    score === undefined ? bestScores && !isLocked && t('notPlayed') : t('best', { score }),
  ];

  return (
    <PressableCard
      label={joinSpoken(name, ...details)}
      onPress={() => navigation.navigate(requiresPlus ? 'PlusGame' : 'Game', { gameId })}
      style={[styles.card, { minWidth: MIN_CARD_WIDTH * Math.min(fontScale, 1.5) }]}
    >
      <GameCover gameId={gameId} size="small" />
      <Column style={styles.text}>
        <AppText variant="bodyStrong">{name}</AppText>
        <Row gap="xs">
          {isLocked && <Icon icon={Lock} size={13} />}
          <AppText variant="caption" style={styles.details}>
            {joinDetails(...details) || ' '}
          </AppText>
        </Row>
      </Column>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '40%', padding: spacing.xs + spacing.xxs, gap: spacing.xxs },
  text: { padding: spacing.sm },
  details: { flexShrink: 1 },
});
