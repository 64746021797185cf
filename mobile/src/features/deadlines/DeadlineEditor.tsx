import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/form/FormTextField';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { StepperRow } from '../../components/form/StepperRow';
import { IconTile } from '../../components/IconTile';
import { EditorLayout } from '../../components/layout/EditorLayout';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import { DEFAULT_EXAM_MINUTES, DEFAULT_WEIGHTS } from '../../domain/deadlines/createDeadline';
import { FIELD_LIMITS } from '../../domain/records/fieldRules.generated';
import { parsePercentage } from '../../domain/text/parsePercentage';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useSession } from '../session/sessionContext';
import { SubjectPicker } from '../subjects/SubjectPicker';
import { DueFields } from './DueFields';
import { readDeadlineDeletions } from './readDeadlineDeletions';
import { useDeadlineEditor, type DeadlineEditorOptions } from './useDeadlineEditor';

const KINDS = ['assignment', 'exam'] as const;
const EXAM_LENGTH_STEP_MINUTES = 15;
const limits = FIELD_LIMITS.deadline;

export function DeadlineEditor({
  children,
  ...options
}: DeadlineEditorOptions & { children?: ReactNode }): ReactElement {
  const { deadline } = options;
  const { t } = useTranslation('deadlines');
  const { formatDuration } = useFormatter();
  const { database } = useSession();
  const { editor, due, presets } = useDeadlineEditor(options);
  const { values, setValues } = editor;
  const { control } = editor.form;

  async function deleteDeadline(deadlineId: string): Promise<void> {
    await editor.commitAndClose(
      await readDeadlineDeletions(database.orm, [deadlineId]),
      t('deleted'),
    );
  }

  return (
    <EditorLayout
      title={t(deadline ? 'editor.editTitle' : 'editor.newTitle')}
      editor={editor}
      onDelete={deadline ? () => deleteDeadline(deadline.id) : undefined}
    >
      <SegmentedControl
        label={t('editor.kind')}
        options={KINDS.map((value) => ({ value, label: t(`kind.${value}`) }))}
        value={values.kind}
        onChange={(kind) => setValues({ kind })}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('editor.title')}
        isLabelHidden
        placeholder={t(`editor.titlePlaceholder.${values.kind}`)}
        maxLength={limits.title.maxLength}
        requiredMessage={t('editor.titleRequired')}
        autoFocus={!deadline}
      />
      <SubjectPicker value={values.subjectId} onChange={(subjectId) => setValues({ subjectId })} />
      <DueFields value={due} presets={presets} onChange={(chosenDue) => setValues({ chosenDue })} />
      {children}
      <Section title={t('editor.details')}>
        <FormTextField
          control={control}
          name="weightText"
          label={t('editor.weight')}
          placeholder={String(DEFAULT_WEIGHTS[values.kind])}
          inputMode="decimal"
          validate={(text) =>
            text !== '' && parsePercentage(text) === null ? t('editor.weightInvalid') : undefined
          }
        />
        {values.kind === 'exam' && (
          <FormTextField
            control={control}
            name="room"
            label={t('editor.room')}
            maxLength={limits.room.maxLength}
          />
        )}
        {values.kind === 'exam' && due.hasDueTime && (
          <ListCard>
            <StepperRow
              title={t('editor.length')}
              leading={<IconTile icon={Hourglass} />}
              value={values.durationMinutes ?? DEFAULT_EXAM_MINUTES}
              minimum={EXAM_LENGTH_STEP_MINUTES}
              maximum={limits.durationMinutes.maximum}
              step={EXAM_LENGTH_STEP_MINUTES}
              formatValue={formatDuration}
              onChange={(durationMinutes) => setValues({ durationMinutes })}
            />
          </ListCard>
        )}
        <FormTextField
          control={control}
          name="note"
          label={t('editor.note')}
          maxLength={limits.note.maxLength}
          multiline
        />
      </Section>
    </EditorLayout>
  );
}
