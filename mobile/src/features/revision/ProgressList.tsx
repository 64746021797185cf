import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { joinSpoken } from '../../components/joinText';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import { Column, Row } from '../../components/Stack';
import type { RevisionProgress } from '../../domain/revision/progress';
import { spacing } from '../../theme/tokens';
import { useDeadlineFormatter } from '../deadlines/useDeadlineFormatter';
import { useSubjectLookup } from '../subjects/SubjectsProvider';
import { RevisionProgressBar } from './RevisionProgressBar';
import { useProgressFormatter } from './useProgressFormatter';

function ProgressRow({ progress }: { progress: RevisionProgress }): ReactElement {
  const navigation = useNavigation();
  const { formatCountdown } = useDeadlineFormatter();
  const getSubject = useSubjectLookup();
  const formatProgress = useProgressFormatter();
  const { id, title, subjectId, dueAt } = progress.deadline;
  const subject = getSubject(subjectId);

  return (
    <AppPressable
      label={joinSpoken(title, subject.name, formatProgress(progress), formatCountdown(dueAt))}
      onPress={() => navigation.navigate('DeadlineEditor', { deadlineId: id })}
      style={styles.row}
    >
      <IconTile icon={subject.icon} tint={subject.tint} />
      <Column isFlexible gap="sm">
        <Row gap="xs" justify="space-between" isWrapping>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption">{formatCountdown(dueAt)}</AppText>
        </Row>
        <RevisionProgressBar progress={progress} />
      </Column>
    </AppPressable>
  );
}

export const ProgressList = memo(function ProgressList({
  progressList,
}: {
  progressList: RevisionProgress[];
}): ReactElement {
  const { t } = useTranslation('revision');
  return (
    <Section title={t('progress.title')}>
      <ListCard>
        {progressList.map((progress) => (
          <ProgressRow key={progress.deadline.id} progress={progress} />
        ))}
      </ListCard>
    </Section>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md + spacing.xxs },
});
