import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../components/overlay/PromptProvider';
import type { PermissionStatus } from '../../services/permission';
import { useServices } from '../../services/ServicesContext';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

/** `undefined` until read. It is read again on foreground, since the system settings can change it. */
export function useNotificationPermission(): PermissionStatus | undefined {
  const { push } = useServices();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => push.getPermission(),
    refetchOnWindowFocus: 'always',
  }).data;
}

/**
 * Returns the function that shows `explanation`, one line, and then the system dialog if the user
 * continues. It shows nothing once the permission is decided, and resolves with whether it is
 * granted. Omit `explanation` only where the screen already gives one.
 */
export function useRequestNotificationPermission(): (explanation?: string) => Promise<boolean> {
  const { t } = useTranslation(['notifications', 'common']);
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { requestConfirmation } = usePrompts();

  return async (explanation) => {
    const permission = await push.getPermission();
    if (permission !== 'undetermined') return permission === 'granted';

    const isConfirmed =
      explanation === undefined ||
      (await requestConfirmation({
        title: t('requestTitle'),
        message: explanation,
        confirmLabel: t('common:actions.continue'),
        cancelLabel: t('common:actions.notNow'),
      }));
    if (!isConfirmed) return false;

    const answer = await push.register();
    await queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY });
    return answer === 'granted';
  };
}
