import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../components/joinText';
import type { Change } from '../../../domain/records/changes';
import type { Class, Semester } from '../../../domain/records/records';
import type { TimeRange } from '../../../domain/time/timeRange';
import { applyChanges } from '../../../domain/timetable/applyChanges';
import { isTimetableEstablished, listActiveClasses } from '../../../domain/timetable/classes';
import {
  copyClasses,
  copyWeekAToB,
  movePeriod,
  toggleCell,
  type CellValue,
  type Grid,
  type GridCell,
} from '../../../domain/timetable/gridChanges';
import { useServices } from '../../../services/ServicesContext';
import { useToday } from '../../../services/useClock';
import { useCommitChanges } from '../../data/useCommitChanges';
import type { TimetableRecords } from '../useTimetableRecords';

type GridState = {
  /** The classes that the grid shows. */
  classes: Class[];
  /** The classes of every semester. */
  allClasses: Class[];
  keepsPastDates: boolean;
  setKeepsPastDates: (keepsPastDates: boolean) => void;
  toggleCell: (cell: GridCell, value: CellValue) => void;
  copyWeek: () => void;
  copyClasses: (classes: Class[]) => void;
  movePeriod: (period: TimeRange, nextPeriod: TimeRange) => void;
};

/** Taps can arrive faster than writes finish, so each edit is applied optimistically. */
export function useGrid(semester: Semester, records: TimetableRecords): GridState {
  const { t } = useTranslation('timetable');
  const { generateId } = useServices();
  const commitChanges = useCommitChanges();
  const today = useToday();
  const [pendingChanges, setPendingChanges] = useState<Change[]>([]);
  const pendingWriteCount = useRef(0);
  const [keepsPastDates, setKeepsPastDates] = useState(() =>
    isTimetableEstablished(records.classes, semester, today),
  );

  // Changes are idempotent, so it does not matter which of them `records` already contains.
  const allClasses = applyChanges('class', records.classes, pendingChanges);
  const grid: Grid = {
    semester,
    today,
    keepsPastDates,
    classes: listActiveClasses(allClasses, semester, today),
    exceptions: applyChanges('classException', records.exceptions, pendingChanges),
  };

  async function commitOptimistically(changes: Change[], message?: string): Promise<void> {
    setPendingChanges((current) => [...current, ...changes]);
    pendingWriteCount.current += 1;
    await commitChanges(changes, {
      undoMessage: message && joinDetails(message, keepsPastDates && t('grid.fromToday')),
    });
    pendingWriteCount.current -= 1;
    // A write cancels the previous write's refetch, so `records` is current only after the last one.
    if (pendingWriteCount.current === 0) setPendingChanges([]);
  }

  return {
    classes: grid.classes,
    allClasses,
    keepsPastDates,
    setKeepsPastDates,
    toggleCell: (cell, value) => {
      const { changes, outcome } = toggleCell(grid, cell, value, generateId);
      void commitOptimistically(changes, outcome === 'added' ? undefined : t(`grid.${outcome}`));
    },
    copyWeek: () => void commitOptimistically(copyWeekAToB(grid, generateId), t('grid.copied')),
    copyClasses: (classes) =>
      void commitOptimistically(copyClasses(grid, classes, generateId), t('grid.classesCopied')),
    movePeriod: (period, nextPeriod) => {
      const changes = movePeriod(grid, period, nextPeriod, generateId);
      if (changes.length > 0) void commitOptimistically(changes, t('grid.periodChanged'));
    },
  };
}
