import { useNavigation } from '@react-navigation/native';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlusTile } from '../plus/PlusTile';
import { useShoppingItems } from './useShoppingItems';

export function ShoppingTile(): ReactElement {
  const { t } = useTranslation('shopping');
  const navigation = useNavigation();
  const items = useShoppingItems(null);

  function getSubtitle(): string | undefined {
    if (!items) return undefined;
    const count = items.filter((item) => !item.checked).length;
    return count === 0 ? t('empty.title') : t('uncheckedCount', { count });
  }

  return (
    <PlusTile
      direction="vertical"
      icon={ShoppingBasket}
      tint="green"
      title={t('title')}
      subtitle={getSubtitle()}
      onPress={() => navigation.navigate('Shopping')}
    />
  );
}
