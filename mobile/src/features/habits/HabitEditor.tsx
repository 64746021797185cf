import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ChipGroup } from '../../components/form/Chip';
import { FormTextField } from '../../components/form/FormTextField';
import { IconPicker } from '../../components/form/IconPicker';
import { StepperRow } from '../../components/form/StepperRow';
import { IconTile } from '../../components/IconTile';
import { EditorLayout } from '../../components/layout/EditorLayout';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import { saveRecord } from '../../domain/records/changes';
import { FIELD_LIMITS } from '../../domain/records/fieldRules.generated';
import type { EntityFields, Habit } from '../../domain/records/records';
import { foldText } from '../../domain/text/foldText';
import { useServices } from '../../services/ServicesContext';
import { useEditor } from '../data/useEditor';
import { useSession } from '../session/sessionContext';
import { DEFAULT_HABIT_ICON, getHabitIcon, HABIT_ICONS } from './habitIcons';
import { HabitSuggestionChips } from './HabitSuggestionChips';
import { readHabitDeletions, useHabits } from './useHabits';

export type HabitValues = EntityFields<'habit'>;

const DEFAULT_VALUES: HabitValues = { name: '', icon: DEFAULT_HABIT_ICON, targetPerWeek: 3 };

type HabitEditorProps = { habit: Habit | null; defaults?: HabitValues };

export function HabitEditor({ habit, defaults = DEFAULT_VALUES }: HabitEditorProps): ReactElement {
  const { t } = useTranslation('habits');
  const { generateId } = useServices();
  const { database } = useSession();
  const otherHabits = (useHabits() ?? []).filter(({ id }) => id !== habit?.id);

  const editor = useEditor<HabitValues>({
    defaultValues: habit ?? defaults,
    buildChanges: (values) => [
      saveRecord(
        'habit',
        { ...values, id: habit?.id ?? generateId(), name: values.name.trim() },
        habit,
      ),
    ],
  });
  const { values, setValues, form } = editor;

  function isNameTaken(name: string): boolean {
    return otherHabits.some((other) => foldText(other.name) === foldText(name));
  }

  function applySuggestion(suggestion: HabitValues): void {
    Keyboard.dismiss();
    form.clearErrors();
    setValues(suggestion);
  }

  async function deleteHabit(habitId: string): Promise<void> {
    const changes = await readHabitDeletions(database.orm, habitId);
    await editor.commitAndClose(changes, t('editor.deleted'));
  }

  return (
    <EditorLayout
      title={t(habit ? 'editor.editTitle' : 'editor.newTitle')}
      editor={editor}
      onDelete={habit ? () => deleteHabit(habit.id) : undefined}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('editor.name')}
        maxLength={FIELD_LIMITS.habit.name.maxLength}
        requiredMessage={t('editor.nameRequired')}
        validate={(name) => (isNameTaken(name) ? t('editor.nameTaken') : undefined)}
        autoFocus={!habit && defaults.name === ''}
      />
      {!habit && values.name === '' && (
        <ChipGroup>
          <HabitSuggestionChips isNameTaken={isNameTaken} onSelect={applySuggestion} />
        </ChipGroup>
      )}
      <ListCard>
        <StepperRow
          {...FIELD_LIMITS.habit.targetPerWeek}
          title={t('editor.target')}
          leading={<IconTile icon={getHabitIcon(values.icon)} />}
          value={values.targetPerWeek}
          formatValue={(count) => t('editor.daysPerWeek', { count })}
          onChange={(targetPerWeek) => setValues({ targetPerWeek })}
        />
      </ListCard>
      <Section title={t('editor.icon')}>
        <IconPicker
          icons={HABIT_ICONS}
          getLabel={(icon) => t(`icons.${icon}`)}
          value={values.icon}
          onChange={(icon) => setValues({ icon })}
        />
      </Section>
    </EditorLayout>
  );
}
