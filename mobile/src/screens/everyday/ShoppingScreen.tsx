import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/layout/StackScreen';
import { ShoppingList } from '../../features/shopping/ShoppingList';
import { useShoppingDraft } from '../../features/shopping/useShoppingDraft';

export function ShoppingScreen(): ReactElement {
  const { t } = useTranslation('shopping');
  const shoppingDraft = useShoppingDraft();
  return (
    <StackScreen title={t('title')} isScrollable={false}>
      <ShoppingList {...shoppingDraft} houseId={null} />
    </StackScreen>
  );
}
