import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { usePrompts } from '../../components/overlay/PromptProvider';
import { useSnackbar } from '../../components/overlay/SnackbarProvider';
import { Section } from '../../components/Section';
import { Spinner } from '../../components/Spinner';
import { ExpiredTokenNotice } from '../auth/ExpiredTokenNotice';
import { useDeleteAccount, useSignOut } from '../auth/useAuth';
import { localAvatarPreference } from '../avatar/localAvatar';
import { useEntitlement } from '../plus/useEntitlement';
import { usePreference } from '../preferences/usePreference';
import { translateRequestError } from '../session/translateRequestError';
import { useSyncStatus } from '../session/useSync';
import { SyncStatusRow } from './SyncStatusRow';

export function AccountSection(): ReactElement {
  const { t } = useTranslation('settings');
  const { requestConfirmation } = usePrompts();
  const showSnackbar = useSnackbar();
  const isSubscribed = useEntitlement().source === 'store';
  const syncStatus = useSyncStatus();
  const [localAvatar] = usePreference(localAvatarPreference);
  const signOut = useSignOut();
  const accountDeletion = useDeleteAccount();

  async function confirmSignOut(): Promise<void> {
    if (!syncStatus) return;
    const count = syncStatus.pendingChangeCount + Number(localAvatar.isPending);
    const isConfirmed =
      count === 0 ||
      (await requestConfirmation({
        title: t('signOut.title'),
        message: t('signOut.message', { count }),
        confirmLabel: t('signOut.confirm'),
        cancelLabel: t('signOut.cancel'),
      }));
    if (isConfirmed) await signOut();
  }

  async function confirmDeletion(): Promise<void> {
    const message = t('deleteAccount.message');
    const isConfirmed = await requestConfirmation({
      title: t('deleteAccount.title'),
      message: isSubscribed ? `${message} ${t('deleteAccount.subscription')}` : message,
      confirmLabel: t('deleteAccount.confirm'),
      cancelLabel: t('deleteAccount.cancel'),
    });
    if (!isConfirmed) return;
    accountDeletion.mutate(undefined, {
      onError: (error) => showSnackbar({ message: translateRequestError(error) ?? '' }),
    });
  }

  return (
    <Section title={t('account')}>
      <ExpiredTokenNotice />
      <ListCard>
        <SyncStatusRow />
        <ListRow
          title={t('signOut.label')}
          leading={<IconTile icon={LogOut} tint="neutral" />}
          onPress={confirmSignOut}
        />
        <ListRow
          title={t('deleteAccount.label')}
          leading={<IconTile icon={Trash} tint="neutral" />}
          trailing={accountDeletion.isPending && <Spinner />}
          onPress={confirmDeletion}
        />
      </ListCard>
    </Section>
  );
}
