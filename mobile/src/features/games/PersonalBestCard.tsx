import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BarChart, type Bar } from '../../components/chart/BarChart';
import { IconTile } from '../../components/IconTile';
import { joinSpoken } from '../../components/joinText';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import type { GameId } from '../../domain/games/gameCatalog';
import { toLocalDate } from '../../domain/time/localDate';
import { useFormatter } from '../../i18n/LocaleProvider';
import { spacing } from '../../theme/tokens';
import { GAME_TINTS } from './gameTints';
import { useRecentResults } from './useGameResults';

type PersonalBestCardProps = { gameId: GameId; bestScore: number };

export function PersonalBestCard({
  gameId,
  bestScore,
}: PersonalBestCardProps): ReactElement | null {
  const { t } = useTranslation('games');
  const { formatDate } = useFormatter();
  const results = useRecentResults(gameId) ?? [];
  if (bestScore === 0) return null;

  const tint = GAME_TINTS[gameId];
  const bars = results.map(({ score, playedAt }, index): Bar => ({
    label: formatDate(toLocalDate(new Date(playedAt)), 'shortDayMonth'),
    valueLabel: String(score),
    segments: [{ value: score, tint, isFilled: index === results.length - 1 }],
  }));

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={Trophy} tint={tint} />}
        title={t('result.personalBest')}
        trailing={<AppText variant="title">{bestScore}</AppText>}
      />
      {bars.length > 1 && (
        <View style={styles.chart}>
          <BarChart
            bars={bars}
            barHeight={56}
            summary={joinSpoken(t('result.recent'), ...bars.map((bar) => bar.valueLabel))}
          />
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  chart: { paddingVertical: spacing.md },
});
