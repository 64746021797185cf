import { useNavigation } from '@react-navigation/native';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { PressableCard } from '../../components/Card';
import { Hint } from '../../components/form/Hint';
import { joinSpoken } from '../../components/joinText';
import { Column, Row } from '../../components/Stack';
import type { Sleep } from '../../domain/records/records';
import { calculateSleepMinutes } from '../../domain/sleep/sleepTimes';
import type { DateRange } from '../../domain/time/localDate';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useIsLargeText } from '../../theme/fontScale';
import { spacing } from '../../theme/tokens';
import { SleepChart } from './SleepChart';
import { useCompactDuration } from './useCompactDuration';
import { useSleepTimesFormatter } from './useSleepTimesFormatter';

type SleepCardProps = {
  /** Ends today. */
  range: DateRange;
  sleeps: Sleep[];
};

/** Opens the editor until last night is logged, and the sleep log afterwards. */
export const SleepCard = memo(function SleepCard({ range, sleeps }: SleepCardProps): ReactElement {
  const { t } = useTranslation('sleep');
  const navigation = useNavigation();
  const { formatDuration } = useFormatter();
  const formatCompactDuration = useCompactDuration();
  const formatSleepTimes = useSleepTimesFormatter();
  const isLargeText = useIsLargeText();
  const lastNight = sleeps.find(({ date }) => date === range.end);

  const heading = <Hint icon={Moon} text={t('lastNight')} />;
  const chart = sleeps.length > 0 && (
    <Column aria-hidden isFlexible={!isLargeText}>
      <SleepChart range={range} sleeps={sleeps} size="small" />
    </Column>
  );

  if (!lastNight) {
    return (
      <PressableCard
        label={joinSpoken(t('lastNight'), t('add'))}
        onPress={() => navigation.navigate('SleepEditor', { date: range.end })}
        style={!isLargeText && styles.row}
      >
        <Column isFlexible={!isLargeText} gap="xs">
          {heading}
          <Row gap="sm" justify="space-between" isWrapping>
            <AppText variant="title">{t('question')}</AppText>
            <Badge label={t('add')} icon={Plus} tint="blue" />
          </Row>
        </Column>
        {chart}
      </PressableCard>
    );
  }

  const minutes = calculateSleepMinutes(lastNight);
  const timesText = formatSleepTimes(lastNight);
  return (
    <PressableCard
      label={joinSpoken(t('lastNight'), formatDuration(minutes), timesText)}
      onPress={() => navigation.navigate('Sleep')}
      style={!isLargeText && styles.row}
    >
      <Column isFlexible={!isLargeText} gap="xxs">
        {heading}
        <AppText variant="headline">{formatCompactDuration(minutes)}</AppText>
        <AppText variant="caption">{timesText}</AppText>
      </Column>
      {chart}
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
