import { memo, type ReactElement } from 'react';
import { AvatarUploader } from '../features/avatar/AvatarUploader';
import { TimerCompletionWatcher } from '../features/focus/TimerCompletionWatcher';
import { EntitlementRefresher } from '../features/plus/EntitlementRefresher';
import { ReminderScheduler } from '../features/reminders/ReminderScheduler';

/** Components that draw nothing and run for as long as the planner is open. */
export const BackgroundTasks = memo(function BackgroundTasks(): ReactElement {
  return (
    <>
      <AvatarUploader />
      <EntitlementRefresher />
      <ReminderScheduler />
      <TimerCompletionWatcher />
    </>
  );
});
