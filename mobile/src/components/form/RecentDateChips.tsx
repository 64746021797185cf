import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addDaysToDate, type LocalDate } from '../../domain/time/localDate';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useToday } from '../../services/useClock';
import { usePrompts } from '../overlay/PromptProvider';
import { Chip, ChipGroup } from './Chip';

type RecentDateChipsProps = {
  value: LocalDate;
  maxDate?: LocalDate;
  onChange: (date: LocalDate) => void;
};

/** The date of a log entry: today, yesterday, or any other from the date picker. */
export function RecentDateChips({ value, maxDate, onChange }: RecentDateChipsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDate } = useFormatter();
  const { requestDate } = usePrompts();
  const today = useToday();
  const presetDates = [today, addDaysToDate(today, -1)];
  const isPreset = presetDates.includes(value);

  async function pickDate(): Promise<void> {
    const date = await requestDate({ title: t('time.date'), value, maxDate });
    if (date) onChange(date);
  }

  return (
    <ChipGroup>
      {presetDates.map((date) => (
        <Chip
          key={date}
          label={formatRelativeDate(date, today)}
          isSelected={date === value}
          onPress={() => onChange(date)}
        />
      ))}
      <Chip
        icon={Calendar}
        label={isPreset ? t('time.date') : formatDate(value, 'shortWeekdayDayMonth')}
        isSelected={!isPreset}
        onPress={pickDate}
      />
    </ChipGroup>
  );
}
