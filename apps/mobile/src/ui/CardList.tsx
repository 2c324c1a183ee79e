import { useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import {
  ActivityIndicator,
  FlatList,
  StyleSheet,
  View,
  type ListRenderItemInfo,
} from 'react-native';
import { Card } from './Card.tsx';
import { useScrollContentStyle } from './Screen.tsx';
import { SectionHeader } from './Section.tsx';
import { spacing, useColors } from './theme.ts';
import { useCurrentTimeMs } from './useCurrentTimeMs.ts';
import { useRefreshControl } from './useRefreshControl.tsx';

/** Fills the tallest tablet, so the first frame has no blank area. */
const INITIAL_ENTRY_COUNT = 20;

/** The rendered range, in viewport heights. */
const WINDOW_SIZE = 9;

type Entry<Item> =
  | { kind: 'header'; key: string; title: string }
  | { kind: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

export interface CardListProps<Item> {
  items: readonly Item[];
  /** Keep its identity stable, or every row renders again. */
  renderRow: (item: Item) => ReactElement;
  /** Consecutive items with the same title share a card under that heading. */
  getSectionTitle?: (item: Item, nowMs: number) => string;
  /** Gives each item a card of its own. */
  hasCardPerItem?: boolean;
  header?: ReactElement;
  footer?: ReactElement;
  /** Identifies the search and filter. The list scrolls to its top when this changes. */
  scrollResetKey?: string;
  onRefresh?: () => Promise<void>;
  /** Set while there is a next page. */
  onLoadMore?: () => void;
}

function buildEntries<Item extends { id: string }>(
  items: readonly Item[],
  getSectionTitle: (item: Item) => string,
): Entry<Item>[] {
  const titles = items.map(getSectionTitle);
  return items.flatMap((item, index): Entry<Item>[] => {
    const title = titles[index];
    const isFirst = title !== titles[index - 1];
    const isLast = title !== titles[index + 1];
    const row = { kind: 'row', key: item.id, item, isFirst, isLast } as const;
    return isFirst && title ? [{ kind: 'header', key: `header:${item.id}`, title }, row] : [row];
  });
}

function NextPageIndicator(): ReactElement {
  const { accent } = useColors();
  return <ActivityIndicator aria-label="Loading more" color={accent} style={styles.indicator} />;
}

/** A virtualized list whose rows are drawn as cards. */
export function CardList<Item extends { id: string }>({
  items,
  renderRow,
  getSectionTitle,
  hasCardPerItem,
  header,
  footer,
  scrollResetKey,
  onRefresh,
  onLoadMore,
}: CardListProps<Item>): ReactElement {
  const listRef = useRef<FlatList<Entry<Item>>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const nowMs = useCurrentTimeMs();
  const entries = useMemo(
    () => buildEntries(items, (item) => getSectionTitle?.(item, nowMs) ?? ''),
    [items, getSectionTitle, nowMs],
  );
  const renderEntry = useCallback(
    ({ item: entry, index }: ListRenderItemInfo<Entry<Item>>) => {
      if (entry.kind === 'header') {
        return (
          <View style={index > 0 && styles.spacedHeader}>
            <SectionHeader title={entry.title} />
          </View>
        );
      }
      return hasCardPerItem ? (
        <View style={!entry.isLast && styles.spacedCard}>
          <Card>{renderRow(entry.item)}</Card>
        </View>
      ) : (
        <Card isFirstSlice={entry.isFirst} isLastSlice={entry.isLast}>
          {renderRow(entry.item)}
        </Card>
      );
    },
    [renderRow, hasCardPerItem],
  );

  return (
    <FlatList
      ref={listRef}
      testID="card-list"
      data={entries}
      renderItem={renderEntry}
      // Without it, each render of the list renders every row, as on a keystroke in a search.
      strictMode
      initialNumToRender={INITIAL_ENTRY_COUNT}
      windowSize={WINDOW_SIZE}
      contentContainerStyle={useScrollContentStyle()}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={useRefreshControl(onRefresh)}
      onEndReached={onLoadMore}
      ListHeaderComponent={header}
      ListFooterComponent={onLoadMore ? <NextPageIndicator /> : footer}
    />
  );
}

const styles = StyleSheet.create({
  spacedHeader: { paddingTop: spacing.sm },
  spacedCard: { paddingBottom: spacing.md },
  indicator: { padding: spacing.lg },
});
