import type { StudyBlock } from '../../domain/records/records';
import { getTimePart } from '../../domain/time/localTime';
import { createTimeRange } from '../../domain/time/timeRange';
import { useFormatter } from '../../i18n/LocaleProvider';

/** Returns the function that formats the hours of a block: `16:00–16:45`. */
export function useBlockFormatter(): (block: StudyBlock) => string {
  const { formatTimeRange } = useFormatter();
  return ({ start, minutes }) => {
    const { startTime, endTime } = createTimeRange(getTimePart(start), minutes);
    return formatTimeRange(startTime, endTime);
  };
}
