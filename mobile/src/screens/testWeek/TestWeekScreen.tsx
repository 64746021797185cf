import { useState, type ReactElement } from 'react';
import { TestWeekConfirmation } from '../../features/testWeek/TestWeekConfirmation';
import { TestWeekEditor } from '../../features/testWeek/TestWeekEditor';

export function TestWeekScreen(): ReactElement {
  const [savedExamCount, setSavedExamCount] = useState(0);
  return savedExamCount > 0 ? (
    <TestWeekConfirmation examCount={savedExamCount} />
  ) : (
    <TestWeekEditor onSaved={setSavedExamCount} />
  );
}
