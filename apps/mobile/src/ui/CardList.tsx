import { useCallback, useMemo, type ReactElement } from 'react';
import {
  ActivityIndicator,
  FlatList,
  StyleSheet,
  View,
  type ListRenderItemInfo,
} from 'react-native';
import { Card } from './Card.tsx';
import { useBottomInset, useContentColumnStyle } from './Screen.tsx';
import { SectionHeader } from './Section.tsx';
import { spacing, useColors } from './theme.ts';
import { useRefreshControl } from './useRefreshControl.tsx';

/** Fills the tallest tablet, so the first frame has no blank area. */
const INITIAL_ENTRY_COUNT = 20;

/** The rendered range, in viewport heights. */
const WINDOW_SIZE = 9;

type Entry<Item> =
  | { kind: 'header'; key: string; title: string }
  | { kind: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

interface CardListProps<Item> {
  items: readonly Item[];
  /** Keep its identity stable, or every row renders again. */
  renderRow: (item: Item) => ReactElement;
  /** Consecutive items with the same title share a card under that heading. */
  getSectionTitle?: (item: Item) => string;
  /** Gives each item a card of its own. */
  hasCardPerItem?: boolean;
  header?: ReactElement;
  footer?: ReactElement;
  onRefresh?: () => Promise<void>;
  /** Set while there is a next page. */
  onLoadMore?: () => void;
}

function buildEntries<Item extends { id: string }>(
  items: readonly Item[],
  getSectionTitle?: (item: Item) => string,
): Entry<Item>[] {
  const titles = items.map((item) => getSectionTitle?.(item) ?? '');
  return items.flatMap((item, index): Entry<Item>[] => {
    const title = titles[index];
    const isFirst = title !== titles[index - 1];
    const row = {
      kind: 'row',
      key: item.id,
      item,
      isFirst,
      isLast: title !== titles[index + 1],
    } as const;
    return isFirst && title ? [{ kind: 'header', key: `header:${item.id}`, title }, row] : [row];
  });
}

/** A virtualized list whose rows are drawn as cards. */
export function CardList<Item extends { id: string }>(props: CardListProps<Item>): ReactElement {
  const {
    items,
    renderRow,
    getSectionTitle,
    hasCardPerItem,
    header,
    footer,
    onRefresh,
    onLoadMore,
  } = props;
  const colors = useColors();
  const paddingBottom = useBottomInset() + spacing.xl;
  const entries = useMemo(() => buildEntries(items, getSectionTitle), [items, getSectionTitle]);
  const renderEntry = useCallback(
    ({ item: entry }: ListRenderItemInfo<Entry<Item>>) =>
      entry.kind === 'header' ? (
        <SectionHeader title={entry.title} />
      ) : hasCardPerItem ? (
        <View style={!entry.isLast && styles.spacedCard}>
          <Card>{renderRow(entry.item)}</Card>
        </View>
      ) : (
        <Card isFirstSlice={entry.isFirst} isLastSlice={entry.isLast}>
          {renderRow(entry.item)}
        </Card>
      ),
    [renderRow, hasCardPerItem],
  );

  return (
    <View style={[useContentColumnStyle(), styles.container]}>
      <FlatList
        data={entries}
        renderItem={renderEntry}
        initialNumToRender={INITIAL_ENTRY_COUNT}
        windowSize={WINDOW_SIZE}
        contentContainerStyle={{ paddingBottom }}
        showsVerticalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={useRefreshControl(onRefresh)}
        onEndReached={onLoadMore}
        ListHeaderComponent={header}
        ListFooterComponent={
          onLoadMore ? (
            <ActivityIndicator
              aria-label="Loading more"
              color={colors.accent}
              style={styles.footer}
            />
          ) : (
            footer
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  spacedCard: { paddingBottom: spacing.md },
  footer: { padding: spacing.lg },
});
