import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components/overlay/SnackbarProvider';
import type { Orm } from '../../database/openDatabase';
import type { Change } from '../../domain/records/changes';
import { useServices } from '../../services/ServicesContext';
import { useCommitChanges } from '../data/useCommitChanges';
import { useSession } from '../session/sessionContext';

type ImportCommit = {
  buildChanges: (orm: Orm) => Change[] | Promise<Change[]>;
  undoMessage: string;
  onStored: () => void;
};

/** Stores an import in one transaction with Undo, once for a double tap. */
export function useImportCommit(): {
  commitImport: (commit: ImportCommit) => void;
  isSaving: boolean;
} {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { orm } = useSession().database;
  const commitChanges = useCommitChanges();
  const showSnackbar = useSnackbar();
  const isLocked = useRef(false);

  const { mutate, isPending } = useMutation({
    mutationFn: async ({ buildChanges, undoMessage }: ImportCommit) => {
      // Lets the pending state render before thousands of records occupy the thread.
      await new Promise((resolve) => setTimeout(resolve));
      return commitChanges(await buildChanges(orm), { undoMessage });
    },
    onError: () => showSnackbar({ message: t('error.notSaved') }),
  });

  function commitImport(commit: ImportCommit): void {
    if (isLocked.current) return;
    isLocked.current = true;
    mutate(commit, {
      // This does not run if the user has left the screen in the meantime.
      onSettled: (isStored = false) => {
        isLocked.current = isStored;
        if (!isStored) return;
        haptics.playEffect('success');
        commit.onStored();
      },
    });
  }

  return { commitImport, isSaving: isPending };
}
