import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorLayout } from '../../components/layout/EditorLayout';
import { parseScore } from '../../domain/grades/parseScore';
import { updateRecord, type Change } from '../../domain/records/changes';
import type { Subject } from '../../domain/records/records';
import { useEditor } from '../data/useEditor';
import { ScoreField } from './ScoreField';

export function TargetGradeEditor({ subject }: { subject: Subject }): ReactElement {
  const { t } = useTranslation('grades');

  function buildTargetChanges(targetGrade: number | null): Change[] {
    return [updateRecord('subject', subject.id, { targetGrade })];
  }

  const editor = useEditor({
    defaultValues: { targetText: String(subject.targetGrade ?? '') },
    buildChanges: ({ targetText }) => buildTargetChanges(parseScore(targetText)),
  });

  function removeTarget(): Promise<void> {
    return editor.commitAndClose(buildTargetChanges(null), t('targetEditor.removed'));
  }

  return (
    <EditorLayout
      title={t('targetEditor.title', { name: subject.name })}
      editor={editor}
      onDelete={subject.targetGrade === null ? undefined : removeTarget}
    >
      <ScoreField
        control={editor.form.control}
        name="targetText"
        label={t('targetEditor.label')}
        autoFocus
      />
    </EditorLayout>
  );
}
