import { withPlusGuard } from '../../features/plus/withPlusGuard';
import { GradeEditorScreen } from '../../screens/grades/GradeEditorScreen';
import { GradesScreen } from '../../screens/grades/GradesScreen';
import { SubjectGradesScreen } from '../../screens/grades/SubjectGradesScreen';
import { TargetGradeEditorScreen } from '../../screens/grades/TargetGradeEditorScreen';
import { sheetOptions } from '../sheetOptions';

export const gradeRoutes = {
  Grades: withPlusGuard(GradesScreen, ['grade']),
  SubjectGrades: withPlusGuard(SubjectGradesScreen, ['grade']),
  GradeEditor: { screen: withPlusGuard(GradeEditorScreen), options: sheetOptions },
  TargetGradeEditor: { screen: withPlusGuard(TargetGradeEditorScreen), options: sheetOptions },
};
