import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { StackScreen } from '../../components/layout/StackScreen';
import { GradeOverview } from '../../features/grades/GradeOverview';
import { useGradeSummaries } from '../../features/grades/useGrades';

export function GradesScreen(): ReactElement {
  const { t } = useTranslation('grades');
  const navigation = useNavigation();
  const summaries = useGradeSummaries();
  const addGrade = (): void => navigation.navigate('GradeEditor', {});

  return (
    <StackScreen
      title={t('title')}
      actions={
        <IconButton variant="primary" icon={Plus} label={t('editor.newTitle')} onPress={addGrade} />
      }
    >
      {summaries?.length === 0 ? (
        <EmptyState
          icon={ChartLine}
          title={t('overview.emptyTitle')}
          message={t('overview.emptyMessage')}
          actions={[{ label: t('addFirst'), icon: Plus, onPress: addGrade }]}
        />
      ) : (
        summaries && <GradeOverview summaries={summaries} />
      )}
    </StackScreen>
  );
}
