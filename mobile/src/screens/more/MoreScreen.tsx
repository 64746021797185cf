import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { TabScreen } from '../../components/layout/TabScreen';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ProfileRow } from '../../features/account/ProfileRow';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  return (
    <TabScreen caption={t('more.caption')} title={t('common:tabs.More')}>
      <ListCard>
        <ProfileRow />
      </ListCard>
      <ListCard>
        <ListRow
          title={t('title')}
          leading={<IconTile icon={Settings} tint="neutral" />}
          onPress={() => navigation.navigate('Settings')}
        />
      </ListCard>
    </TabScreen>
  );
}
