import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { HighlightCard } from '../../components/HighlightCard';
import { joinSpoken } from '../../components/joinText';
import { selectUpcomingReminders, type DerivedReminder } from '../../domain/reminders/reminders';
import { getDatePart, getTimePart } from '../../domain/time/localTime';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useNow } from '../../services/useClock';
import { useReminderFormatter } from './useReminderFormatter';

export function NextReminderCard({ reminders }: { reminders: DerivedReminder[] }): ReactElement {
  const { t } = useTranslation('reminders');
  const { formatRelativeDate, formatTime } = useFormatter();
  const formatReminder = useReminderFormatter();
  const now = useNow();
  const today = getDatePart(now);
  const [reminder] = selectUpcomingReminders(reminders, now);

  return (
    <HighlightCard overline={t('next.title')}>
      <AppText variant="title">
        {reminder
          ? joinSpoken(
              formatRelativeDate(getDatePart(reminder.triggerAt), today),
              formatTime(getTimePart(reminder.triggerAt)),
            )
          : t('next.none')}
      </AppText>
      <AppText variant="caption" numberOfLines={2}>
        {reminder ? formatReminder(reminder.item, today).title : t('next.noneHint')}
      </AppText>
    </HighlightCard>
  );
}
