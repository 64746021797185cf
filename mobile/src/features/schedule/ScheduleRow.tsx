import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BadgeProps } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { joinDetails, joinSpoken } from '../../components/joinText';
import { ListRow } from '../../components/ListRow';
import { TimeColumn } from '../../components/TimeColumn';
import type { ScheduleItem } from '../../domain/timetable/schedule';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useSubjectLookup } from '../subjects/SubjectsProvider';
import { useOpenScheduleItem } from './useOpenScheduleItem';

export function ScheduleRow({
  item,
  badge,
}: {
  item: ScheduleItem;
  badge?: BadgeProps;
}): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatTimeRange } = useFormatter();
  const getSubject = useSubjectLookup();
  const openScheduleItem = useOpenScheduleItem();
  const subject = getSubject(item.subjectId);
  const title = item.title ?? subject.name;
  const subtitle = joinDetails(
    item.isAllDay && t('allDay'),
    item.status !== 'scheduled' && t(`status.${item.status}`),
    item.location,
  );

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      spokenLabel={joinSpoken(
        title,
        !item.isAllDay && formatTimeRange(item.startTime, item.endTime),
        subtitle,
        badge?.label,
      )}
      leading={
        <>
          {!item.isAllDay && <TimeColumn startTime={item.startTime} endTime={item.endTime} />}
          <IconTile icon={item.subjectId ? subject.icon : CalendarClock} tint={subject.tint} />
        </>
      }
      badge={badge}
      onPress={() => openScheduleItem(item)}
    />
  );
}
