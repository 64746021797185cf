import range from 'lodash/range';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { MAX_BREATHING_MINUTES, MIN_BREATHING_MINUTES } from '../../domain/breathing/patterns';
import { useFormatter } from '../../i18n/LocaleProvider';
import { SessionProgress } from '../relaxation/SessionProgress';
import { usePlaybackAction } from '../relaxation/usePlaybackAction';
import type { BreathingExercise } from './useBreathingExercise';

const MINUTE_OPTIONS = range(MIN_BREATHING_MINUTES, MAX_BREATHING_MINUTES + 1);

export function BreathingControls({ exercise }: { exercise: BreathingExercise }): ReactElement {
  const { t } = useTranslation('breathing');
  const { formatDuration } = useFormatter();
  const { timer, minutes, setMinutes, startBreathing } = exercise;
  const playbackAction = usePlaybackAction(timer, startBreathing);

  return (
    <>
      {timer.status === 'idle' ? (
        <SegmentedControl
          label={t('length')}
          options={MINUTE_OPTIONS.map((value) => ({ value, label: formatDuration(value) }))}
          value={minutes}
          onChange={setMinutes}
        />
      ) : (
        <SessionProgress timer={timer} />
      )}
      <Row gap="md">
        {timer.status === 'paused' && (
          <IconButton icon={RotateCcw} label={t('reset')} onPress={timer.reset} />
        )}
        <Button
          {...playbackAction}
          variant={timer.status === 'running' ? 'outline' : 'primary'}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
