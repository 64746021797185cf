import { StudyBlockEditorScreen } from '../../screens/revision/StudyBlockEditorScreen';
import { sheetOptions } from '../sheetOptions';

export const revisionRoutes = {
  StudyBlockEditor: { screen: StudyBlockEditorScreen, options: sheetOptions },
  TestWeek: (): null => null,
};
