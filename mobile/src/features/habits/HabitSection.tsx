import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/form/Checkbox';
import { ChipGroup } from '../../components/form/Chip';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Column, Row } from '../../components/Stack';
import type { HabitProgress } from '../../domain/habits/habitProgress';
import { useToday } from '../../services/useClock';
import { HabitRing } from './HabitRing';
import { HabitSuggestionChips } from './HabitSuggestionChips';
import { useSetHabitLog } from './useHabits';
import { useWeeklyCountLabel } from './useWeeklyCountLabel';

function HabitRow({ progress }: { progress: HabitProgress }): ReactElement {
  const { habit, isLoggedToday } = progress;
  const { t } = useTranslation('habits');
  const navigation = useNavigation();
  const today = useToday();
  const setHabitLog = useSetHabitLog(habit.id);
  const countLabel = useWeeklyCountLabel(progress);

  return (
    <ListRow
      title={habit.name}
      subtitle={countLabel}
      leading={<HabitRing progress={progress} />}
      trailingControl={
        <Checkbox
          label={t('doneToday', { name: habit.name })}
          isChecked={isLoggedToday}
          onChange={(isChecked) => setHabitLog(today, isChecked)}
        />
      }
      onPress={() => navigation.navigate('Habit', { habitId: habit.id })}
    />
  );
}

function EmptyHabitsCard(): ReactElement {
  const { t } = useTranslation('habits');
  const navigation = useNavigation();
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={Sprout} />
        <Column isFlexible>
          <AppText variant="bodyStrong">{t('empty.title')}</AppText>
          <AppText variant="caption">{t('empty.message')}</AppText>
        </Column>
      </Row>
      <ChipGroup>
        <HabitSuggestionChips
          onSelect={(defaults) => navigation.navigate('HabitEditor', { defaults })}
        />
      </ChipGroup>
    </Card>
  );
}

export function HabitSection({
  weeklyProgress,
}: {
  weeklyProgress: HabitProgress[];
}): ReactElement {
  const { t } = useTranslation(['habits', 'common']);
  const navigation = useNavigation();
  return (
    <Section
      title={t('title')}
      action={{
        label: t('common:actions.add'),
        spokenLabel: t('editor.newTitle'),
        icon: Plus,
        onPress: () => navigation.navigate('HabitEditor', {}),
      }}
    >
      {weeklyProgress.length === 0 ? (
        <EmptyHabitsCard />
      ) : (
        <ListCard>
          {weeklyProgress.map((progress) => (
            <HabitRow key={progress.habit.id} progress={progress} />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
