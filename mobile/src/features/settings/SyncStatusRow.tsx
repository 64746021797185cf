import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { joinDetails, joinSpoken } from '../../components/joinText';
import { ListRow } from '../../components/ListRow';
import { toLocalDate } from '../../domain/time/localDate';
import { toLocalTime } from '../../domain/time/localTime';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useToday } from '../../services/useClock';
import { useSession } from '../session/sessionContext';
import { useSyncStatus } from '../session/useSync';

export function SyncStatusRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { formatRelativeDate, formatTime } = useFormatter();
  const today = useToday();
  const { requestSync } = useSession();
  const status = useSyncStatus();

  function formatSyncTime(instant: Date): string {
    return joinSpoken(
      formatRelativeDate(toLocalDate(instant), today),
      formatTime(toLocalTime(instant)),
    );
  }

  return (
    <ListRow
      title={t('sync.lastSynced')}
      subtitle={
        status &&
        joinDetails(
          status.lastSyncedAt ? formatSyncTime(new Date(status.lastSyncedAt)) : t('sync.never'),
          status.pendingChangeCount > 0 && t('sync.pending', { count: status.pendingChangeCount }),
        )
      }
      leading={<IconTile icon={Cloud} tint="neutral" />}
      trailingControl={
        <IconButton
          variant="plain"
          icon={RefreshCw}
          label={t('sync.syncNow')}
          onPress={requestSync}
        />
      }
    />
  );
}
