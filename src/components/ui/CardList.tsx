import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, spacing } from '../../theme/dimensions';
import { CardCell } from './Card';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { SectionHeader } from './Section';

type CardListSection<Item> = { title?: string; items: readonly Item[] };

type CardListProps<Item> = {
  sections: readonly CardListSection<Item>[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  /** Replaces the plain SectionHeader of a section that has a title. */
  renderTitle?: (title: string, items: readonly Item[]) => ReactElement;
  /** The list scrolls to the top when this value changes. Pass the current query or filter. */
  scrollResetKey?: string;
  /** Lets the last row scroll clear of the screen's FloatingButton. */
  hasFloatingButton?: boolean;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
};

type Cell<Item> =
  | { type: 'title'; key: string; title: string; items: readonly Item[] }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

function listCells<Item>(
  { title, items }: CardListSection<Item>,
  getKey: (item: Item) => string,
): Cell<Item>[] {
  const rowCells = items.map((item, index): Cell<Item> => ({
    type: 'row',
    key: getKey(item),
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  if (title === undefined || items.length === 0) return rowCells;
  return [{ type: 'title', key: `title:${title}`, title, items }, ...rowCells];
}

/** A virtualized list that draws each non-empty section as a card of rows below its title. */
export function CardList<Item>({
  sections,
  getKey,
  renderRow,
  renderTitle = (title) => <SectionHeader title={title} />,
  scrollResetKey,
  hasFloatingButton = false,
  header,
  footer,
  emptyState,
}: CardListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Cell<Item>>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  function renderCell({ item: cell }: { item: Cell<Item> }): ReactElement {
    if (cell.type === 'title') return renderTitle(cell.title, cell.items);
    return (
      <View style={cell.isLast && styles.lastRow}>
        <CardCell isFirst={cell.isFirst} isLast={cell.isLast}>
          {renderRow(cell.item)}
        </CardCell>
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={sections.flatMap((section) => listCells(section, getKey))}
      renderItem={renderCell}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.type}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={[styles.content, hasFloatingButton && styles.floatingButtonClearance]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md },
  floatingButtonClearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  lastRow: { paddingBottom: spacing.md },
});
