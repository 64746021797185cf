import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconTile } from '../../../components/IconTile';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import type { Holiday } from '../../../domain/records/records';
import { useToday } from '../../../services/useClock';
import { useTimetableFormatter } from '../useTimetableFormatter';

export function HolidayList({ holidays }: { holidays: Holiday[] }): ReactElement {
  const { t } = useTranslation(['timetable', 'common']);
  const navigation = useNavigation();
  const today = useToday();
  const { formatRangeWithYear } = useTimetableFormatter();
  const [includesPast, setIncludesPast] = useState(false);
  const visibleHolidays = holidays.filter(({ endDate }) => includesPast || endDate >= today);
  const isEmpty = visibleHolidays.length === 0;
  const addAction = {
    label: t('common:actions.add'),
    spokenLabel: t('holiday.newTitle'),
    icon: Plus,
    onPress: () => navigation.navigate('HolidayEditor', {}),
  };

  return (
    <Section title={t('holiday.holidays')} action={isEmpty ? undefined : addAction}>
      {isEmpty && (
        <EmptyState
          icon={TreePalm}
          tint="yellow"
          title={t('holiday.empty')}
          actions={[{ ...addAction, label: t('holiday.newTitle') }]}
        />
      )}
      <ListCard>
        {visibleHolidays.map(({ id, name, startDate, endDate }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={formatRangeWithYear({ start: startDate, end: endDate })}
            leading={<IconTile icon={TreePalm} tint={endDate < today ? 'neutral' : 'yellow'} />}
            onPress={() => navigation.navigate('HolidayEditor', { holidayId: id })}
          />
        ))}
      </ListCard>
      {visibleHolidays.length < holidays.length && (
        <Button variant="text" label={t('holiday.earlier')} onPress={() => setIncludesPast(true)} />
      )}
    </Section>
  );
}
