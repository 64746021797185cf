import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HighlightCard } from '../../components/HighlightCard';
import { StackScreen } from '../../components/layout/StackScreen';
import { buildSettingsChanges } from '../../domain/revision/buildRevisionPlan';
import type { PlanSummary } from '../../domain/revision/planStatus';
import type { RevisionInput } from '../../domain/revision/revisionInput';
import { useCommitChanges } from '../data/useCommitChanges';
import { PlanSettingsFields } from './PlanSettingsFields';
import { ProgressList } from './ProgressList';

/** The plan screen before the first plan is built. */
export function PlanSetup({
  input,
  summary,
}: {
  input: RevisionInput;
  summary: PlanSummary;
}): ReactElement {
  const { t } = useTranslation('revision');
  const commitChanges = useCommitChanges();
  const [settings, setSettings] = useState(input.settings);

  return (
    <StackScreen
      title={t('title')}
      footer={
        <Button
          label={t('setup.action')}
          onPress={() => commitChanges(buildSettingsChanges(input, settings))}
        />
      }
    >
      <HighlightCard overline={t('setup.overline')}>
        <AppText variant="title">{t('setup.title')}</AppText>
        <AppText variant="caption">{t('setup.message')}</AppText>
      </HighlightCard>
      <PlanSettingsFields
        input={input}
        value={settings}
        onChange={(changedSettings) => setSettings({ ...settings, ...changedSettings })}
      />
      <ProgressList progressList={summary.progressList} />
    </StackScreen>
  );
}
