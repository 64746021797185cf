import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { useAccount } from '../account/useAccount';
import { useSession } from './sessionContext';
import { useBackgroundSync } from './useSync';

/**
 * Runs background sync. After an existing account signs in, it holds `children` back for the first
 * attempt, so that the planner does not open empty. A normal launch never waits.
 */
export function SyncGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('auth');
  const { database } = useSession();
  const { hasCompletedSetup } = useAccount();
  const isFirstAttemptRunning = useBackgroundSync();
  const [isBlocking, setIsBlocking] = useState(database.isNew && hasCompletedSetup);

  if (isBlocking && !isFirstAttemptRunning) setIsBlocking(false);
  if (!isBlocking) return children;
  return (
    <ScreenFrame>
      <EmptyState title={t('firstSync')} />
    </ScreenFrame>
  );
}
