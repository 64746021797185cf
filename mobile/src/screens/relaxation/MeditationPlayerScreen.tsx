import type { StaticScreenProps } from '@react-navigation/native';
import SunDim from 'lucide-react-native/icons/sun-dim';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { IconIllustration } from '../../components/IconIllustration';
import { StackScreen } from '../../components/layout/StackScreen';
import type { GuideId } from '../../domain/meditation/guides';
import { DimmedPlayerView } from '../../features/meditation/DimmedPlayerView';
import { GUIDE_STYLES } from '../../features/meditation/guideStyles';
import { PlayerContent } from '../../features/meditation/PlayerContent';
import { PlayerControls } from '../../features/meditation/PlayerControls';
import { useGuideSummary } from '../../features/meditation/useGuideSummary';
import { useMeditationPlayer } from '../../features/meditation/useMeditationPlayer';
import { SessionResultView } from '../../features/relaxation/SessionResultView';

export function MeditationPlayerScreen({
  route,
}: StaticScreenProps<{ guideId: GuideId }>): ReactElement {
  const { t } = useTranslation('meditation');
  const { guideId } = route.params;
  const { title, duration } = useGuideSummary(guideId);
  const player = useMeditationPlayer(guideId);
  const [isDimmed, setIsDimmed] = useState(false);

  // Precedes the result, so that the display does not brighten when a guide ends.
  if (isDimmed) {
    return <DimmedPlayerView caption={player.caption} onPress={() => setIsDimmed(false)} />;
  }

  if (player.timer.status === 'completed') {
    const { icon, tint } = GUIDE_STYLES[guideId];
    return (
      <SessionResultView
        screenTitle={title}
        illustration={<IconIllustration icon={icon} tint={tint} />}
        title={t('result.title', { duration })}
        message={t(`guides.${guideId}.steps.closing`)}
        onRepeat={player.timer.reset}
      />
    );
  }

  return (
    <StackScreen
      title={title}
      dismissAction="close"
      actions={
        <IconButton icon={SunDim} label={t('player.dim')} onPress={() => setIsDimmed(true)} />
      }
      footer={<PlayerControls player={player} />}
    >
      <PlayerContent player={player} />
    </StackScreen>
  );
}
