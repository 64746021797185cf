import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { PlanFrame } from './PlanFrame';

export function PlanEmptyState(): ReactElement {
  const { t } = useTranslation(['revision', 'deadlines']);
  const navigation = useNavigation();
  return (
    <PlanFrame>
      <EmptyState
        icon={CalendarCheck}
        title={t('empty.title')}
        message={t('empty.message')}
        actions={[
          {
            label: t('deadlines:kind.exam'),
            icon: Plus,
            onPress: () => navigation.navigate('DeadlineEditor', { kind: 'exam' }),
          },
          {
            label: t('deadlines:testWeek.label'),
            icon: CalendarRange,
            onPress: () => navigation.navigate('TestWeek'),
          },
        ]}
      />
    </PlanFrame>
  );
}
