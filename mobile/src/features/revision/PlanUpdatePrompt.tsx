import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { PromptCard } from '../../components/PromptCard';
import { buildPlanChanges } from '../../domain/revision/buildRevisionPlan';
import { summarizePlan } from '../../domain/revision/planStatus';
import { useToday } from '../../services/useClock';
import { useCommitChanges } from '../data/useCommitChanges';
import { useEntitlement } from '../plus/useEntitlement';
import { useRevisionData } from './useRevisionData';
import { usePlanBlocks } from './useStudyBlocks';

function OutdatedPlanCard(): ReactElement | null {
  const { t } = useTranslation('revision');
  const commitChanges = useCommitChanges();
  const data = useRevisionData();
  const status = useMemo(() => data && summarizePlan(data).status, [data]);
  if (!data?.hasPlan || status !== 'outdated') return null;

  return (
    <PromptCard
      title={t('status.outdated')}
      subtitle={t('title')}
      leading={<IconTile icon={RefreshCw} />}
      action={{
        label: t('update.action'),
        onPress: () => commitChanges(buildPlanChanges(data), { undoMessage: t('update.done') }),
      }}
    />
  );
}

/** Offers the plan's update outside its screen. It reads the plan only after a missed day. */
export const PlanUpdatePrompt = memo(function PlanUpdatePrompt(): ReactElement | null {
  const today = useToday();
  const { plus } = useEntitlement();
  const hasMissedDay = usePlanBlocks()?.some(({ done, start }) => !done && start < today);
  return plus && hasMissedDay ? <OutdatedPlanCard /> : null;
});
