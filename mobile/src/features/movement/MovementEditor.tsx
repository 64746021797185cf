import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../components/form/Chip';
import { FormTextField } from '../../components/form/FormTextField';
import { RecentDateChips } from '../../components/form/RecentDateChips';
import { IconTile } from '../../components/IconTile';
import { joinSpoken } from '../../components/joinText';
import { EditorLayout } from '../../components/layout/EditorLayout';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { usePrompts } from '../../components/overlay/PromptProvider';
import { Section } from '../../components/Section';
import {
  isValidMinutesText,
  MINUTE_LIMITS,
  MOVEMENT_KINDS,
  resolveKind,
  type MovementKind,
} from '../../domain/movement/movements';
import { deleteRecord, saveRecord } from '../../domain/records/changes';
import type { EntityFields, Movement } from '../../domain/records/records';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useServices } from '../../services/ServicesContext';
import { useToday } from '../../services/useClock';
import { useEditor } from '../data/useEditor';
import { KIND_STYLES } from './kindStyles';

const MINUTE_PRESETS = [10, 15, 20, 30, 45, 60, 90, 120];

function KindField({
  value,
  onChange,
}: {
  value: MovementKind;
  onChange: (kind: MovementKind) => void;
}): ReactElement {
  const { t } = useTranslation('movement');
  const { requestChoice } = usePrompts();

  async function pickKind(): Promise<void> {
    const pickedKind = await requestChoice({
      title: t('editor.kind'),
      options: MOVEMENT_KINDS.map((kind) => ({
        ...KIND_STYLES[kind],
        value: kind,
        label: t(`kinds.${kind}`),
      })),
      selectedValue: value,
    });
    if (pickedKind) onChange(pickedKind);
  }

  return (
    <ListCard>
      <ListRow
        title={t(`kinds.${value}`)}
        spokenLabel={joinSpoken(t('editor.kind'), t(`kinds.${value}`))}
        leading={<IconTile {...KIND_STYLES[value]} />}
        onPress={pickKind}
      />
    </ListCard>
  );
}

type MovementEditorProps = { movement: Movement | null; defaults: EntityFields<'movement'> };

export function MovementEditor({ movement, defaults }: MovementEditorProps): ReactElement {
  const { t } = useTranslation('movement');
  const { generateId } = useServices();
  const { formatDuration } = useFormatter();
  const today = useToday();
  const initialFields = movement ?? defaults;
  const editor = useEditor({
    defaultValues: {
      kind: initialFields.kind,
      date: initialFields.date,
      minutesText: String(initialFields.minutes),
    },
    buildChanges: ({ kind, date, minutesText }) => {
      const id = movement?.id ?? generateId();
      return [saveRecord('movement', { id, kind, date, minutes: Number(minutesText) }, movement)];
    },
  });
  const { form, values, setValues } = editor;

  function selectPreset(minutes: number): void {
    setValues({ minutesText: String(minutes) });
    form.clearErrors('minutesText');
  }

  return (
    <EditorLayout
      title={t(movement ? 'editor.editTitle' : 'add.title')}
      editor={editor}
      onDelete={
        movement
          ? () => editor.commitAndClose([deleteRecord('movement', movement.id)], t('deleted'))
          : undefined
      }
    >
      <KindField value={resolveKind(values.kind)} onChange={(kind) => setValues({ kind })} />
      <Section title={t('editor.duration')}>
        <ChipGroup>
          {MINUTE_PRESETS.map((minutes) => (
            <Chip
              key={minutes}
              label={formatDuration(minutes)}
              isSelected={minutes === Number(values.minutesText)}
              onPress={() => selectPreset(minutes)}
            />
          ))}
        </ChipGroup>
        <FormTextField
          control={form.control}
          name="minutesText"
          label={t('editor.minutes')}
          inputMode="numeric"
          selectTextOnFocus
          validate={(text) =>
            isValidMinutesText(text) ? undefined : t('editor.minutesInvalid', MINUTE_LIMITS)
          }
        />
      </Section>
      <Section title={t('editor.date')}>
        <RecentDateChips
          value={values.date}
          maxDate={today}
          onChange={(date) => setValues({ date })}
        />
      </Section>
    </EditorLayout>
  );
}
