import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components/overlay/SnackbarProvider';
import { formatCalendarFile } from '../../domain/export/formatCalendarFile';
import { listPlannerEntries } from '../../domain/export/listPlannerEntries';
import { toLocalDate } from '../../domain/time/localDate';
import type { TextFile } from '../../services/files';
import { useServices } from '../../services/ServicesContext';
import { useAccount } from '../account/useAccount';
import { useSession } from '../session/sessionContext';
import { readAllRecords, readPlanner } from './exportQueries';

export type ExportType = 'calendar' | 'data';

const DATA_FILE_HEADER = { format: 'dogear-export', version: 1 };

export function useExport(): {
  shareExport: (exportType: ExportType) => void;
  pendingType: ExportType | null;
} {
  const { t } = useTranslation(['export', 'calendarImport']);
  const { clock, files } = useServices();
  const { orm } = useSession().database;
  const account = useAccount();
  const showSnackbar = useSnackbar();

  /** Resolves with `null` for an empty planner. */
  async function buildCalendarFile(now: Date): Promise<TextFile | null> {
    const entries = listPlannerEntries(await readPlanner(orm), t('calendarImport:kind.class'));
    if (entries.length === 0) return null;
    return {
      name: `dogear-${toLocalDate(now)}.ics`,
      mimeType: 'text/calendar',
      text: formatCalendarFile(entries, now),
    };
  }

  async function buildDataFile(now: Date): Promise<TextFile> {
    const records = await readAllRecords(orm);
    return {
      name: `dogear-${toLocalDate(now)}.json`,
      mimeType: 'application/json',
      text: JSON.stringify({ ...DATA_FILE_HEADER, exportedAt: now, account, records }, null, 2),
    };
  }

  const { mutate, isPending, variables } = useMutation({
    mutationFn: async (exportType: ExportType) => {
      const buildFile = exportType === 'calendar' ? buildCalendarFile : buildDataFile;
      const file = await buildFile(clock.getNow());
      if (file) await files.shareFile(file);
      else showSnackbar({ message: t('emptyCalendar') });
    },
    onError: () => showSnackbar({ message: t('notShared') }),
  });

  function shareExport(exportType: ExportType): void {
    if (!isPending) mutate(exportType);
  }

  return { shareExport, pendingType: isPending ? variables : null };
}
