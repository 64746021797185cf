import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { StackScreen } from '../../components/layout/StackScreen';
import { useOutstandingDeadlines } from '../../features/deadlines/useDeadlines';
import { GradeList } from '../../features/grades/GradeList';
import { SubjectProgress } from '../../features/grades/SubjectProgress';
import { useSubjectGrades } from '../../features/grades/useGrades';
import { useSubjectLookup, useSubjects } from '../../features/subjects/SubjectsProvider';

/** A longer subject name needs both lines of the header. */
const MAX_SHORT_NAME_LENGTH = 18;

type SubjectGradesScreenProps = StaticScreenProps<{ subjectId: string | null }>;

export function SubjectGradesScreen({ route }: SubjectGradesScreenProps): ReactElement {
  const { subjectId } = route.params;
  const { t } = useTranslation('grades');
  const navigation = useNavigation();
  const getSubject = useSubjectLookup();
  const { name, icon, tint } = getSubject(subjectId);
  const subject = useSubjects().find(({ id }) => id === subjectId);
  const grades = useSubjectGrades(subjectId);
  const deadlines = useOutstandingDeadlines();
  const addGrade = (): void => navigation.navigate('GradeEditor', { subjectId: subject?.id });

  return (
    <StackScreen
      title={subject && name.length <= MAX_SHORT_NAME_LENGTH ? t('subjectTitle', { name }) : name}
      actions={
        <IconButton variant="primary" icon={Plus} label={t('editor.newTitle')} onPress={addGrade} />
      }
    >
      {grades && deadlines && (
        <>
          {subject && (
            <SubjectProgress subject={subject} grades={grades} outstandingDeadlines={deadlines} />
          )}
          {grades.length > 0 ? (
            <GradeList grades={grades} />
          ) : (
            <EmptyState
              icon={icon}
              tint={tint}
              title={t('noGrades')}
              message={t('noGradesMessage')}
              actions={[{ label: t('addFirst'), icon: Plus, onPress: addGrade }]}
            />
          )}
        </>
      )}
    </StackScreen>
  );
}
