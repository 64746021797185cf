import type { ReactElement } from 'react';
import { PlanSettingsEditor } from '../../features/revision/PlanSettingsEditor';
import { useRevisionData } from '../../features/revision/useRevisionData';

export function RevisionSettingsScreen(): ReactElement | null {
  const data = useRevisionData();
  return data ? <PlanSettingsEditor input={data} /> : null;
}
