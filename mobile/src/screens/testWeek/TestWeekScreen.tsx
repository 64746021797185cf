import { useState, type ReactElement } from 'react';
import type { Deadline } from '../../domain/records/records';
import { TestWeekConfirmation } from '../../features/testWeek/TestWeekConfirmation';
import { TestWeekEditor } from '../../features/testWeek/TestWeekEditor';

export function TestWeekScreen(): ReactElement {
  const [savedExams, setSavedExams] = useState<Deadline[]>([]);
  return savedExams.length > 0 ? (
    <TestWeekConfirmation exams={savedExams} />
  ) : (
    <TestWeekEditor onSaved={setSavedExams} />
  );
}
