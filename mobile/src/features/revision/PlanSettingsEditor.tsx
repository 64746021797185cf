import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorLayout } from '../../components/layout/EditorLayout';
import { buildSettingsChanges } from '../../domain/revision/buildRevisionPlan';
import type { PlanSettings, RevisionInput } from '../../domain/revision/revisionInput';
import { useEditor } from '../data/useEditor';
import { PlanSettingsFields } from './PlanSettingsFields';

export function PlanSettingsEditor({ input }: { input: RevisionInput }): ReactElement {
  const { t } = useTranslation('revision');
  const editor = useEditor<PlanSettings>({
    defaultValues: input.settings,
    buildChanges: (settings) => buildSettingsChanges(input, settings),
  });

  return (
    <EditorLayout title={t('settings.title')} editor={editor} saveLabel={t('settings.save')}>
      <PlanSettingsFields input={input} value={editor.values} onChange={editor.setValues} />
    </EditorLayout>
  );
}
