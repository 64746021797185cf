import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { ListCardItem } from './ListCard';
import { SectionHeader } from './Section';
import { VirtualList } from './VirtualList';

type HeaderProps = ComponentProps<typeof SectionHeader>;

export type CardSection<Item> = HeaderProps & { key: string; items: Item[] };

type ListEntry<Item> = { key: string; isFirst: boolean } & (
  { type: 'header'; headerProps: HeaderProps } | { type: 'item'; item: Item; isLast: boolean }
);

type CardSectionListProps<Item> = {
  /** A section without items is left out. */
  sections: CardSection<Item>[];
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the list, above the first section. */
  header?: ReactElement;
  onEndReached?: () => void;
};

function flattenSections<Item extends { id: string }>(
  sections: CardSection<Item>[],
): ListEntry<Item>[] {
  return sections
    .filter(({ items }) => items.length > 0)
    .flatMap(({ key, items, ...headerProps }, sectionIndex) => [
      { type: 'header' as const, key, headerProps, isFirst: sectionIndex === 0 },
      ...items.map((item, index) => ({
        type: 'item' as const,
        key: item.id,
        item,
        isFirst: index === 0,
        isLast: index === items.length - 1,
      })),
    ]);
}

/** A virtualized list of titled list cards. It fills a screen that has `isScrollable={false}`. */
export function CardSectionList<Item extends { id: string }>({
  sections,
  renderItem,
  header,
  onEndReached,
}: CardSectionListProps<Item>): ReactElement {
  function renderEntry(entry: ListEntry<Item>): ReactElement {
    return entry.type === 'header' ? (
      <View style={!entry.isFirst && styles.sectionGap}>
        <SectionHeader {...entry.headerProps} />
      </View>
    ) : (
      <ListCardItem isFirst={entry.isFirst} isLast={entry.isLast}>
        {renderItem(entry.item)}
      </ListCardItem>
    );
  }

  return (
    <VirtualList
      data={flattenSections(sections)}
      keyExtractor={(entry) => entry.key}
      renderItem={({ item: entry }) => renderEntry(entry)}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      onEndReached={onEndReached}
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  sectionGap: { paddingTop: spacing.md },
});
