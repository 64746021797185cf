import { eq, inArray } from 'drizzle-orm';
import countBy from 'lodash/countBy';
import { useTranslation } from 'react-i18next';
import { joinSpoken } from '../../components/joinText';
import { usePrompts } from '../../components/overlay/PromptProvider';
import type { Orm } from '../../database/openDatabase';
import { readDeletions } from '../../database/readDeletions';
import { entityTables } from '../../database/tables/entityTables';
import { deleteRecord, type Change } from '../../domain/records/changes';
import type { Subject } from '../../domain/records/records';
import { addImportExclusions } from '../import/calendar/addImportExclusions';
import { useSession } from '../session/sessionContext';

async function readDependentDeletions(orm: Orm, subjectId: string): Promise<Change[]> {
  const {
    class: classes,
    classException,
    calendarEvent,
    deadline,
    studyBlock,
    grade,
  } = entityTables;
  const classIds = orm
    .select({ id: classes.id })
    .from(classes)
    .where(eq(classes.subjectId, subjectId));
  const deadlineIds = orm
    .select({ id: deadline.id })
    .from(deadline)
    .where(eq(deadline.subjectId, subjectId));
  const deletions = await Promise.all([
    readDeletions(orm, 'class', eq(classes.subjectId, subjectId)),
    readDeletions(orm, 'classException', inArray(classException.classId, classIds)),
    readDeletions(orm, 'calendarEvent', eq(calendarEvent.subjectId, subjectId)),
    readDeletions(orm, 'deadline', eq(deadline.subjectId, subjectId)),
    readDeletions(orm, 'studyBlock', inArray(studyBlock.deadlineId, deadlineIds)),
    readDeletions(orm, 'grade', eq(grade.subjectId, subjectId)),
  ]);
  return deletions.flat();
}

/**
 * Returns the function that says what goes with a subject, and resolves with the changes that delete
 * it all, or with `null` if the user keeps it. Decks and focus sessions stay, under "No subject".
 */
export function useSubjectDeletion(): (subject: Subject) => Promise<Change[] | null> {
  const { t } = useTranslation('subjects');
  const { database } = useSession();
  const { requestConfirmation } = usePrompts();

  return async ({ id, name }) => {
    const dependentDeletions = await readDependentDeletions(database.orm, id);
    const {
      class: classCount = 0,
      calendarEvent: eventCount = 0,
      deadline: deadlineCount = 0,
      grade: gradeCount = 0,
    } = countBy(dependentDeletions, 'entityType');
    const items = joinSpoken(
      classCount + eventCount > 0 && t('count.classes', { count: classCount + eventCount }),
      deadlineCount > 0 && t('count.deadlines', { count: deadlineCount }),
      gradeCount > 0 && t('count.grades', { count: gradeCount }),
    );
    const isConfirmed =
      items === '' ||
      (await requestConfirmation({
        title: t('delete.title', { name }),
        message: t('delete.message', { items }),
        confirmLabel: t('delete.confirm'),
      }));
    if (!isConfirmed) return null;
    return addImportExclusions(database.orm, [deleteRecord('subject', id), ...dependentDeletions]);
  };
}
