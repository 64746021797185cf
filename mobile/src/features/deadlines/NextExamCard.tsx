import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { PressableCard } from '../../components/Card';
import { joinDetails, joinSpoken } from '../../components/joinText';
import { Column, Row } from '../../components/Stack';
import { calculateDaysLeft } from '../../domain/deadlines/countdown';
import type { Deadline } from '../../domain/records/records';
import { useNow } from '../../services/useClock';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { RevisionProgressBar } from '../revision/RevisionProgressBar';
import { useProgressFormatter } from '../revision/useProgressFormatter';
import { useDeadlineProgress } from '../revision/useStudyBlocks';
import { useSubjectLookup } from '../subjects/SubjectsProvider';
import { useDeadlineFormatter } from './useDeadlineFormatter';

export const NextExamCard = memo(function NextExamCard({ exam }: { exam: Deadline }): ReactElement {
  const { t } = useTranslation('deadlines');
  const navigation = useNavigation();
  const { formatCountdown, formatDue } = useDeadlineFormatter();
  const { colors, tints } = useTheme();
  const getSubject = useSubjectLookup();
  const formatProgress = useProgressFormatter();
  const progress = useDeadlineProgress(exam);
  const subject = getSubject(exam.subjectId);
  const color = tints[subject.tint].content;
  const daysLeft = calculateDaysLeft(exam.dueAt, useNow()) ?? 0;
  const details = joinDetails(subject.name, formatDue(exam, 'shortWeekdayDayMonth'));

  return (
    <PressableCard
      tint={subject.tint}
      label={joinSpoken(
        t('nextExam'),
        exam.title,
        details,
        formatCountdown(exam.dueAt),
        progress && formatProgress(progress),
      )}
      onPress={() => navigation.navigate('DeadlineEditor', { deadlineId: exam.id })}
    >
      <Row gap="md">
        <Column isFlexible gap="xxs">
          <AppText variant="overline" color={color}>
            {t('nextExam')}
          </AppText>
          <AppText variant="title" numberOfLines={3}>
            {exam.title}
          </AppText>
          <AppText variant="caption">{details}</AppText>
        </Column>
        {daysLeft > 1 ? (
          <Column align="center">
            <AppText variant="display" color={color} style={styles.dayCount}>
              {daysLeft}
            </AppText>
            <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.3}>
              {t('countdown.daysLeftUnit', { count: daysLeft })}
            </AppText>
          </Column>
        ) : (
          <AppText variant="title" color={color} maxFontSizeMultiplier={1.3}>
            {formatCountdown(exam.dueAt)}
          </AppText>
        )}
      </Row>
      {progress && <RevisionProgressBar progress={progress} trackColor={colors.surface} />}
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  dayCount: { marginVertical: -spacing.xs },
});
