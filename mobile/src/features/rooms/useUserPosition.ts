import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../components/overlay/PromptProvider';
import { useSnackbar } from '../../components/overlay/SnackbarProvider';
import type { Position } from '../../domain/map/projection';
import { useServices } from '../../services/ServicesContext';

const POSITION_QUERY_KEY = ['userPosition'];
const POSITION_STALE_TIME_MS = 60_000;

/** Never asks for the permission. It is null without it, and until a position arrives. */
export function useUserPosition(): Position | null {
  const { location } = useServices();
  const { data: position } = useQuery({
    queryKey: POSITION_QUERY_KEY,
    queryFn: async () =>
      (await location.getPermission()) === 'granted' ? location.getCurrentPosition() : null,
    staleTime: POSITION_STALE_TIME_MS,
    refetchOnWindowFocus: 'always',
  });
  return position ?? null;
}

/** The returned function explains before the system dialog, and resolves with whether it is granted. */
function useRequestLocationPermission(): () => Promise<boolean> {
  const { t } = useTranslation(['rooms', 'common', 'notifications']);
  const { location, push } = useServices();
  const { requestConfirmation } = usePrompts();
  const cancelLabel = t('common:actions.notNow');

  async function offerSystemSettings(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('location.deniedTitle'),
      message: t('location.deniedMessage'),
      confirmLabel: t('notifications:openSettings'),
      cancelLabel,
    });
    if (isConfirmed) await push.openSystemSettings();
  }

  return async () => {
    const permission = await location.getPermission();
    if (permission === 'denied') await offerSystemSettings();
    if (permission !== 'undetermined') return permission === 'granted';

    const isConfirmed = await requestConfirmation({
      title: t('location.requestTitle'),
      message: t('location.requestMessage'),
      confirmLabel: t('common:actions.continue'),
      cancelLabel,
    });
    return isConfirmed && (await location.requestPermission()) === 'granted';
  };
}

/** Reads the position on request, asking for the permission if needed. A timeout shows a snackbar. */
export function useLocateUser(onLocated: (position: Position) => void): {
  locateUser: () => Promise<void>;
  isLocating: boolean;
} {
  const { t } = useTranslation('rooms');
  const { location } = useServices();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  const requestPermission = useRequestLocationPermission();
  const { mutate, isPending } = useMutation({ mutationFn: () => location.getCurrentPosition() });

  function handleResult(position: Position | null): void {
    queryClient.setQueryData(POSITION_QUERY_KEY, position);
    if (position) onLocated(position);
    else showSnackbar({ message: t('location.unavailable') });
  }

  return {
    isLocating: isPending,
    locateUser: async () => {
      if (await requestPermission()) mutate(undefined, { onSuccess: handleResult });
    },
  };
}
