import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { joinDetails, joinSpoken } from '../../components/joinText';
import { TabScreen } from '../../components/layout/TabScreen';
import { getDayPeriod } from '../../domain/time/getDayPeriod';
import { getDatePart, getTimePart } from '../../domain/time/localTime';
import { useAccount } from '../../features/account/useAccount';
import { ExpiredTokenNotice } from '../../features/auth/ExpiredTokenNotice';
import { CollapsedDeadlineList } from '../../features/deadlines/CollapsedDeadlineList';
import { TodayHabits } from '../../features/habits/TodayHabits';
import { MoodCard } from '../../features/mood/MoodCard';
import { ExpiredTrialNotice } from '../../features/plus/ExpiredTrialNotice';
import { ReminderNotices } from '../../features/reminders/ReminderNotices';
import { TodayStudyBlocks } from '../../features/revision/TodayStudyBlocks';
import { DailyFocusCard } from '../../features/today/DailyFocusCard';
import { FirstUseChecklist } from '../../features/today/FirstUseChecklist';
import { NextSemesterOffer } from '../../features/today/NextSemesterOffer';
import { TodaySchedule } from '../../features/today/TodaySchedule';
import { UpcomingDeadlines } from '../../features/today/UpcomingDeadlines';
import { useTodayOverview } from '../../features/today/useTodayOverview';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useNow } from '../../services/useClock';

/** A longer greeting does not fit on one line at the full title size. */
const MAX_FULL_SIZE_GREETING_LENGTH = 19;

export function TodayScreen(): ReactElement {
  const { t } = useTranslation(['today', 'deadlines']);
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const [firstName] = useAccount().displayName.split(' ');
  const now = useNow();
  const overview = useTodayOverview();
  const greeting = joinSpoken(t(`greeting.${getDayPeriod(getTimePart(now))}`), firstName);
  const addDeadline = (): void => navigation.navigate('DeadlineEditor', {});

  return (
    <TabScreen
      caption={joinDetails(formatDate(getDatePart(now)), overview?.periodLabel)}
      title={greeting}
      isTitleCompact={greeting.length > MAX_FULL_SIZE_GREETING_LENGTH}
      actions={
        <IconButton
          variant="primary"
          icon={Plus}
          label={t('deadlines:editor.newTitle')}
          onPress={addDeadline}
        />
      }
    >
      {overview && (
        <>
          <ExpiredTokenNotice />
          <DailyFocusCard key={overview.dailyFocus.focus.date} {...overview.dailyFocus} />
          <ExpiredTrialNotice />
          <ReminderNotices />
          <TodaySchedule schedule={overview.schedule} />
          <UpcomingDeadlines deadlines={overview.upcomingDeadlines} />
          <CollapsedDeadlineList
            title={t('stillOpen', { count: overview.passedDeadlines.length })}
            icon={Inbox}
            deadlines={overview.passedDeadlines}
          />
          {overview.endedSemester && <NextSemesterOffer endedSemester={overview.endedSemester} />}
          {overview.isEmpty && (
            <EmptyState
              title={t('empty.title')}
              message={overview.emptyMessage}
              actions={[
                {
                  label: t('empty.class'),
                  icon: Plus,
                  onPress: () => navigation.navigate('ClassEditor', {}),
                },
                { label: t('deadlines:deadline'), icon: Plus, onPress: addDeadline },
              ]}
            />
          )}
          <TodayStudyBlocks blocks={overview.studyBlocks} />
          <TodayHabits />
          <MoodCard />
          <FirstUseChecklist />
        </>
      )}
    </TabScreen>
  );
}
