import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import partition from 'lodash/partition';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { StackScreen } from '../../components/layout/StackScreen';
import { useGoBackWhen } from '../../components/layout/useGoBackWhen';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import { isOutstanding } from '../../domain/deadlines/countdown';
import { CollapsedDeadlineList } from '../../features/deadlines/CollapsedDeadlineList';
import { DeadlineRow } from '../../features/deadlines/DeadlineRow';
import { NextExamCard } from '../../features/deadlines/NextExamCard';
import { useSubjectDeadlines } from '../../features/deadlines/useDeadlines';
import { SubjectGrades } from '../../features/grades/SubjectGrades';
import { useSubjectLookup, useSubjects } from '../../features/subjects/SubjectsProvider';
import { SubjectClasses } from '../../features/timetable/SubjectClasses';
import { useNow } from '../../services/useClock';

export function SubjectScreen({
  route,
}: StaticScreenProps<{ subjectId: string | null }>): ReactElement {
  const { subjectId } = route.params;
  const { t } = useTranslation(['subjects', 'deadlines']);
  const navigation = useNavigation();
  const now = useNow();
  const getSubject = useSubjectLookup();
  const { name, icon, tint } = getSubject(subjectId);
  const deadlines = useSubjectDeadlines(subjectId);
  const [outstandingDeadlines, finishedDeadlines] = partition(deadlines, (deadline) =>
    isOutstanding(deadline, now),
  );
  const nextExam = outstandingDeadlines.find(({ kind }) => kind === 'exam');
  const addDeadline = (): void => navigation.navigate('DeadlineEditor', { subjectId });

  useGoBackWhen(!useSubjects().some(({ id }) => id === subjectId) && subjectId !== null);

  return (
    <StackScreen
      title={name}
      actions={
        <>
          {subjectId !== null && (
            <IconButton
              icon={Pencil}
              label={t('editor.editTitle')}
              onPress={() => navigation.navigate('SubjectEditor', { subjectId })}
            />
          )}
          <IconButton
            variant="primary"
            icon={Plus}
            label={t('deadlines:editor.newTitle')}
            onPress={addDeadline}
          />
        </>
      }
    >
      {nextExam && <NextExamCard exam={nextExam} />}
      {deadlines && (
        <Section title={t('deadlines:deadlines')}>
          {outstandingDeadlines.length === 0 ? (
            <EmptyState
              icon={icon}
              tint={tint}
              title={t('nothingDue')}
              actions={[{ label: t('deadlines:deadline'), icon: Plus, onPress: addDeadline }]}
            />
          ) : (
            <ListCard>
              {outstandingDeadlines.map((deadline) => (
                <DeadlineRow key={deadline.id} deadline={deadline} detail="dueDate" />
              ))}
            </ListCard>
          )}
          <CollapsedDeadlineList
            title={t('deadlines:finishedCount', { count: finishedDeadlines.length })}
            icon={CircleCheck}
            deadlines={finishedDeadlines}
            detail="dueDate"
          />
        </Section>
      )}
      {deadlines && subjectId !== null && (
        <>
          <SubjectClasses subjectId={subjectId} />
          <SubjectGrades subjectId={subjectId} />
        </>
      )}
    </StackScreen>
  );
}
