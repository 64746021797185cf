import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { SheetFrame } from '../../components/overlay/SheetFrame';
import { BalanceList } from '../../features/house/costs/BalanceList';
import { HouseGuard } from '../../features/house/HouseProvider';

export function BalancesScreen(): ReactElement {
  const { t } = useTranslation('house');
  const navigation = useNavigation();
  return (
    <HouseGuard>
      <SheetFrame title={t('balances.title')} onClose={navigation.goBack}>
        <BalanceList />
        <AppText variant="caption">{t('balances.explanation')}</AppText>
      </SheetFrame>
    </HouseGuard>
  );
}
