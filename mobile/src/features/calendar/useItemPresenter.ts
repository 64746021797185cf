import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { joinDetails, joinSpoken } from '../../components/joinText';
import type { CalendarItem, ItemKind } from '../../domain/calendar/calendarItems';
import { useFormatter } from '../../i18n/LocaleProvider';
import type { ThemeTintName } from '../../theme/ThemeProvider';
import { useOpenScheduleItem } from '../schedule/useOpenScheduleItem';
import { useSubjectLookup } from '../subjects/SubjectsProvider';
import { CALENDAR_ICONS } from './calendarIcons';

const STATUS_ICONS = { scheduled: undefined, moved: ArrowRightLeft, cancelled: Ban, done: Check };

export type ItemPresentation = {
  title: string;
  /** The kind, status and location. */
  details: string;
  timeText: string | undefined;
  spokenLabel: string;
  icon: LucideIcon;
  tint: ThemeTintName;
  isStruckThrough: boolean;
  openEditor: () => void;
};

/** Returns the function that gives an item the same texts, icon and action in every view. */
export function useItemPresenter(): (item: CalendarItem) => ItemPresentation {
  const { t } = useTranslation(['calendar', 'deadlines', 'schedule']);
  const navigation = useNavigation();
  const { formatDate, formatTime, formatTimeRange } = useFormatter();
  const getSubject = useSubjectLookup();
  const openScheduleItem = useOpenScheduleItem();

  function formatKind(kind: ItemKind): string | undefined {
    if (kind === 'class') return undefined;
    return kind === 'exam' || kind === 'assignment'
      ? t(`deadlines:kind.${kind}`)
      : t(`kinds.${kind}`);
  }

  function formatStatus(status: CalendarItem['status']): string | undefined {
    if (status === 'scheduled') return undefined;
    return status === 'done' ? t('done') : t(`schedule:status.${status}`);
  }

  function formatItemTime({ startTime, endTime }: CalendarItem): string | undefined {
    if (!startTime) return undefined;
    return endTime ? formatTimeRange(startTime, endTime) : formatTime(startTime);
  }

  function openEditor({ source, date }: CalendarItem): void {
    if (source.type === 'deadline') {
      navigation.navigate('DeadlineEditor', { deadlineId: source.deadlineId });
    } else if (source.type === 'studyBlock') {
      navigation.navigate('StudyBlockEditor', { studyBlockId: source.studyBlockId });
    } else {
      openScheduleItem({ source, date });
    }
  }

  return (item) => {
    const { kind, status } = item;
    const subject = getSubject(item.subjectId);
    const title = item.title ?? subject.name;
    const timeText = formatItemTime(item);
    const qualifiers = [formatKind(kind), formatStatus(status)];
    return {
      title,
      details: joinDetails(...qualifiers, item.location),
      timeText,
      spokenLabel: joinSpoken(title, ...qualifiers, formatDate(item.date), timeText, item.location),
      icon: STATUS_ICONS[status] ?? (kind === 'class' ? subject.icon : CALENDAR_ICONS[kind]),
      tint: status === 'cancelled' ? 'neutral' : subject.tint,
      isStruckThrough: status === 'cancelled',
      openEditor: () => openEditor(item),
    };
  };
}
