import { useNavigation } from '@react-navigation/native';
import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';
import type { SheetOption } from '../../components/overlay/OptionSheet';
import { usePrompts } from '../../components/overlay/PromptProvider';
import type { LocalDate } from '../../domain/time/localDate';
import { combineDateTime, type LocalTime } from '../../domain/time/localTime';
import { useFormatter } from '../../i18n/LocaleProvider';
import { CALENDAR_ICONS } from './calendarIcons';

const TIMED_CHOICES = ['class', 'deadline', 'event'] as const;
const ALL_CHOICES = [...TIMED_CHOICES, 'holiday', 'timetable'] as const;

type Choice = (typeof ALL_CHOICES)[number];

/** Returns the function that asks what to add, then opens its editor at `date` and `startTime`. */
export function useAddMenu(): (date?: LocalDate, startTime?: LocalTime) => Promise<void> {
  const { t } = useTranslation(['calendar', 'deadlines']);
  const navigation = useNavigation();
  const { requestChoice } = usePrompts();
  const { formatDateTime } = useFormatter();

  function buildOption(value: Choice): SheetOption<Choice> {
    const option = { value, description: t(`add.${value}`) };
    if (value === 'deadline') {
      return { ...option, label: t('deadlines:deadline'), icon: CALENDAR_ICONS.exam };
    }
    const label = value === 'timetable' ? t('timetable') : t(`kinds.${value}`);
    return { ...option, label, icon: CALENDAR_ICONS[value] };
  }

  return async (date, startTime) => {
    const choice = await requestChoice({
      title: t('add.title'),
      message: date && startTime && upperFirst(formatDateTime(combineDateTime(date, startTime))),
      options: (startTime ? TIMED_CHOICES : ALL_CHOICES).map(buildOption),
    });
    switch (choice) {
      case 'class':
        return navigation.navigate('ClassEditor', { date, startTime });
      case 'deadline':
        return navigation.navigate('DeadlineEditor', { date, time: startTime });
      case 'event':
        return navigation.navigate('EventEditor', { date, startTime });
      case 'holiday':
        return navigation.navigate('HolidayEditor', { date });
      case 'timetable':
        return navigation.navigate('Timetable');
    }
  };
}
