import partition from 'lodash/partition';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { CardSectionList } from '../../components/CardSectionList';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Notice } from '../../components/Notice';
import { Column } from '../../components/Stack';
import { deleteRecord } from '../../domain/records/changes';
import type { ShoppingItem } from '../../domain/records/records';
import { useCommitChanges } from '../data/useCommitChanges';
import { ShoppingEntryField } from './ShoppingEntryField';
import { ShoppingItemRow } from './ShoppingItemRow';
import type { ShoppingDraft } from './useShoppingDraft';
import { useShoppingItems } from './useShoppingItems';

function ShoppingSections({ items }: { items: ShoppingItem[] }): ReactElement {
  const { t } = useTranslation('shopping');
  const commitChanges = useCommitChanges();
  const [checkedItems, uncheckedItems] = partition(items, 'checked');

  function clearCheckedItems(): void {
    void commitChanges(
      checkedItems.map(({ id }) => deleteRecord('shoppingItem', id)),
      { undoMessage: t('cleared', { count: checkedItems.length }) },
    );
  }

  return (
    <CardSectionList
      header={
        uncheckedItems.length === 0 ? (
          <Notice icon={CircleCheck} tint="green" message={t('allChecked')} />
        ) : undefined
      }
      sections={[
        {
          key: 'unchecked',
          title: t('unchecked'),
          detail: String(uncheckedItems.length),
          items: uncheckedItems,
        },
        {
          key: 'checked',
          title: t('checked'),
          action: { label: t('clearChecked'), onPress: clearCheckedItems },
          items: checkedItems,
        },
      ]}
      renderItem={(item) => <ShoppingItemRow {...item} />}
    />
  );
}

type ShoppingListProps = ShoppingDraft & { houseId: string | null };

/** The personal list for `houseId: null`. It fills a screen that has `isScrollable={false}`. */
export function ShoppingList({ houseId, ...draftProps }: ShoppingListProps): ReactElement {
  const { t } = useTranslation('shopping');
  const items = useShoppingItems(houseId);
  const inputRef = useRef<TextInput>(null);

  function focusInput(): void {
    inputRef.current?.focus();
  }

  return (
    <Column isFlexible>
      <ShoppingEntryField {...draftProps} houseId={houseId} inputRef={inputRef} />
      {items?.length === 0 && (
        <ScreenScrollView>
          <EmptyState
            icon={ShoppingBasket}
            tint="green"
            title={t('empty.title')}
            message={t(houseId ? 'empty.houseMessage' : 'empty.message')}
            actions={[{ label: t('empty.action'), icon: Plus, onPress: focusInput }]}
          />
        </ScreenScrollView>
      )}
      {items && items.length > 0 && <ShoppingSections items={items} />}
    </Column>
  );
}
