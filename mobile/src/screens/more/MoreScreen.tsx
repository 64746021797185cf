import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { TabScreen } from '../../components/layout/TabScreen';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { TileGrid } from '../../components/Tile';
import { ProfileRow } from '../../features/account/ProfileRow';
import { BudgetTile } from '../../features/budget/BudgetTile';
import { HouseTile } from '../../features/house/HouseTile';
import { MealsTile } from '../../features/meals/MealsTile';
import { MovementTile } from '../../features/movement/MovementTile';
import { SubscriptionRow } from '../../features/plus/SubscriptionRow';
import { useEntitlementLabel } from '../../features/plus/useEntitlementLabel';
import { RoomsTile } from '../../features/rooms/RoomsTile';
import { ShoppingTile } from '../../features/shopping/ShoppingTile';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const entitlementLabel = useEntitlementLabel();
  return (
    <TabScreen caption={t('more.caption')} title={t('common:tabs.More')}>
      <ListCard>
        <ProfileRow subtitle={entitlementLabel} />
      </ListCard>
      <Section title={t('more.everyday')}>
        <TileGrid>
          <MealsTile />
          <ShoppingTile />
          <BudgetTile />
          <MovementTile />
          <HouseTile />
          <RoomsTile />
        </TileGrid>
      </Section>
      <ListCard>
        <ListRow
          title={t('title')}
          leading={<IconTile icon={Settings} tint="neutral" />}
          onPress={() => navigation.navigate('Settings')}
        />
        <SubscriptionRow />
      </ListCard>
    </TabScreen>
  );
}
