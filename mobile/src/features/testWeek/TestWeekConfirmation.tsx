import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/layout/StackScreen';
import { useAnnouncement } from '../../components/useAnnouncement';

export function TestWeekConfirmation({ examCount }: { examCount: number }): ReactElement {
  const { t } = useTranslation(['testWeek', 'deadlines', 'common']);
  const navigation = useNavigation();
  const title = t('saved.title', { count: examCount });
  useAnnouncement(title);

  return (
    <StackScreen
      title={t('deadlines:testWeek.label')}
      dismissAction="close"
      footer={
        <>
          <Button
            label={t('saved.action')}
            onPress={() => navigation.dispatch(StackActions.popTo('RevisionPlan'))}
          />
          <Button variant="text" label={t('common:actions.notNow')} onPress={navigation.goBack} />
        </>
      }
    >
      <EmptyState icon={CalendarCheck} title={title} message={t('saved.message')} />
    </StackScreen>
  );
}
