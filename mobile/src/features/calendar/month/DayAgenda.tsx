import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/IconTile';
import { joinSpoken } from '../../../components/joinText';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { TimeColumn } from '../../../components/TimeColumn';
import { countItems, type CalendarDay } from '../../../domain/calendar/calendarDays';
import type { TimeRange } from '../../../domain/time/timeRange';
import { useFormatter } from '../../../i18n/LocaleProvider';
import { useDeadlineFormatter } from '../../deadlines/useDeadlineFormatter';
import { useAddMenu } from '../useAddMenu';
import { useHolidayPresenter } from '../useHolidayPresenter';
import { useItemPresenter, type ItemPresentation } from '../useItemPresenter';

type AgendaRowProps = Partial<TimeRange> & { presentation: ItemPresentation; countdown?: string };

function AgendaRow({ presentation, startTime, endTime, countdown }: AgendaRowProps): ReactElement {
  return (
    <ListRow
      title={presentation.title}
      subtitle={presentation.details}
      spokenLabel={joinSpoken(presentation.spokenLabel, countdown)}
      leading={
        <>
          {startTime !== undefined && <TimeColumn startTime={startTime} endTime={endTime} />}
          <IconTile icon={presentation.icon} tint={presentation.tint} />
        </>
      }
      badge={countdown === undefined ? undefined : { label: countdown }}
      isStruckThrough={presentation.isStruckThrough}
      onPress={presentation.openEditor}
    />
  );
}

export function DayAgenda({ day }: { day: CalendarDay }): ReactElement {
  const { t } = useTranslation('calendar');
  const { formatDate } = useFormatter();
  const { formatCountdown } = useDeadlineFormatter();
  const presentItem = useItemPresenter();
  const presentHoliday = useHolidayPresenter();
  const openAddMenu = useAddMenu();
  const { total } = countItems([day]);

  return (
    <Section
      title={formatDate(day.date)}
      detail={total > 0 ? t('itemCount', { count: total }) : undefined}
    >
      <ListCard>
        {day.holiday && <AgendaRow presentation={presentHoliday(day.holiday)} />}
        {day.items.map((item) => (
          <AgendaRow
            key={item.key}
            presentation={presentItem(item)}
            startTime={item.startTime}
            endTime={item.endTime}
            countdown={
              item.source.type === 'deadline' && item.status !== 'done'
                ? formatCountdown(item.source.dueAt)
                : undefined
            }
          />
        ))}
        {total === 0 && (
          <ListRow
            title={t('nothingPlanned')}
            subtitle={t('add.title')}
            leading={<IconTile icon={Plus} />}
            onPress={() => void openAddMenu(day.date)}
          />
        )}
      </ListCard>
    </Section>
  );
}
