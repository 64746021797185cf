import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { CALENDAR_ICONS } from './calendarIcons';
import { CalendarScrollView } from './CalendarScrollView';

export function EmptyCalendar(): ReactElement {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  return (
    <CalendarScrollView>
      <EmptyState
        title={t('empty.title')}
        message={t('empty.message')}
        actions={[
          {
            label: t('empty.action'),
            icon: CALENDAR_ICONS.timetable,
            onPress: () => navigation.navigate('Timetable'),
          },
        ]}
      />
    </CalendarScrollView>
  );
}
