import { ClassEditorScreen } from '../../screens/timetable/ClassEditorScreen';
import { EventEditorScreen } from '../../screens/timetable/EventEditorScreen';

export const timetableRoutes = {
  ClassEditor: ClassEditorScreen,
  EventEditor: EventEditorScreen,
};
