import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/form/Chip';
import type { EntityFields } from '../../domain/records/records';
import { HABIT_ICONS } from './habitIcons';

const SUGGESTIONS = [
  { key: 'walk', icon: 'footprints', targetPerWeek: 5 },
  { key: 'read', icon: 'book', targetPerWeek: 3 },
  { key: 'water', icon: 'water', targetPerWeek: 5 },
  { key: 'stretch', icon: 'person', targetPerWeek: 3 },
  { key: 'call', icon: 'phone', targetPerWeek: 1 },
  { key: 'tidy', icon: 'sparkles', targetPerWeek: 2 },
] as const;

type HabitSuggestionChipsProps = {
  isNameTaken?: (name: string) => boolean;
  onSelect: (fields: EntityFields<'habit'>) => void;
};

export function HabitSuggestionChips({
  isNameTaken,
  onSelect,
}: HabitSuggestionChipsProps): ReactElement[] {
  const { t } = useTranslation('habits');
  return SUGGESTIONS.map(({ key, ...fields }) => ({ ...fields, name: t(`suggestions.${key}`) }))
    .filter(({ name }) => !isNameTaken?.(name))
    .map((fields) => (
      <Chip
        key={fields.name}
        label={fields.name}
        icon={HABIT_ICONS[fields.icon]}
        onPress={() => onSelect(fields)}
      />
    ));
}
