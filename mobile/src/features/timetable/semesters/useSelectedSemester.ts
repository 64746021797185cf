import { useState } from 'react';
import type { Semester } from '../../../domain/records/records';
import { findActiveSemester } from '../../../domain/timetable/semesters';
import { useToday } from '../../../services/useClock';

/** Until one is selected, this is the active semester, or the last one if all have ended. */
export function useSelectedSemester(
  semesters: Semester[] = [],
): [semester: Semester | undefined, selectSemester: (semesterId: string) => void] {
  const today = useToday();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedSemester = semesters.find(({ id }) => id === selectedId);
  return [
    selectedSemester ?? findActiveSemester(semesters, today) ?? semesters.at(-1),
    setSelectedId,
  ];
}
