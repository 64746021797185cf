import { DeadlineEditorScreen } from '../../screens/study/DeadlineEditorScreen';
import { SubjectEditorScreen } from '../../screens/study/SubjectEditorScreen';
import { SubjectScreen } from '../../screens/study/SubjectScreen';
import { sheetOptions } from '../sheetOptions';

export const plannerRoutes = {
  Subject: SubjectScreen,
  SubjectEditor: { screen: SubjectEditorScreen, options: sheetOptions },
  DeadlineEditor: { screen: DeadlineEditorScreen, options: sheetOptions },
};
