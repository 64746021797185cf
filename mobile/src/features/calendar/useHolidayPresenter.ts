import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { joinSpoken } from '../../components/joinText';
import type { Holiday } from '../../domain/records/records';
import { useFormatter } from '../../i18n/LocaleProvider';
import { CALENDAR_ICONS } from './calendarIcons';
import type { ItemPresentation } from './useItemPresenter';

export function useHolidayPresenter(): (holiday: Holiday) => ItemPresentation {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const { formatDateRange } = useFormatter();

  return ({ id, name, startDate, endDate }) => {
    const dateText = formatDateRange({ start: startDate, end: endDate });
    return {
      title: name || t('kinds.holiday'),
      details: dateText,
      timeText: undefined,
      spokenLabel: joinSpoken(name, t('kinds.holiday'), dateText),
      icon: CALENDAR_ICONS.holiday,
      tint: 'yellow',
      isStruckThrough: false,
      openEditor: () => navigation.navigate('HolidayEditor', { holidayId: id }),
    };
  };
}
