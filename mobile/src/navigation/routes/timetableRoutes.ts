import { ClassEditorScreen } from '../../screens/timetable/ClassEditorScreen';
import { EventEditorScreen } from '../../screens/timetable/EventEditorScreen';
import { HolidayEditorScreen } from '../../screens/timetable/HolidayEditorScreen';
import { OccurrenceEditorScreen } from '../../screens/timetable/OccurrenceEditorScreen';
import { SemesterEditorScreen } from '../../screens/timetable/SemesterEditorScreen';
import { SemestersScreen } from '../../screens/timetable/SemestersScreen';
import { TimetableScreen } from '../../screens/timetable/TimetableScreen';
import { sheetOptions } from '../sheetOptions';

export const timetableRoutes = {
  Timetable: TimetableScreen,
  Semesters: SemestersScreen,
  ClassEditor: ClassEditorScreen,
  EventEditor: EventEditorScreen,
  OccurrenceEditor: { screen: OccurrenceEditorScreen, options: sheetOptions },
  SemesterEditor: { screen: SemesterEditorScreen, options: sheetOptions },
  HolidayEditor: { screen: HolidayEditorScreen, options: sheetOptions },
};
