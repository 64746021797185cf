import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DurationStepperRow } from '../../components/form/DurationStepperRow';
import { EditorLayout } from '../../components/layout/EditorLayout';
import { ListCard } from '../../components/ListCard';
import { MAX_TIMER_MINUTES } from '../../domain/focus/timer';
import { deleteRecord, saveRecord } from '../../domain/records/changes';
import type { FocusSession } from '../../domain/records/records';
import { useEditor } from '../data/useEditor';
import { SubjectPicker } from '../subjects/SubjectPicker';

const STEP_MINUTES = 5;

export function FocusSessionEditor({ session }: { session: FocusSession }): ReactElement {
  const { t } = useTranslation('focus');
  const editor = useEditor<FocusSession>({
    defaultValues: session,
    buildChanges: (values) => [saveRecord('focusSession', values, session)],
  });
  const { values, setValues } = editor;

  function deleteSession(): Promise<void> {
    return editor.commitAndClose([deleteRecord('focusSession', session.id)], t('sessions.deleted'));
  }

  return (
    <EditorLayout title={t('sessions.editTitle')} editor={editor} onDelete={deleteSession}>
      <ListCard>
        <DurationStepperRow
          title={t('setup.length')}
          value={values.minutes}
          minimum={STEP_MINUTES}
          maximum={MAX_TIMER_MINUTES}
          step={STEP_MINUTES}
          onChange={(minutes) => setValues({ minutes })}
        />
      </ListCard>
      <SubjectPicker value={values.subjectId} onChange={(subjectId) => setValues({ subjectId })} />
    </EditorLayout>
  );
}
