import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, joinSpoken } from '../../components/joinText';
import type { ReminderItem } from '../../domain/reminders/reminders';
import type { LocalDate } from '../../domain/time/localDate';
import { getDatePart, getTimePart } from '../../domain/time/localTime';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useSubjectLookup } from '../subjects/SubjectsProvider';

export const TYPE_LABEL_KEYS = {
  class: 'calendar:kinds.class',
  event: 'calendar:kinds.event',
  exam: 'deadlines:kind.exam',
  assignment: 'deadlines:kind.assignment',
  studyBlock: 'calendar:kinds.studyBlock',
  checkIn: 'reminders:kinds.checkIn',
} as const;

/** "Today" and "Tomorrow" in the text are relative to `displayDate`. */
type FormatReminder = (
  item: ReminderItem,
  displayDate: LocalDate,
) => { title: string; body: string };

/** The function's identity changes with the language and the subjects. */
export function useReminderFormatter(): FormatReminder {
  const { t } = useTranslation(['reminders', 'calendar', 'deadlines', 'mood']);
  const { formatRelativeDate, formatTime } = useFormatter();
  const getSubject = useSubjectLookup();

  return useCallback(
    ({ type, startsAt, hasTime, title, subjectId, location }, displayDate) => {
      if (type === 'checkIn') return { title: t('mood:question'), body: t('checkInMessage') };

      const subjectName = getSubject(subjectId).name;
      const startText = joinSpoken(
        formatRelativeDate(getDatePart(startsAt), displayDate, 'shortWeekdayDayMonth'),
        hasTime && formatTime(getTimePart(startsAt)),
      );
      const typeText =
        type !== 'class' &&
        type !== 'event' &&
        joinDetails(t(TYPE_LABEL_KEYS[type]), subjectId && subjectName);
      return { title: title ?? subjectName, body: joinDetails(startText, typeText, location) };
    },
    [formatRelativeDate, formatTime, getSubject, t],
  );
}
