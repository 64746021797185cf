import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StudyBlock } from '../../domain/records/records';
import { getDatePart } from '../../domain/time/localTime';
import { useToday } from '../../services/useClock';
import { PlusTile } from '../plus/PlusTile';
import { usePlanBlocks } from './useStudyBlocks';

export const RevisionTile = memo(function RevisionTile(): ReactElement {
  const { t } = useTranslation('revision');
  const navigation = useNavigation();
  const today = useToday();
  const planBlocks = usePlanBlocks();

  function getSubtitle(blocks: StudyBlock[]): string {
    const todayBlocks = blocks.filter(({ start }) => getDatePart(start) === today);
    if (blocks.length === 0) return t('tile.noPlan');
    if (todayBlocks.length === 0) return t('tile.noBlocks');
    if (todayBlocks.every(({ done }) => done)) return t('tile.done');
    return t('tile.blockCount', { count: todayBlocks.length });
  }

  return (
    <PlusTile
      icon={CalendarCheck}
      title={t('name')}
      subtitle={planBlocks && getSubtitle(planBlocks)}
      onPress={() => navigation.navigate('RevisionPlan')}
    />
  );
});
