import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';

export function SubscriptionRow(): ReactElement {
  const { t } = useTranslation('plus');
  const navigation = useNavigation();
  return (
    <ListRow
      title={t('subscription.title')}
      leading={<IconTile icon={Sparkles} tint="neutral" />}
      onPress={() => navigation.navigate('Subscription')}
    />
  );
}
