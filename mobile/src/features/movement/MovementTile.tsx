import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import Bike from 'lucide-react-native/icons/bike';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MovementWeek } from '../../domain/movement/movements';
import { getWeekRange } from '../../domain/time/localDate';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useToday } from '../../services/useClock';
import { PlusTile } from '../plus/PlusTile';
import { useMovementWeek } from './useMovements';

export function MovementTile(): ReactElement {
  const { t } = useTranslation('movement');
  const navigation = useNavigation();
  const { firstWeekday } = useFormatter();
  const movementWeek = useMovementWeek(getWeekRange(useToday(), firstWeekday));

  function getSubtitle({ movements }: MovementWeek): string {
    const minutes = sumBy(movements, 'minutes');
    return minutes === 0 ? t('tile.empty') : t('tile.minutes', { minutes });
  }

  return (
    <PlusTile
      direction="vertical"
      icon={Bike}
      tint="pink"
      title={t('title')}
      subtitle={movementWeek && getSubtitle(movementWeek)}
      onPress={() => navigation.navigate('Movement')}
    />
  );
}
