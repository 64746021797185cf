import { withPlusGuard } from '../../features/plus/withPlusGuard';
import { RevisionPlanScreen } from '../../screens/revision/RevisionPlanScreen';
import { RevisionSettingsScreen } from '../../screens/revision/RevisionSettingsScreen';
import { StudyBlockEditorScreen } from '../../screens/revision/StudyBlockEditorScreen';
import { TestWeekScreen } from '../../screens/testWeek/TestWeekScreen';
import { sheetOptions } from '../sheetOptions';

export const revisionRoutes = {
  // Blocks can be added without Plus, so the settings record is what marks a built plan.
  RevisionPlan: withPlusGuard(RevisionPlanScreen, ['revisionSettings']),
  RevisionSettings: { screen: withPlusGuard(RevisionSettingsScreen), options: sheetOptions },
  StudyBlockEditor: { screen: StudyBlockEditorScreen, options: sheetOptions },
  TestWeek: withPlusGuard(TestWeekScreen),
};
