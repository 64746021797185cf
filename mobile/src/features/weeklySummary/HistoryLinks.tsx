import { useNavigation } from '@react-navigation/native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { METRIC_APPEARANCE } from './metricAppearance';

export const HistoryLinks = memo(function HistoryLinks(): ReactElement {
  const { t } = useTranslation(['wellbeing', 'mood', 'sleep']);
  const navigation = useNavigation();
  return (
    <Section title={t('history')}>
      <ListCard>
        <ListRow
          title={t('mood:calendar.title')}
          subtitle={t('mood:calendar.description')}
          leading={<IconTile {...METRIC_APPEARANCE.mood} />}
          onPress={() => navigation.navigate('MoodCalendar')}
        />
        <ListRow
          title={t('sleep:title')}
          subtitle={t('sleep:description')}
          leading={<IconTile {...METRIC_APPEARANCE.sleep} />}
          onPress={() => navigation.navigate('Sleep')}
        />
        <ListRow
          title={t('summary.title')}
          subtitle={t('summary.description')}
          leading={<IconTile icon={ChartNoAxesColumn} />}
          onPress={() => navigation.navigate('WeeklySummary')}
        />
      </ListCard>
    </Section>
  );
});
