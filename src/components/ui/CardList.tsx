import { replaceEqualDeep } from '@tanstack/react-query';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SCREEN_MARGIN, spacing } from '../../theme/dimensions';
import { CardCell } from './Card';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { memoizeGeneric } from './memoizeGeneric';
import { SectionHeader } from './Section';

/** In viewport heights: the visible one, and two on each side. */
const WINDOW_SIZE = 5;

export type CardListSection<Item> = {
  title?: string;
  /** Replaces the plain SectionHeader. `title` then only identifies the section. */
  titleElement?: ReactElement;
  items: readonly Item[];
};

type CardListProps<Item> = {
  sections: readonly CardListSection<Item>[];
  getKey: (item: Item) => string;
  /** With a stable function, only the rows whose item changed render again. */
  renderRow: (item: Item) => ReactNode;
  /** The titles and rows that fill a phone's screen below `header`. The others mount after the first frame. */
  initialCellCount: number;
  /** The list scrolls to the top when this value changes. Pass the current query or filter. */
  scrollResetKey?: string;
  /** Lets the last row scroll clear of the screen's FloatingButton. */
  hasFloatingButton?: boolean;
  /** Lets the last row scroll clear of the keyboard. */
  hasSearchField?: boolean;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
};

type Row<Item> = { item: Item; isFirst: boolean; isLast: boolean };

type Cell<Item> =
  | { type: 'title'; key: string; title: string; titleElement?: ReactElement }
  | { type: 'row'; key: string; row: Row<Item> };

function listCells<Item>(
  { title, titleElement, items }: CardListSection<Item>,
  getKey: (item: Item) => string,
): Cell<Item>[] {
  const rowCells = items.map((item, index): Cell<Item> => ({
    type: 'row',
    key: getKey(item),
    row: { item, isFirst: index === 0, isLast: index === items.length - 1 },
  }));
  if (title === undefined || items.length === 0) return rowCells;
  return [{ type: 'title', key: `title:${title}`, title, titleElement }, ...rowCells];
}

type RowCellProps<Item> = Row<Item> & Pick<CardListProps<Item>, 'renderRow'>;

/** Compares by value, because inserting one record gives the items after it a new identity. */
function areDeeplyEqual(previousProps: unknown, nextProps: unknown): boolean {
  return replaceEqualDeep(previousProps, nextProps) === previousProps;
}

const RowCell = memoizeGeneric(function RowCell<Item>({
  item,
  isFirst,
  isLast,
  renderRow,
}: RowCellProps<Item>): ReactNode {
  return (
    <CardCell isFirst={isFirst} isLast={isLast} style={isLast && styles.lastRow}>
      {renderRow(item)}
    </CardCell>
  );
}, areDeeplyEqual);

/** A virtualized list that draws each non-empty section as a card of rows below its title. */
export function CardList<Item>({
  sections,
  getKey,
  renderRow,
  initialCellCount,
  scrollResetKey,
  hasFloatingButton = false,
  hasSearchField = false,
  header,
  footer,
  emptyState,
}: CardListProps<Item>): ReactNode {
  const listRef = useRef<FlatList<Cell<Item>>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function renderCell({ item: cell }: { item: Cell<Item> }): ReactElement {
    if (cell.type === 'row') return <RowCell {...cell.row} renderRow={renderRow} />;
    return cell.titleElement ?? <SectionHeader title={cell.title} />;
  }

  return (
    <FlatList
      ref={listRef}
      data={sections.flatMap((section) => listCells(section, getKey))}
      renderItem={renderCell}
      initialNumToRender={initialCellCount}
      windowSize={WINDOW_SIZE}
      // Android's default would detach a search field in `header` while it has the focus.
      removeClippedSubviews={false}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      renderScrollComponent={hasSearchField ? (props) => <KeyboardAwareScrollView {...props} /> : undefined}
      contentContainerStyle={[styles.content, hasFloatingButton && styles.floatingButtonClearance]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.md },
  floatingButtonClearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  lastRow: { marginBottom: spacing.md },
});
