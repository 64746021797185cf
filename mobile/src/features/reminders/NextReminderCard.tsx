import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { HighlightCard } from '../../components/HighlightCard';
import { joinDetails, joinSpoken } from '../../components/joinText';
import { selectUpcomingReminders } from '../../domain/reminders/reminders';
import { getDatePart, getTimePart } from '../../domain/time/localTime';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useNow } from '../../services/useClock';
import { typography } from '../../theme/tokens';
import { SCHEDULING_DAY_COUNT } from './readReminders';
import { TYPE_LABEL_KEYS, useReminderFormatter } from './useReminderFormatter';
import { useReminders } from './useReminders';

/** `undefined` while loading. */
function useNextReminderText(): { heading: string; detail: string } | undefined {
  const { t } = useTranslation(['reminders', 'calendar', 'deadlines']);
  const { formatRelativeDate, formatTime } = useFormatter();
  const formatReminder = useReminderFormatter();
  const reminders = useReminders(SCHEDULING_DAY_COUNT);
  const now = useNow();
  if (!reminders) return undefined;

  const [reminder] = selectUpcomingReminders(reminders, now);
  if (!reminder) return { heading: t('next.none'), detail: t('next.noneHint') };

  const { item, triggerAt } = reminder;
  const today = getDatePart(now);
  return {
    heading: joinSpoken(
      formatRelativeDate(getDatePart(triggerAt), today),
      formatTime(getTimePart(triggerAt)),
    ),
    detail: joinDetails(t(TYPE_LABEL_KEYS[item.type]), formatReminder(item, today).title),
  };
}

export function NextReminderCard(): ReactElement {
  const { t } = useTranslation('reminders');
  const text = useNextReminderText();
  return (
    <HighlightCard overline={t('next.title')}>
      <AppText variant="title" style={styles.heading}>
        {text?.heading}
      </AppText>
      <AppText variant="caption" numberOfLines={2} style={styles.detail}>
        {text?.detail}
      </AppText>
    </HighlightCard>
  );
}

// The card has its full height while the text loads.
const styles = StyleSheet.create({
  heading: { minHeight: typography.title.lineHeight },
  detail: { minHeight: typography.caption.lineHeight },
});
