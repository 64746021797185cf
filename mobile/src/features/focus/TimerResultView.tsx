import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Coffee from 'lucide-react-native/icons/coffee';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconIllustration } from '../../components/IconIllustration';
import { StackScreen } from '../../components/layout/StackScreen';
import { Column, Row } from '../../components/Stack';
import { useAnnouncement } from '../../components/useAnnouncement';
import { BREAK_TIMER_MINUTES } from '../../domain/focus/timer';
import { updateRecord } from '../../domain/records/changes';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useAppDispatch } from '../../store/hooks';
import { useTheme } from '../../theme/ThemeProvider';
import { useCommitChanges } from '../data/useCommitChanges';
import { useRecord } from '../data/useRecord';
import { timerCleared, type TimerResult } from './timerSlice';
import { TimerSubjectBadge } from './TimerSubjectBadge';
import { useStartBreak } from './useTimerActions';

function StudyBlockStatus({ studyBlockId }: { studyBlockId: string }): ReactElement | null {
  const { t } = useTranslation('focus');
  const commitChanges = useCommitChanges();
  const block = useRecord('studyBlock', studyBlockId);

  if (!block) return null;
  if (block.done) {
    return (
      <Row gap="sm">
        <Icon icon={Check} size={16} />
        <AppText variant="caption">{t('result.blockDone')}</AppText>
      </Row>
    );
  }
  return (
    <Button
      variant="tonal"
      size="small"
      icon={Check}
      label={t('result.markBlockDone')}
      onPress={() => commitChanges([updateRecord('studyBlock', block.id, { done: true })])}
    />
  );
}

export function TimerResultView({ session, studyBlock }: TimerResult): ReactElement {
  const { t } = useTranslation(['focus', 'common']);
  const { colors } = useTheme();
  const { formatDuration } = useFormatter();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const startBreak = useStartBreak();
  const title = t('result.title', { duration: formatDuration(session.minutes) });
  useAnnouncement(title);
  // Covers the system's back button and gesture as well as the buttons on the screen.
  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(timerCleared())),
    [navigation, dispatch],
  );

  return (
    <StackScreen
      title={t('title')}
      dismissAction="close"
      footer={
        <>
          <Button label={t('common:actions.done')} onPress={navigation.goBack} />
          <Button
            variant="outline"
            icon={Coffee}
            label={t('break.start', { duration: formatDuration(BREAK_TIMER_MINUTES) })}
            onPress={startBreak}
          />
          <Button
            variant="text"
            label={t('result.again')}
            onPress={() => dispatch(timerCleared())}
          />
        </>
      }
    >
      <Column gap="lg" align="center" justify="center" style={styles.content}>
        <IconIllustration icon={Coffee} />
        <Column gap="xs">
          <AppText variant="hero" role="heading" align="center">
            {title}
          </AppText>
          <AppText align="center" color={colors.textSecondary}>
            {t(session.completed ? 'result.completed' : 'result.finishedEarly')}
          </AppText>
        </Column>
        <TimerSubjectBadge subjectId={session.subjectId} studyBlock={studyBlock} />
        {studyBlock && <StudyBlockStatus studyBlockId={studyBlock.id} />}
      </Column>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
