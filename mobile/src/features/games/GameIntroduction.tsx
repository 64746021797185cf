import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { SwitchRow } from '../../components/form/SwitchRow';
import { StackScreen } from '../../components/layout/StackScreen';
import { ListCard } from '../../components/ListCard';
import { Column, Row } from '../../components/Stack';
import { getGameLimit, type GameId } from '../../domain/games/gameCatalog';
import { spacing } from '../../theme/tokens';
import { GameCover } from './GameCover';
import { GAME_TINTS } from './gameTints';
import { useSelfPacedMode } from './useSelfPacedMode';

type GameIntroductionProps = { gameId: GameId; bestScore?: number; onStart: () => void };

export function GameIntroduction({
  gameId,
  bestScore,
  onStart,
}: GameIntroductionProps): ReactElement {
  const { t } = useTranslation(['games', 'common']);
  const [isSelfPaced, setIsSelfPaced] = useSelfPacedMode();
  const { unit, count } = getGameLimit(gameId, isSelfPaced);

  return (
    <StackScreen
      title={t(`${gameId}.name`)}
      footer={<Button icon={Play} label={t('common:actions.start')} onPress={onStart} />}
    >
      <GameCover gameId={gameId} size="large" />
      <Column gap="md" style={styles.summary}>
        <AppText variant="title" align="center">
          {t(`${gameId}.introduction`)}
        </AppText>
        <Row gap="sm" justify="center" isWrapping>
          <Badge icon={isSelfPaced ? Repeat : Timer} label={t(`limit.${unit}`, { count })} />
          {bestScore !== undefined && (
            <Badge
              icon={Trophy}
              tint={GAME_TINTS[gameId]}
              label={t('best', { score: bestScore })}
            />
          )}
        </Row>
      </Column>
      <ListCard>
        <SwitchRow
          title={t('selfPaced.title')}
          subtitle={t('selfPaced.description')}
          isOn={isSelfPaced}
          onChange={setIsSelfPaced}
        />
      </ListCard>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.md },
});
