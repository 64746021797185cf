import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useGoBackWhen } from '../../components/layout/useGoBackWhen';
import { useInitialRecord } from '../../features/data/useInitialRecord';
import { ShoppingItemEditor } from '../../features/shopping/ShoppingItemEditor';

export function ShoppingItemEditorScreen({
  route,
}: StaticScreenProps<{ itemId: string }>): ReactElement | null {
  const item = useInitialRecord('shoppingItem', route.params.itemId);
  useGoBackWhen(item === null);
  return item ? <ShoppingItemEditor item={item} /> : null;
}
