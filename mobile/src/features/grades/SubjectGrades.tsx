import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import { SubjectAverageRow } from './SubjectAverageRow';
import { useGradeSummaries } from './useGrades';

export function SubjectGrades({ subjectId }: { subjectId: string }): ReactElement | null {
  const { t } = useTranslation(['grades', 'common']);
  const navigation = useNavigation();
  const summaries = useGradeSummaries();

  if (!summaries) return null;
  return (
    <Section
      title={t('title')}
      action={{
        label: t('common:actions.add'),
        spokenLabel: t('addFirst'),
        icon: Plus,
        onPress: () => navigation.navigate('GradeEditor', { subjectId }),
      }}
    >
      <ListCard>
        <SubjectAverageRow
          subjectId={subjectId}
          summaries={summaries}
          title={t('trend.average')}
          icon={ChartLine}
        />
      </ListCard>
    </Section>
  );
}
