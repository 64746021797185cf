import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { SheetFrame } from '../../components/overlay/SheetFrame';

/** Replaces the block editor when there is no deadline to study for. */
export function MissingDeadlineSheet(): ReactElement {
  const { t } = useTranslation(['revision', 'deadlines']);
  const navigation = useNavigation();
  return (
    <SheetFrame title={t('editor.newTitle')} onClose={navigation.goBack}>
      <EmptyState
        icon={CalendarCheck}
        title={t('editor.noDeadline')}
        actions={[
          {
            label: t('deadlines:deadline'),
            icon: Plus,
            onPress: () => navigation.dispatch(StackActions.replace('DeadlineEditor', {})),
          },
        ]}
      />
    </SheetFrame>
  );
}
