import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BadgeProps } from '../../components/Badge';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import { countMinutesBetween } from '../../domain/time/localTime';
import {
  findNextItem,
  getStartDateTime,
  isInProgress,
  type ScheduleItem,
} from '../../domain/timetable/schedule';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useNow } from '../../services/useClock';
import { ScheduleRow } from '../schedule/ScheduleRow';

export const TodaySchedule = memo(function TodaySchedule({
  schedule,
}: {
  schedule: ScheduleItem[];
}): ReactElement | null {
  const { t } = useTranslation('today');
  const { formatDuration } = useFormatter();
  const now = useNow();
  const nextItem = findNextItem(schedule, now);

  function getBadge(item: ScheduleItem): BadgeProps | undefined {
    if (isInProgress(item, now)) return { label: t('now'), tint: 'primary' };
    if (item !== nextItem) return undefined;
    return {
      label: t('startsIn', {
        duration: formatDuration(countMinutesBetween(now, getStartDateTime(item))),
      }),
    };
  }

  if (schedule.length === 0) return null;
  return (
    <Section title={t(schedule.every(({ subjectId }) => subjectId) ? 'classes' : 'yourDay')}>
      <ListCard>
        {schedule.map((item) => (
          <ScheduleRow key={item.key} item={item} badge={getBadge(item)} />
        ))}
      </ListCard>
    </Section>
  );
});
