import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { StackScreen } from '../../components/layout/StackScreen';
import { TileGrid } from '../../components/Tile';
import { GAME_IDS } from '../../domain/games/gameCatalog';
import { GameCard } from '../../features/games/GameCard';
import { useTheme } from '../../theme/ThemeProvider';

export function GamesScreen(): ReactElement {
  const { t } = useTranslation('games');
  const { colors } = useTheme();
  return (
    <StackScreen title={t('title')}>
      <AppText color={colors.textSecondary}>{t('description')}</AppText>
      <TileGrid>
        {GAME_IDS.map((gameId) => (
          <GameCard key={gameId} gameId={gameId} />
        ))}
      </TileGrid>
    </StackScreen>
  );
}
