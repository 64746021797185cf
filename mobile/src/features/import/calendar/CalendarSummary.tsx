import sortBy from 'lodash/sortBy';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../components/joinText';
import { hasOverlongText } from '../../../domain/import/plan/buildImportChanges';
import { FIELD_LIMITS } from '../../../domain/records/fieldRules.generated';
import { ImportSummary } from '../ImportSummary';
import type { CalendarPreview } from './useCalendarPreview';
import { useEntryFormatter } from './useEntryFormatter';

const REPLACEMENT_CHARACTER = '\uFFFD';

export const CalendarSummary = memo(function CalendarSummary({
  document,
  plan,
  skippedCount,
  unknownZoneIds,
}: CalendarPreview): ReactElement {
  const { t } = useTranslation('calendarImport');
  const { formatPeriod } = useEntryFormatter();
  const entries = sortBy(
    plan.groups.flatMap((group) => group.entries),
    'startAt',
  );
  const shortenedCount = entries.filter(hasOverlongText).length;
  const hasUndecodedText = entries.some(({ title, location }) =>
    (title + location).includes(REPLACEMENT_CHARACTER),
  );

  return (
    <ImportSummary
      overline={t('summary.heading')}
      headline={t('entryCount', { count: entries.length })}
      detail={joinDetails(formatPeriod(entries, 'shortDayMonthYear'), document.name)}
      notes={[
        plan.matches.size > 0 && t('summary.known', { count: plan.matches.size }),
        plan.exclusions.size > 0 && t('summary.excluded', { count: plan.exclusions.size }),
        skippedCount > 0 && t('summary.skipped', { count: skippedCount }),
        shortenedCount > 0 &&
          t('summary.shortened', { count: shortenedCount, ...FIELD_LIMITS.calendarEvent.title }),
        unknownZoneIds.length > 0 && t('summary.unknownZone', { zone: unknownZoneIds[0] }),
        hasUndecodedText && t('summary.undecoded'),
      ]}
    />
  );
});
