import { useMemo, type ReactElement } from 'react';
import { summarizePlan } from '../../domain/revision/planStatus';
import { PlanEmptyState } from '../../features/revision/PlanEmptyState';
import { PlanFrame } from '../../features/revision/PlanFrame';
import { PlanSetup } from '../../features/revision/PlanSetup';
import { PlanView } from '../../features/revision/PlanView';
import { useRevisionData } from '../../features/revision/useRevisionData';

export function RevisionPlanScreen(): ReactElement {
  const data = useRevisionData();
  const summary = useMemo(() => data && summarizePlan(data), [data]);

  if (!data || !summary) return <PlanFrame />;
  if (summary.progressList.length === 0) return <PlanEmptyState />;
  if (!data.hasPlan) return <PlanSetup input={data} summary={summary} />;
  return <PlanView data={data} summary={summary} />;
}
