import Captions from 'lucide-react-native/icons/captions';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Speech from 'lucide-react-native/icons/speech';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Ring } from '../../components/Ring';
import { Row } from '../../components/Stack';
import { useTheme } from '../../theme/ThemeProvider';
import { radius } from '../../theme/tokens';
import { SessionProgress } from '../relaxation/SessionProgress';
import { usePlaybackAction } from '../relaxation/usePlaybackAction';
import { AmbientSoundPicker } from '../sounds/AmbientSoundPicker';
import type { MeditationPlayer } from './useMeditationPlayer';

const PLAY_BUTTON_SIZE = 68;

export function PlayerControls({ player }: { player: MeditationPlayer }): ReactElement {
  const { t } = useTranslation('meditation');
  const { colors } = useTheme();
  const { timer, previousStep, nextStep, isVoiceEnabled } = player;
  const { icon, label, onPress } = usePlaybackAction(timer, player.startPlayback);

  return (
    <>
      <SessionProgress timer={timer} />
      <Row justify="space-between">
        <IconButton
          icon={isVoiceEnabled ? Speech : Captions}
          label={t(isVoiceEnabled ? 'player.voiceOff' : 'player.voiceOn')}
          onPress={() => player.setIsVoiceEnabled(!isVoiceEnabled)}
        />
        <IconButton
          variant="plain"
          icon={SkipBack}
          label={t('player.previous')}
          isDisabled={!previousStep}
          onPress={() => previousStep && timer.seekTo(previousStep.startSeconds)}
        />
        <AppPressable
          label={label}
          haptic="selection"
          onPress={onPress}
          style={[styles.playButton, { backgroundColor: colors.primary }]}
        >
          <Ring />
          <Icon icon={icon} size={26} color={colors.onPrimary} strokeWidth={2} />
        </AppPressable>
        <IconButton
          variant="plain"
          icon={SkipForward}
          label={t('player.next')}
          isDisabled={!nextStep}
          onPress={() => nextStep && timer.seekTo(nextStep.startSeconds)}
        />
        <AmbientSoundPicker
          value={player.soundId}
          onChange={player.setSoundId}
          isPlaying={timer.status === 'running'}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  playButton: {
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
