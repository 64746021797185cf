import { daysInYear } from 'date-fns/constants';
import ICAL from 'ical.js';
import { IMPORT_LIMITS, ImportError } from '../importError';
import { MILLISECONDS_PER_DAY, parseDateValue, type WallTime } from './wallTime';

const SUPPORTED_FREQUENCIES = ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'];

/** The longest gap of a satisfiable rule: that between two leap days. */
const MAX_YEARS_WITHOUT_MATCH = 4;

type RuleContext = {
  start: WallTime;
  /** The exclusive end of a rule that has neither COUNT nor UNTIL. */
  defaultEnd: WallTime;
  /** Compares an occurrence with an UNTIL that is given in UTC. */
  isAfterInstant: (wallTime: WallTime, instantMs: number) => boolean;
};

/** The base class searches forever for a rule that never matches, such as 30 February. */
class BoundedIterator extends ICAL.RecurIterator {
  lastMatchYear?: number;

  override increment_monthday(dayCount: number): void {
    this.assertNearLastMatch(dayCount / daysInYear);
    super.increment_monthday(dayCount);
  }

  override increment_year(yearCount: number): void {
    this.assertNearLastMatch(yearCount);
    super.increment_year(yearCount);
  }

  private assertNearLastMatch(stepYears: number): void {
    const gapYears = this.last.year + stepYears - (this.lastMatchYear ?? this.dtstart.year);
    if (stepYears <= 0 || gapYears > MAX_YEARS_WITHOUT_MATCH) {
      throw new RangeError(`rule ${this.rule} has no match in ${MAX_YEARS_WITHOUT_MATCH} years`);
    }
  }
}

function* iterateRule(rule: ICAL.Recur, start: WallTime): Generator<WallTime> {
  const { BYMINUTE = [], BYSECOND = [], BYMONTH } = rule.parts;
  if (!SUPPORTED_FREQUENCIES.includes(rule.freq) || BYMINUTE.length > 1 || BYSECOND.length > 1) {
    throw new RangeError(`rule must repeat by day, week, month or year, received ${rule}`);
  }
  if ((rule.count ?? 0) > IMPORT_LIMITS.occurrences) throw new ImportError('tooManyOccurrences');

  const dtstart = ICAL.Time.fromJSDate(new Date(start), true);
  const iterator = new BoundedIterator({ rule, dtstart });
  for (let time = iterator.next(); time; time = iterator.next()) {
    // In a yearly rule, ical.js rolls a day that the month lacks over into the next month.
    if (BYMONTH && !BYMONTH.includes(time.month)) continue;
    iterator.lastMatchYear = time.year;
    yield Date.UTC(time.year, time.month - 1, time.day, time.hour, time.minute, time.second);
  }
}

/** Returns the starts that a jCal RRULE value generates, in the zone of `start`. */
export function expandRule(
  ruleValue: unknown,
  { start, defaultEnd, isAfterInstant }: RuleContext,
): WallTime[] {
  // The iterator runs without a zone, so UNTIL is applied here.
  const { until: untilValue, ...ruleParts } = ruleValue as Record<string, unknown>;
  const rule = ICAL.Recur.fromData(ruleParts);
  const until = untilValue ? parseDateValue(untilValue) : null;

  function isPastEnd(wallTime: WallTime): boolean {
    if (!until) return !rule.count && wallTime >= defaultEnd;
    if (until.isDate) return wallTime >= until.wallTime + MILLISECONDS_PER_DAY;
    return until.isUtc ? isAfterInstant(wallTime, until.wallTime) : wallTime > until.wallTime;
  }

  const starts: WallTime[] = [];
  for (const wallTime of iterateRule(rule, start)) {
    if (isPastEnd(wallTime)) break;
    starts.push(wallTime);
    if (starts.length > IMPORT_LIMITS.occurrences) throw new ImportError('tooManyOccurrences');
  }
  return starts;
}
