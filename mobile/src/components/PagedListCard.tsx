import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ListCard } from './ListCard';

type PagedListCardProps<Item> = {
  items: Item[];
  pageSize: number;
  /** The element needs a `key`. */
  renderItem: (item: Item) => ReactElement;
};

/** A list card within a scrolling screen, which renders one more page of `items` on request. */
export function PagedListCard<Item>({
  items,
  pageSize,
  renderItem,
}: PagedListCardProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(pageSize);

  return (
    <ListCard>
      {items.slice(0, visibleCount).map(renderItem)}
      {visibleCount < items.length && (
        <Button
          variant="text"
          label={t('actions.showMore')}
          onPress={() => setVisibleCount(visibleCount + pageSize)}
        />
      )}
    </ListCard>
  );
}
