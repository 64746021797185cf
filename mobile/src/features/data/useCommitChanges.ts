import { useQueryClient } from '@tanstack/react-query';
import { createContext, useCallback, useContext } from 'react';
import { useSnackbar } from '../../components/overlay/SnackbarProvider';
import { commitChanges } from '../../database/commitChanges';
import type { Change } from '../../domain/records/changes';
import { i18n } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { useSession } from '../session/sessionContext';
import { invalidateDatabaseQueries } from './useDatabaseQuery';

export type CommitOptions = {
  /** Shows this text in a snackbar with Undo. */
  undoMessage?: string;
  /** Replaces the snackbar that reports a rejected write. */
  onError?: () => void;
};

/** Resolves with whether the changes were stored. A rejected write is reported to the user. */
export type CommitChanges = (changes: Change[], options?: CommitOptions) => Promise<boolean>;

/** Holds, on a read-only screen, the function that runs in place of any write. */
export const BlockedWriteContext = createContext<(() => void) | null>(null);

export function useCommitChanges(): CommitChanges {
  const { clock } = useServices();
  const { database, requestSync } = useSession();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  const onBlockedWrite = useContext(BlockedWriteContext);

  return useCallback(
    async function commitAndRefresh(
      changes: Change[],
      { undoMessage, onError }: CommitOptions = {},
    ) {
      if (onBlockedWrite) {
        onBlockedWrite();
        return false;
      }

      let inverseChanges: Change[];
      try {
        inverseChanges = await commitChanges(database, changes, clock.getNow());
      } catch (error) {
        console.warn('commitChanges rejected', (error as Error).cause ?? error);
        if (onError) onError();
        else showSnackbar({ message: i18n.t('error.notSaved') });
        return false;
      }

      requestSync();
      await invalidateDatabaseQueries(queryClient, [
        ...changes.map((change) => change.entityType),
        'syncStatus',
      ]);
      if (undoMessage) {
        showSnackbar({
          message: undoMessage,
          action: {
            label: i18n.t('actions.undo'),
            onPress: () => commitAndRefresh(inverseChanges),
          },
        });
      }
      return true;
    },
    [clock, database, onBlockedWrite, queryClient, requestSync, showSnackbar],
  );
}
