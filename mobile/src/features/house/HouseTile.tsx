import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findUpcomingChore } from '../../domain/house/chores';
import { useToday } from '../../services/useClock';
import { useAccount } from '../account/useAccount';
import { PlusTile } from '../plus/PlusTile';
import { useChores } from './chores/useChores';
import { useBalanceFormatter } from './costs/useCostFormatter';
import { useCostSummary } from './costs/useCosts';
import { useStoredHouse } from './useStoredHouse';

function useHouseSubtitle(): string | undefined {
  const { t } = useTranslation('house');
  const formatBalance = useBalanceFormatter();
  const today = useToday();
  const account = useAccount();
  const house = useStoredHouse();
  const choreLists = useChores();
  const chore = choreLists && findUpcomingChore(choreLists.openChores, account.id, today);
  const costSummary = useCostSummary({ isEnabled: choreLists !== undefined && !chore });
  if (house === null) return t('tile.empty');
  if (chore) return t('tile.chore', { title: chore.title });
  if (!house || !costSummary) return undefined;

  const balanceCents = costSummary.balances[account.id];
  return balanceCents ? formatBalance(balanceCents, house.currency) : house.name;
}

export function HouseTile(): ReactElement {
  const { t } = useTranslation('house');
  const navigation = useNavigation();
  const subtitle = useHouseSubtitle();
  return (
    <PlusTile
      direction="vertical"
      icon={House}
      tint="yellow"
      title={t('title')}
      subtitle={subtitle}
      onPress={() => navigation.navigate('House')}
    />
  );
}
