import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateOverallAverage } from '../../domain/grades/averages';
import { useFormatter } from '../../i18n/LocaleProvider';
import { PlusTile } from '../plus/PlusTile';
import { useGradeSummaries } from './useGrades';

export const GradesTile = memo(function GradesTile(): ReactElement {
  const { t } = useTranslation('grades');
  const { formatNumber } = useFormatter();
  const navigation = useNavigation();
  const summaries = useGradeSummaries();
  const average = calculateOverallAverage(summaries ?? []);
  const subtitle =
    average === null ? t('addFirst') : t('averageValue', { score: formatNumber(average) });

  return (
    <PlusTile
      icon={ChartLine}
      title={t('title')}
      subtitle={summaries && subtitle}
      onPress={() => navigation.navigate('Grades')}
    />
  );
});
