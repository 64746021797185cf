import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { joinDetails, joinSpoken } from '../../components/joinText';
import { TabScreen } from '../../components/layout/TabScreen';
import { useIsNarrowLayout } from '../../components/layout/useIsNarrowLayout';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { PageOffset, Period } from '../../domain/calendar/period';
import { getYearText } from '../../domain/time/localDate';
import type { RotationWeek } from '../../domain/timetable/rotation';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useToday } from '../../services/useClock';
import { TODAY_BUTTON_HEIGHT } from './calendarLayout';

/** A longer title would wrap beside the three buttons and move them from page to page. */
const MAX_HEADLINE_LENGTH = 12;

type CalendarFrameProps = {
  period: Period;
  rotationWeek: RotationWeek | null;
  onPage: (offset: PageOffset) => void;
  onAdd: () => void;
  children: ReactNode;
};

function usePeriodHeading(
  { view, range }: Period,
  rotationWeek: RotationWeek | null,
): { caption: string; title: string } {
  const { t } = useTranslation(['common', 'schedule']);
  const { formatDate, formatDateRange } = useFormatter();
  const currentYear = getYearText(useToday());
  const year = getYearText(range.start);
  const details = joinDetails(
    rotationWeek && t('schedule:rotationWeek', { week: rotationWeek }),
    year !== currentYear && year,
  );

  switch (view) {
    case 'day':
      return {
        caption: joinDetails(formatDate(range.start, 'weekday'), details),
        title: formatDateRange(range),
      };
    case 'week':
      return { caption: details || year, title: formatDateRange(range) };
    case 'month':
      return { caption: year, title: formatDate(range.start, 'month') };
    case 'year':
      return { caption: t('tabs.Calendar'), title: year };
  }
}

/** The tab's frame: the period's heading, the paging arrows and the add button. */
export function CalendarFrame({
  period,
  rotationWeek,
  onPage,
  onAdd,
  children,
}: CalendarFrameProps): ReactElement {
  const { t } = useTranslation(['common', 'calendar']);
  const isNarrowWindow = useIsNarrowLayout();
  const { caption, title } = usePeriodHeading(period, rotationWeek);
  useAnnouncement(joinSpoken(title, caption));

  return (
    <TabScreen
      caption={caption}
      title={title}
      isTitleCompact={isNarrowWindow || title.length > MAX_HEADLINE_LENGTH}
      isScrollable={false}
      floatingControlHeight={TODAY_BUTTON_HEIGHT}
      actions={
        <>
          <IconButton
            icon={ChevronLeft}
            label={t(`paging.previous.${period.view}`)}
            onPress={() => onPage(-1)}
          />
          <IconButton
            icon={ChevronRight}
            label={t(`paging.next.${period.view}`)}
            onPress={() => onPage(1)}
          />
          <IconButton
            variant="primary"
            icon={Plus}
            label={t('calendar:add.title')}
            onPress={onAdd}
          />
        </>
      }
    >
      {children}
    </TabScreen>
  );
}
