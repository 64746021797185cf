import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Pencil from 'lucide-react-native/icons/pencil';
import Table2 from 'lucide-react-native/icons/table-2';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { DEADLINE_ICONS } from '../deadlines/DeadlineRow';

export const CALENDAR_ICONS = {
  ...DEADLINE_ICONS,
  class: GraduationCap,
  event: CalendarClock,
  studyBlock: Pencil,
  holiday: TreePalm,
  timetable: Table2,
};
