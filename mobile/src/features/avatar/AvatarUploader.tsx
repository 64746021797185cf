import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components/overlay/SnackbarProvider';
import type { Images } from '../../services/images';
import { useServices } from '../../services/ServicesContext';
import type { AppStore } from '../../store/createStore';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { useSession } from '../session/sessionContext';
import { useApiClient } from '../session/useApiClient';
import { useSyncStatus } from '../session/useSync';
import { deleteImageIfUnused, selectLocalAvatar } from './localAvatar';
import { sendPendingAvatar } from './sendPendingAvatar';

/** Also deletes a draft that was left when the process ended with the editor open. */
async function deleteUnusedImages(images: Images, store: AppStore): Promise<void> {
  for (const fileName of await images.listFileNames()) {
    await deleteImageIfUnused(images, store, fileName);
  }
}

/** Tries on mount and after each completed sync, so it shares the triggers and backoff of sync. */
function PendingAvatarSender(): null {
  const { t } = useTranslation('avatar');
  const { images } = useServices();
  const { requestSync } = useSession();
  const apiClient = useApiClient();
  const store = useAppStore();
  const showSnackbar = useSnackbar();
  const lastSyncedAt = useSyncStatus()?.lastSyncedAt;

  const { mutate: sendAvatar } = useMutation({
    // Mutations of one scope run in sequence.
    scope: { id: 'avatar' },
    mutationFn: () => sendPendingAvatar({ apiClient, images, store }),
    onSuccess: ({ isDiscarded }) => {
      if (isDiscarded) showSnackbar({ message: t('unusable') });
      else requestSync();
    },
  });

  useEffect(() => sendAvatar(), [lastSyncedAt, sendAvatar]);
  return null;
}

/** Sends a pending avatar change, and deletes the local file once it is replaced or signed out. */
export function AvatarUploader(): ReactElement | null {
  const { fileName, isPending } = useAppSelector(selectLocalAvatar);
  const { images } = useServices();
  const store = useAppStore();

  useEffect(() => () => void deleteUnusedImages(images, store), [fileName, images, store]);

  return isPending ? <PendingAvatarSender key={fileName} /> : null;
}
