import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/layout/StackScreen';
import { ShoppingList } from '../../features/shopping/ShoppingList';

export function ShoppingScreen(): ReactElement {
  const { t } = useTranslation('shopping');
  return (
    <StackScreen title={t('title')} isScrollable={false}>
      <ShoppingList houseId={null} />
    </StackScreen>
  );
}
