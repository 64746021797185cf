import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { updateRecord, type Change } from '../../../domain/records/changes';
import type { Semester } from '../../../domain/records/records';
import type { TimeRange } from '../../../domain/time/timeRange';
import { listActiveClasses } from '../../../domain/timetable/classes';
import {
  copyWeekAToB,
  toggleCell,
  type CellValue,
  type Grid,
  type GridCell,
} from '../../../domain/timetable/gridChanges';
import { isSamePeriod } from '../../../domain/timetable/periods';
import { useServices } from '../../../services/ServicesContext';
import { useToday } from '../../../services/useClock';
import { useCommitChanges } from '../../data/useCommitChanges';
import { useSession } from '../../session/sessionContext';
import { readSemesterClasses } from '../useTimetableRecords';

type GridEdit = (grid: Grid) => { changes: Change[]; undoMessage?: string };

type GridChanges = {
  toggleCell: (cell: GridCell, value: CellValue) => void;
  copyWeek: () => void;
  movePeriod: (period: TimeRange, nextPeriod: TimeRange) => void;
};

export function useGridChanges(semester: Semester): GridChanges {
  const { t } = useTranslation('timetable');
  const { generateId } = useServices();
  const { database } = useSession();
  const commitChanges = useCommitChanges();
  const today = useToday();

  // Taps can arrive faster than renders, so edits run in series and each reads the stored grid.
  const { mutate: applyEdit } = useMutation({
    scope: { id: 'timetableGrid' },
    networkMode: 'always',
    throwOnError: true,
    mutationFn: async (buildEdit: GridEdit) => {
      const { classes, exceptions } = await readSemesterClasses(database.orm, semester.id);
      const { changes, undoMessage } = buildEdit({
        semesterId: semester.id,
        classes: listActiveClasses(classes, semester, today),
        exceptions,
      });
      if (changes.length > 0) await commitChanges(changes, { undoMessage });
    },
  });

  return {
    toggleCell: (cell, value) =>
      applyEdit((grid) => {
        const { changes, outcome } = toggleCell(grid, cell, value, generateId);
        return { changes, undoMessage: outcome === 'added' ? undefined : t(`grid.${outcome}`) };
      }),
    copyWeek: () =>
      applyEdit((grid) => ({ changes: copyWeekAToB(grid), undoMessage: t('grid.copied') })),
    movePeriod: (period, nextPeriod) =>
      applyEdit(({ classes }) => ({
        changes: classes
          .filter((timetableClass) => isSamePeriod(timetableClass, period))
          .map(({ id }) => updateRecord('class', id, nextPeriod)),
        undoMessage: t('grid.periodChanged'),
      })),
  };
}
