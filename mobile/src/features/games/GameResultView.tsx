import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HighlightCard } from '../../components/HighlightCard';
import { IconIllustration } from '../../components/IconIllustration';
import { joinSpoken } from '../../components/joinText';
import { StackScreen } from '../../components/layout/StackScreen';
import { compareToBest } from '../../domain/games/compareToBest';
import type { GameId } from '../../domain/games/gameCatalog';
import { spacing } from '../../theme/tokens';
import { AnnouncedHeading } from './AnnouncedHeading';
import { GAME_TINTS } from './gameTints';
import { PersonalBestCard } from './PersonalBestCard';
import { ScaleIn } from './ScaleIn';

type GameResultViewProps = {
  gameId: GameId;
  score: number;
  previousBestScore?: number;
  onRestart: () => void;
};

export function GameResultView({
  gameId,
  score,
  previousBestScore,
  onRestart,
}: GameResultViewProps): ReactElement {
  const { t } = useTranslation(['games', 'common']);
  const navigation = useNavigation();
  const comparison = compareToBest(score, previousBestScore);
  const message = t(`result.${comparison}`);

  return (
    <StackScreen
      title={t(`${gameId}.name`)}
      dismissAction="close"
      footer={
        <>
          <Button icon={RotateCcw} label={t('result.playAgain')} onPress={onRestart} />
          <Button variant="outline" label={t('common:actions.done')} onPress={navigation.goBack} />
        </>
      }
    >
      <HighlightCard style={styles.card}>
        <ScaleIn>
          <IconIllustration
            icon={comparison === 'above' ? Trophy : Sparkles}
            tint={GAME_TINTS[gameId]}
          />
        </ScaleIn>
        <AnnouncedHeading label={joinSpoken(t('result.title'), String(score), message)}>
          <AppText variant="overline" align="center">
            {t('result.title')}
          </AppText>
          <AppText variant="display" align="center">
            {score}
          </AppText>
          <AppText variant="title" align="center">
            {message}
          </AppText>
        </AnnouncedHeading>
      </HighlightCard>
      <PersonalBestCard gameId={gameId} bestScore={Math.max(score, previousBestScore ?? 0)} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
