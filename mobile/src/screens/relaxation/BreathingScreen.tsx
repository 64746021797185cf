import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { IconIllustration } from '../../components/IconIllustration';
import { StackScreen } from '../../components/layout/StackScreen';
import { PATTERN_IDS } from '../../domain/breathing/patterns';
import { BreathingControls } from '../../features/breathing/BreathingControls';
import { BreathingGuide } from '../../features/breathing/BreathingGuide';
import { CueSettingsButton } from '../../features/breathing/CueSettingsButton';
import { useBreathingExercise } from '../../features/breathing/useBreathingExercise';
import { SessionResultView } from '../../features/relaxation/SessionResultView';

export function BreathingScreen(): ReactElement {
  const { t } = useTranslation('breathing');
  const exercise = useBreathingExercise();

  if (exercise.timer.status === 'completed') {
    return (
      <SessionResultView
        screenTitle={t('title')}
        illustration={<IconIllustration icon={Wind} />}
        title={t('result.title', { count: exercise.breathCount })}
        message={t('result.message')}
        onRepeat={exercise.timer.reset}
      />
    );
  }

  return (
    <StackScreen
      title={t('title')}
      dismissAction="close"
      actions={<CueSettingsButton />}
      footer={<BreathingControls exercise={exercise} />}
    >
      <SegmentedControl
        label={t('pattern')}
        options={PATTERN_IDS.map((value) => ({ value, label: t(`patterns.${value}.name`) }))}
        value={exercise.patternId}
        onChange={exercise.selectPattern}
      />
      <BreathingGuide exercise={exercise} />
    </StackScreen>
  );
}
