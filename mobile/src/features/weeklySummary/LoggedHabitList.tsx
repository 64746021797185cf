import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { WeeklySummary } from '../../domain/weeklySummary/summarizeWeek';
import { getHabitIcon } from '../habits/habitIcons';
import { METRIC_APPEARANCE } from './metricAppearance';

export function LoggedHabitList({
  loggedHabits,
}: Pick<WeeklySummary, 'loggedHabits'>): ReactElement | null {
  const { t } = useTranslation(['wellbeing', 'habits']);

  if (loggedHabits.length === 0) return null;
  return (
    <Section title={t('habits:title')}>
      <ListCard>
        {loggedHabits.map(({ habit, logCount }) => (
          <ListRow
            key={habit.id}
            title={habit.name}
            value={t('dayCount', { count: logCount })}
            leading={
              <IconTile icon={getHabitIcon(habit.icon)} tint={METRIC_APPEARANCE.habits.tint} />
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
