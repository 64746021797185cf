import { isNotNull } from 'drizzle-orm';
import { useTranslation } from 'react-i18next';
import type { Orm } from '../../../database/openDatabase';
import {
  calendarEvents,
  deadlines,
  importExclusions,
} from '../../../database/tables/planner.tables';
import { EXPORT_UID_SUFFIX, listPlannerEntries } from '../../../domain/export/listPlannerEntries';
import type { CalendarEntry } from '../../../domain/import/calendar/calendarEntry';
import { ImportError } from '../../../domain/import/importError';
import { createCalendarTask } from '../../../domain/import/parseCalendarFile';
import { buildImportPlan, type ImportPlan } from '../../../domain/import/plan/buildImportPlan';
import {
  toExcludedRecord,
  toImportedRecord,
  type ImportedRecord,
} from '../../../domain/import/plan/importedRecords';
import { useServices } from '../../../services/ServicesContext';
import { readPlanner } from '../../export/exportQueries';
import { useSubjects } from '../../subjects/SubjectsProvider';
import { readDocumentText } from '../readDocumentText';
import { useImportPreview, type PreviewState } from '../useImportPreview';
import type { ImportDocument } from '../usePickedDocument';

export type CalendarPreview = {
  document: ImportDocument;
  plan: ImportPlan;
  skippedCount: number;
  unknownZoneIds: string[];
};

async function readImportedRecords(orm: Orm): Promise<ImportedRecord[]> {
  const [eventRows, deadlineRows] = await Promise.all([
    orm.select().from(calendarEvents).where(isNotNull(calendarEvents.importSource)),
    orm.select().from(deadlines).where(isNotNull(deadlines.importSource)),
  ]);
  return [...eventRows, ...deadlineRows].map(toImportedRecord);
}

/** Drops the entries that were exported from this planner and are still in it. */
async function removeOwnEntries(orm: Orm, entries: CalendarEntry[]): Promise<CalendarEntry[]> {
  if (!entries.some(({ uid }) => uid.endsWith(EXPORT_UID_SUFFIX))) return entries;
  const ownUids = new Set(listPlannerEntries(await readPlanner(orm), '').map(({ uid }) => uid));
  return entries.filter(({ uid }) => !ownUids.has(uid));
}

export function useCalendarPreview(document: ImportDocument | null): PreviewState<CalendarPreview> {
  const { t } = useTranslation('calendarImport');
  const { generateId, localization } = useServices();
  const subjects = useSubjects();

  return useImportPreview(
    [document?.id],
    document &&
      (async ({ orm, runInSlices }) => {
        const text = await readDocumentText(document);
        const { entries: fileEntries, ...findings } = await runInSlices(
          createCalendarTask(text, localization.getSettings()),
        );
        if (fileEntries.length === 0) {
          throw new ImportError(findings.skippedCount > 0 ? 'noReadableEntries' : 'noEntries');
        }
        const entries = await removeOwnEntries(orm, fileEntries);
        if (entries.length === 0) throw new ImportError('ownExport');

        const excludedRecords = (await orm.select().from(importExclusions)).map(toExcludedRecord);
        const plan = buildImportPlan(
          entries.map((entry) => ({ ...entry, title: entry.title || t('untitled') })),
          { subjects, records: await readImportedRecords(orm), excludedRecords, generateId },
        );
        return { document, plan, ...findings };
      }),
  );
}
