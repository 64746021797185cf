import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/form/FormTextField';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { EditorLayout } from '../../components/layout/EditorLayout';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import { DEFAULT_EXAM_MINUTES, DEFAULT_WEIGHTS } from '../../domain/deadlines/createDeadline';
import { FIELD_LIMITS } from '../../domain/records/fieldRules.generated';
import { addImportExclusions } from '../import/calendar/addImportExclusions';
import { useSession } from '../session/sessionContext';
import { SubjectPicker } from '../subjects/SubjectPicker';
import { DueFields } from './DueFields';
import { ExamLengthRow } from './ExamLengthRow';
import { readDeadlineDeletions } from './readDeadlineDeletions';
import { useDeadlineEditor, type DeadlineEditorOptions } from './useDeadlineEditor';
import { WeightField } from './WeightField';

const KINDS = ['assignment', 'exam'] as const;
const limits = FIELD_LIMITS.deadline;

export function DeadlineEditor({
  children,
  ...options
}: DeadlineEditorOptions & { children?: ReactNode }): ReactElement {
  const { deadline } = options;
  const { t } = useTranslation('deadlines');
  const { database } = useSession();
  const { editor, due, presets } = useDeadlineEditor(options);
  const { values, setValues } = editor;
  const { control } = editor.form;

  async function deleteDeadline(deadlineId: string): Promise<void> {
    const deletions = await readDeadlineDeletions(database.orm, [deadlineId]);
    await editor.commitAndClose(await addImportExclusions(database.orm, deletions), t('deleted'));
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
        <WeightField
          control={control}
          name="weightText"
          label={t('editor.weight')}
          defaultWeight={DEFAULT_WEIGHTS[values.kind]}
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
            <ExamLengthRow
              value={values.durationMinutes ?? DEFAULT_EXAM_MINUTES}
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
