import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { StackScreen } from '../../components/layout/StackScreen';
import { Column, Row } from '../../components/Stack';
import { isTimerPaused, type Timer } from '../../domain/focus/timer';
import { useKeepAwake } from '../../services/useKeepAwake';
import { useTheme } from '../../theme/ThemeProvider';
import { CountdownRing } from './CountdownRing';
import { TimerSoundPicker } from './TimerSoundPicker';
import { TimerSubjectBadge } from './TimerSubjectBadge';
import { useFinishTimer, useTogglePause } from './useTimerActions';

export function ActiveTimerView({ timer }: { timer: Timer }): ReactElement {
  const { t } = useTranslation(['focus', 'common']);
  const { colors } = useTheme();
  const togglePause = useTogglePause(timer);
  const finishTimer = useFinishTimer(timer);
  const isPaused = isTimerPaused(timer);
  useKeepAwake(!isPaused);

  return (
    <StackScreen
      title={t('title')}
      dismissAction="minimize"
      actions={<TimerSoundPicker isPlaying={!isPaused} />}
      footer={
        <Row gap="md" align="stretch" isWrapping>
          <Button
            variant="outline"
            label={t('timer.finish')}
            onPress={finishTimer}
            style={styles.button}
          />
          <Button
            icon={isPaused ? Play : Pause}
            label={t(isPaused ? 'common:actions.resume' : 'common:actions.pause')}
            onPress={togglePause}
            style={styles.button}
          />
        </Row>
      }
    >
      <Column gap="xxl" align="center" justify="center" style={styles.content}>
        <TimerSubjectBadge subjectId={timer.subjectId} studyBlock={timer.studyBlock} />
        <CountdownRing timer={timer} />
        <AppText variant="title" align="center" color={colors.textSecondary}>
          {t(isPaused ? 'timer.pausedMessage' : 'timer.runningMessage')}
        </AppText>
      </Column>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  button: { flexGrow: 1, minWidth: '47%' },
});
