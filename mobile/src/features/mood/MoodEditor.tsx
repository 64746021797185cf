import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/form/FormTextField';
import { ValidationMessage } from '../../components/form/ValidationMessage';
import { EditorLayout } from '../../components/layout/EditorLayout';
import { deleteRecord, saveRecord } from '../../domain/records/changes';
import { FIELD_LIMITS } from '../../domain/records/fieldRules.generated';
import type { Mood } from '../../domain/records/records';
import type { LocalDate } from '../../domain/time/localDate';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useEditor } from '../data/useEditor';
import { MoodPicker } from './MoodPicker';

type MoodValues = { score: number | null; note: string };

type MoodEditorProps = { date: LocalDate; mood: Mood | null; focusesNote?: boolean };

export function MoodEditor({ date, mood, focusesNote }: MoodEditorProps): ReactElement {
  const { t } = useTranslation('mood');
  const { formatDate } = useFormatter();

  const editor = useEditor<MoodValues>({
    defaultValues: { score: mood?.score ?? null, note: mood?.note ?? '' },
    buildChanges: ({ score, note }) =>
      score === null
        ? null
        : [saveRecord('mood', { id: date, date, score, note: note.trim() || null }, mood)],
  });
  const { control } = editor.form;
  const { field: scoreField, fieldState: scoreState } = useController({
    control,
    name: 'score',
    rules: { required: t('editor.scoreRequired') },
  });

  function deleteMood(): void {
    void editor.commitAndClose([deleteRecord('mood', date)], t('editor.deleted'));
  }

  return (
    <EditorLayout
      title={upperFirst(formatDate(date))}
      editor={editor}
      onDelete={mood ? deleteMood : undefined}
    >
      <Card>
        <MoodPicker score={scoreField.value} onChange={scoreField.onChange} />
      </Card>
      <ValidationMessage message={scoreState.error?.message} />
      <FormTextField
        control={control}
        name="note"
        label={t('editor.note')}
        placeholder={t('editor.notePlaceholder')}
        maxLength={FIELD_LIMITS.mood.note.maxLength}
        autoFocus={focusesNote}
        multiline
      />
    </EditorLayout>
  );
}
