import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, spacing } from '../../theme/dimensions';
import { CardCell } from '../ui/Card';
import { SectionHeader } from '../ui/Section';

type CardSectionListProps<Item> = {
  /** Items by section title. An empty title omits the header, and a section without items is omitted. */
  sections: ReadonlyMap<string, readonly Item[]>;
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
};

type Cell<Item> =
  | { type: 'header'; key: string; title: string }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

/** A virtualized list of titled cards. */
export function CardSectionList<Item>({
  sections,
  getKey,
  renderRow,
  header,
  footer,
  emptyState,
}: CardSectionListProps<Item>): ReactNode {
  const cells = [...sections].flatMap(([title, items]): Cell<Item>[] => {
    const rows = items.map((item, index): Cell<Item> => ({
      type: 'row',
      key: getKey(item),
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    }));
    return title && rows.length > 0 ? [{ type: 'header', key: `header:${title}`, title }, ...rows] : rows;
  });

  function renderCell({ item: cell }: { item: Cell<Item> }): ReactElement {
    return cell.type === 'header' ? (
      <View style={styles.sectionHeader}>
        <SectionHeader title={cell.title} />
      </View>
    ) : (
      <CardCell isFirst={cell.isFirst} isLast={cell.isLast}>
        {renderRow(cell.item)}
      </CardCell>
    );
  }

  return (
    <FlashList
      data={cells}
      renderItem={renderCell}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.type}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      ListEmptyComponent={emptyState}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xl },
  sectionHeader: { paddingTop: spacing.sm },
  footer: { paddingTop: spacing.md },
});
