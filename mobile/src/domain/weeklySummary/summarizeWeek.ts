import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import { findMostFrequentLevel, toMoodLevel, type MoodLevel } from '../mood/moodLevels';
import type { FocusSession, Habit, HabitLog, Mood, Sleep } from '../records/records';
import { calculateAverageMinutes } from '../sleep/sleepAverages';
import { calculateSleepMinutes } from '../sleep/sleepTimes';
import { listDates, toLocalDate, type DateRange, type LocalDate } from '../time/localDate';

/** Every habit, and the other records of one week. */
export type WeekRecords = {
  focusSessions: FocusSession[];
  sleeps: Sleep[];
  moods: Mood[];
  habits: Habit[];
  habitLogs: HabitLog[];
};

export type DaySummary = {
  date: LocalDate;
  focusMinutes: number;
  sleepMinutes: number;
  moodLevel: MoodLevel | null;
  habitLogCount: number;
};

export type WeeklySummary = {
  isEmpty: boolean;
  days: DaySummary[];
  focus: { totalMinutes: number; sessionCount: number; peakDate: LocalDate | null };
  sleep: { averageMinutes: number | null; nightCount: number; peakDate: LocalDate | null };
  mood: { mostFrequentLevel: MoodLevel | 'mixed' | null; entryCount: number };
  /** Only the habits that have a log in the week. */
  loggedHabits: { habit: Habit; logCount: number }[];
};

function summarizeDay(date: LocalDate, records: WeekRecords): DaySummary {
  const sleep = records.sleeps.find((record) => record.date === date);
  const mood = records.moods.find((record) => record.date === date);
  const sessions = records.focusSessions.filter(
    ({ startedAt }) => toLocalDate(new Date(startedAt)) === date,
  );
  return {
    date,
    focusMinutes: sumBy(sessions, 'minutes'),
    sleepMinutes: sleep ? calculateSleepMinutes(sleep) : 0,
    moodLevel: mood ? toMoodLevel(mood.score) : null,
    habitLogCount: records.habitLogs.filter((log) => log.date === date).length,
  };
}

/** Returns `null` unless at least two days have a value and exactly one has the maximum. */
function findPeakDate(
  days: DaySummary[],
  field: 'focusMinutes' | 'sleepMinutes',
): LocalDate | null {
  const recordedDays = days.filter((day) => day[field] > 0);
  const [first, second] = orderBy(recordedDays, field, 'desc');
  return first && second && first[field] > second[field] ? first.date : null;
}

export function summarizeWeek(week: DateRange, records: WeekRecords): WeeklySummary {
  const { focusSessions, sleeps, moods, habits } = records;
  // A log from another device can outlive its deleted habit.
  const habitIds = new Set(habits.map(({ id }) => id));
  const habitLogs = records.habitLogs.filter(({ habitId }) => habitIds.has(habitId));
  const days = listDates(week).map((date) => summarizeDay(date, { ...records, habitLogs }));

  return {
    isEmpty: [focusSessions, sleeps, moods, habitLogs].every(({ length }) => length === 0),
    days,
    focus: {
      totalMinutes: sumBy(focusSessions, 'minutes'),
      sessionCount: focusSessions.length,
      peakDate: findPeakDate(days, 'focusMinutes'),
    },
    sleep: {
      averageMinutes: calculateAverageMinutes(sleeps),
      nightCount: sleeps.length,
      peakDate: findPeakDate(days, 'sleepMinutes'),
    },
    mood: { mostFrequentLevel: findMostFrequentLevel(moods), entryCount: moods.length },
    loggedHabits: habits
      .map((habit) => ({
        habit,
        logCount: habitLogs.filter(({ habitId }) => habitId === habit.id).length,
      }))
      .filter(({ logCount }) => logCount > 0),
  };
}
