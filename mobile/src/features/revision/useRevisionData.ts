import { useMemo } from 'react';
import type { Orm } from '../../database/openDatabase';
import { REVISION_SETTINGS_ID } from '../../domain/records/naturalIds';
import { DEFAULT_PLAN_SETTINGS, type RevisionInput } from '../../domain/revision/revisionInput';
import type { StudyBlockWithDeadline } from '../../domain/revision/studyBlocks';
import { addDaysToDate, DAYS_PER_WEEK, type LocalDate } from '../../domain/time/localDate';
import { getDatePart } from '../../domain/time/localTime';
import { useNow, useToday } from '../../services/useClock';
import { useDatabaseQuery } from '../data/useDatabaseQuery';
import { useRecord } from '../data/useRecord';
import { readDeadlinesInRange } from '../deadlines/useDeadlines';
import { readSchedule, TIMETABLE_TYPES } from '../schedule/readTimetable';
import { usePlanBlocks } from './useStudyBlocks';

const MAX_PLAN_DAY_COUNT = 366;

export type RevisionData = RevisionInput<StudyBlockWithDeadline> & {
  /** False until the first plan is built, which stores the settings. */
  hasPlan: boolean;
};

async function readCalendar(
  orm: Orm,
  today: LocalDate,
): Promise<Pick<RevisionInput, 'deadlines' | 'schedule'>> {
  const deadlines = await readDeadlinesInRange(orm, {
    start: today,
    end: addDaysToDate(today, MAX_PLAN_DAY_COUNT),
  });
  // The last page of the load chart reaches up to a week past the last deadline.
  const lastDueDate = getDatePart(deadlines.at(-1)?.dueAt ?? today);
  const range = { start: today, end: addDaysToDate(lastDueDate, DAYS_PER_WEEK) };
  return { deadlines, schedule: await readSchedule(orm, range) };
}

/** Everything that planning and moving blocks depend on. */
export function useRevisionData(): RevisionData | undefined {
  const now = useNow();
  const today = useToday();
  const settings = useRecord('revisionSettings', REVISION_SETTINGS_ID);
  const blocks = usePlanBlocks();
  const calendar = useDatabaseQuery({
    key: ['revisionCalendar', today],
    dependsOn: ['deadline', ...TIMETABLE_TYPES],
    keepsPreviousResult: true,
    read: (orm) => readCalendar(orm, today),
  });

  return useMemo(() => {
    if (!calendar || !blocks || settings === undefined) return undefined;
    return {
      ...calendar,
      now,
      blocks,
      settings: settings ?? DEFAULT_PLAN_SETTINGS,
      hasPlan: settings !== null,
    };
  }, [blocks, calendar, now, settings]);
}
