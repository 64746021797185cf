import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { StackScreen } from '../../components/layout/StackScreen';
import { NotificationPermissionNotice } from '../notifications/NotificationPermissionNotice';
import { useNotificationPermission } from '../notifications/useNotificationPermission';
import { usePreference } from '../preferences/usePreference';
import { SubjectPicker } from '../subjects/SubjectPicker';
import { useSubjects } from '../subjects/SubjectsProvider';
import { FocusHistory } from './FocusHistory';
import {
  PERMISSION_REQUESTED_PREFERENCE,
  TIMER_MINUTES_PREFERENCE,
  TIMER_SUBJECT_PREFERENCE,
} from './focusPreferences';
import { NextStudyBlock } from './NextStudyBlock';
import { TimerLengthPicker } from './TimerLengthPicker';
import { TimerSoundPicker } from './TimerSoundPicker';
import { useStartTimer } from './useTimerActions';

export function TimerSetupView(): ReactElement {
  const { t } = useTranslation('focus');
  const startTimer = useStartTimer();
  const permission = useNotificationPermission();
  const [hasRequestedPermission] = usePreference(PERMISSION_REQUESTED_PREFERENCE);
  const [minutes, setMinutes] = usePreference(TIMER_MINUTES_PREFERENCE);
  const [lastSubjectId, setSubjectId] = usePreference(TIMER_SUBJECT_PREFERENCE);
  const subjectId = useSubjects().find(({ id }) => id === lastSubjectId)?.id ?? null;

  return (
    <StackScreen
      title={t('title')}
      dismissAction="close"
      actions={<TimerSoundPicker />}
      footer={
        <Button
          icon={Play}
          label={t('setup.start')}
          onPress={() => startTimer({ minutes, subjectId, studyBlock: null })}
        />
      }
    >
      <TimerLengthPicker minutes={minutes} onChange={setMinutes} />
      <SubjectPicker value={subjectId} onChange={setSubjectId} />
      {(hasRequestedPermission || permission === 'denied') && (
        <NotificationPermissionNotice message={t('notification.disabled')} />
      )}
      <NextStudyBlock />
      <FocusHistory />
    </StackScreen>
  );
}
