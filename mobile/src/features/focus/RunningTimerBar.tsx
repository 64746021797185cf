import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Coffee from 'lucide-react-native/icons/coffee';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import TimerIcon from 'lucide-react-native/icons/timer';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { ProgressRing } from '../../components/chart/ProgressRing';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { joinDetails, joinSpoken } from '../../components/joinText';
import { Column, Row } from '../../components/Stack';
import { isTimerPaused, type Timer } from '../../domain/focus/timer';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useTheme } from '../../theme/ThemeProvider';
import { FLOATING_SHADOW, radius, spacing } from '../../theme/tokens';
import { useSubjectLookup } from '../subjects/SubjectsProvider';
import { timerCleared } from './timerSlice';
import { useCountdown } from './useCountdown';
import { useFinishTimer, useTogglePause } from './useTimerActions';

type TimerBarProps = {
  icon: LucideIcon;
  progress: number;
  title: string;
  subtitle: string;
  spokenLabel?: string;
  control: ReactNode;
};

function TimerBar({
  icon,
  progress,
  title,
  subtitle,
  spokenLabel,
  control,
}: TimerBarProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <Row
      style={[
        styles.bar,
        { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
      ]}
    >
      <AppPressable
        label={spokenLabel ?? joinSpoken(title, subtitle)}
        onPress={() => navigation.navigate('Focus', {})}
        style={styles.summary}
      >
        <ProgressRing progress={progress} size={38} thickness={3} trackColor={colors.surface}>
          <Icon icon={icon} size={17} color={colors.primary} strokeWidth={2} />
        </ProgressRing>
        <Column isFlexible>
          <AppText variant="bodyStrong" maxFontSizeMultiplier={1.3} style={styles.title}>
            {title}
          </AppText>
          <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </AppText>
        </Column>
      </AppPressable>
      {control}
    </Row>
  );
}

function CountdownBar({ timer }: { timer: Timer }): ReactElement {
  const { t } = useTranslation(['focus', 'common']);
  const getSubject = useSubjectLookup();
  const togglePause = useTogglePause(timer);
  const { minutesText, secondsText, remainingFraction, statusText, spokenLabel } =
    useCountdown(timer);
  const { name, icon } = timer.subjectId
    ? getSubject(timer.subjectId)
    : { name: t('title'), icon: TimerIcon };
  const topic = timer.studyBlock?.title || name;
  const isPaused = isTimerPaused(timer);

  return (
    <TimerBar
      icon={icon}
      progress={remainingFraction}
      title={joinDetails(`${minutesText}:${secondsText}`, isPaused && statusText)}
      subtitle={topic}
      spokenLabel={joinSpoken(spokenLabel, topic)}
      control={
        <IconButton
          icon={isPaused ? Play : Pause}
          label={t(isPaused ? 'common:actions.resume' : 'common:actions.pause')}
          onPress={togglePause}
        />
      }
    />
  );
}

function BreakBar({ timer }: { timer: Timer }): ReactElement {
  const { t } = useTranslation('focus');
  const finishTimer = useFinishTimer(timer);
  const { minutesText, secondsText, remainingFraction, spokenLabel } = useCountdown(timer);

  return (
    <TimerBar
      icon={Coffee}
      progress={remainingFraction}
      title={`${minutesText}:${secondsText}`}
      subtitle={t('break.title')}
      spokenLabel={joinSpoken(spokenLabel, t('break.title'))}
      control={<IconButton icon={X} label={t('break.finish')} onPress={finishTimer} />}
    />
  );
}

/** Shows the active timer above the tabs, and then its result until that is dismissed. */
export function RunningTimerBar(): ReactElement | null {
  const { t } = useTranslation(['focus', 'common']);
  const { formatDuration } = useFormatter();
  const dispatch = useAppDispatch();
  const { activeTimer, result } = useAppSelector(({ timer }) => timer);

  if (activeTimer?.isBreak) return <BreakBar timer={activeTimer} />;
  if (activeTimer) return <CountdownBar timer={activeTimer} />;
  if (!result) return null;
  return (
    <TimerBar
      icon={Check}
      progress={1}
      title={t('result.title', { duration: formatDuration(result.session.minutes) })}
      subtitle={t('result.saved')}
      control={
        <IconButton
          icon={X}
          label={t('common:actions.close')}
          onPress={() => dispatch(timerCleared())}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingRight: spacing.xs + spacing.xxs,
    borderWidth: 1,
    borderRadius: radius.pill,
    boxShadow: FLOATING_SHADOW,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  title: { fontVariant: ['tabular-nums'] },
});
