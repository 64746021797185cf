import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/layout/StackScreen';
import { ActiveTimerView } from '../../features/focus/ActiveTimerView';
import { BreakView } from '../../features/focus/BreakView';
import { TimerResultView } from '../../features/focus/TimerResultView';
import { TimerSetupView } from '../../features/focus/TimerSetupView';
import { useStudyBlockTimer } from '../../features/focus/useStudyBlockTimer';
import { useAppSelector } from '../../store/hooks';

/** `studyBlockId` is a request to start that block's timer, and is cleared once it is handled. */
export function FocusScreen({ route }: StaticScreenProps<{ studyBlockId?: string }>): ReactElement {
  const { t } = useTranslation('focus');
  const navigation = useNavigation();
  const { activeTimer, result } = useAppSelector(({ timer }) => timer);
  const { studyBlockId } = route.params;
  useStudyBlockTimer(studyBlockId, () =>
    navigation.dispatch(CommonActions.setParams({ studyBlockId: undefined })),
  );

  if (activeTimer && !activeTimer.isBreak) return <ActiveTimerView timer={activeTimer} />;
  if (studyBlockId) return <StackScreen title={t('title')} dismissAction="minimize" />;
  if (activeTimer) return <BreakView timer={activeTimer} />;
  if (result) return <TimerResultView {...result} />;
  return <TimerSetupView />;
}
