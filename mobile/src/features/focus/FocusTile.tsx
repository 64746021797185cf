import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import Timer from 'lucide-react-native/icons/timer';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tile } from '../../components/Tile';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useToday } from '../../services/useClock';
import { useFocusSessions } from './useFocusSessions';

export const FocusTile = memo(function FocusTile(): ReactElement {
  const { t } = useTranslation('focus');
  const navigation = useNavigation();
  const { formatDuration } = useFormatter();
  const today = useToday();
  const sessions = useFocusSessions({ start: today, end: today });
  const minutes = sumBy(sessions, 'minutes');
  const subtitle =
    minutes > 0 ? t('tile.today', { duration: formatDuration(minutes) }) : t('tile.idle');

  return (
    <Tile
      icon={Timer}
      title={t('title')}
      subtitle={sessions && subtitle}
      onPress={() => navigation.navigate('Focus', {})}
    />
  );
});
