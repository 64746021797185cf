import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { joinDetails } from '../../components/joinText';
import { Column } from '../../components/Stack';
import { PATTERNS } from '../../domain/breathing/patterns';
import { listSegments } from '../../domain/relaxation/timeline';
import { useTheme } from '../../theme/ThemeProvider';
import { typography } from '../../theme/tokens';
import { BreathingCircle } from './BreathingCircle';
import type { BreathingExercise } from './useBreathingExercise';

function describeExercise(
  { phase, patternId, timer }: BreathingExercise,
  t: TFunction<'breathing'>,
): { title: string; hint: string } {
  if (phase) return { title: t(`phases.${phase.id}.cue`), hint: t(`phases.${phase.id}.hint`) };
  if (timer.status === 'paused') return { title: t('paused.title'), hint: t('paused.hint') };
  const phaseSummaries = listSegments(PATTERNS[patternId]).map(({ id, startSeconds, endSeconds }) =>
    t(`phases.${id}.summary`, { seconds: endSeconds - startSeconds }),
  );
  return { title: t(`patterns.${patternId}.title`), hint: joinDetails(...phaseSummaries) };
}

export function BreathingGuide({ exercise }: { exercise: BreathingExercise }): ReactElement {
  const { t } = useTranslation('breathing');
  const { colors } = useTheme();
  const { title, hint } = describeExercise(exercise, t);

  return (
    <>
      <Column gap="xl" align="center" justify="center" style={styles.guide}>
        <BreathingCircle phase={exercise.phase} />
        <Column gap="xxs">
          <AppText variant="headline" role="heading" align="center">
            {title}
          </AppText>
          <AppText align="center" color={colors.textSecondary}>
            {hint}
          </AppText>
        </Column>
      </Column>
      <Column style={styles.comfortHint}>
        {exercise.timer.status === 'idle' && (
          <AppText variant="caption" align="center">
            {t('comfortHint')}
          </AppText>
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  guide: { flexGrow: 1 },
  // Keeps its height while empty, so that the circle does not shift at the start.
  comfortHint: { minHeight: typography.caption.lineHeight },
});
