import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';

import { getLoadedItems, loadNextPage } from '../hooks/usePagedQuery';
import { createThemedStyles, radii, spacing, useTheme } from '../theme';
import { Divider } from './Card';
import { QueryFallback, StaleDataBanner } from './QueryView';
import { useBottomInset } from './Screen';
import { SectionHeader } from './SectionHeader';
import { ErrorBanner } from './States';
import { useRefreshControl } from './useRefreshControl';

/** In window heights. The default of 21 keeps over 200 rows mounted. */
const RENDERED_WINDOW_COUNT = 9;

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>, unknown>;
  getKey: (item: Item) => string;
  /** With a stable function, loading a page renders only the new items. */
  renderItem: (item: Item) => ReactElement;
  /** Shown when the list has no items; usually an `EmptyState`. */
  empty: ReactElement;
  /** Scrolls with the list, above its items, in every state. */
  header?: ReactNode;
  /** Consecutive items with the same title are grouped under that heading. */
  getSectionTitle?: (item: Item) => string;
  /** `rows` groups the items in a card with dividers. With `cards`, each item draws its own. */
  layout?: 'rows' | 'cards';
  skeleton?: ReactElement;
  /** Refetches what else the screen shows, such as counts, on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

function RenderedItem<Item>({
  item,
  renderItem,
}: { item: Item } & Pick<PagedListProps<Item>, 'renderItem'>): ReactElement {
  return renderItem(item);
}

// `memo` drops the type parameter.
const ItemContent = memo(RenderedItem) as typeof RenderedItem;

/**
 * A virtualized list over an infinite query, with pull to refresh and every query state. Put it in
 * a `Screen` with `scrollable={false}`.
 */
export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  empty,
  header,
  getSectionTitle,
  layout = 'rows',
  skeleton,
  onRefresh,
}: PagedListProps<Item>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), onRefresh?.()]));
  const items = useMemo(() => getLoadedItems(query.data), [query.data]);

  function isSameSection(item: Item, neighbor: Item | undefined): boolean {
    return neighbor !== undefined && getSectionTitle?.(item) === getSectionTitle?.(neighbor);
  }

  function renderCell({ item, index }: { item: Item; index: number }): ReactElement {
    const isFirst = !isSameSection(item, items[index - 1]);
    const isLast = !isSameSection(item, items[index + 1]);
    const content = <ItemContent item={item} renderItem={renderItem} />;
    return (
      <View style={[styles.stack, (isLast || layout === 'cards') && styles.spaced]}>
        {isFirst && getSectionTitle && <SectionHeader title={getSectionTitle(item)} />}
        {layout === 'cards' ? (
          content
        ) : (
          <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
            {!isFirst && <Divider />}
            {content}
          </View>
        )}
      </View>
    );
  }

  return (
    <FlatList
      // Lets a hardware keyboard scroll a list whose rows take no focus.
      tabIndex={0}
      data={items}
      keyExtractor={getKey}
      renderItem={renderCell}
      initialNumToRender={15}
      windowSize={RENDERED_WINDOW_COUNT}
      onEndReached={query.isFetchNextPageError ? undefined : () => loadNextPage(query)}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.xs }]}
      ListHeaderComponent={
        <View style={styles.stack}>
          {!query.isFetchNextPageError && <StaleDataBanner query={query} />}
          {header}
          {/* This empty child adds the gap under the header only when the header has content. */}
          <View />
        </View>
      }
      ListEmptyComponent={query.data ? empty : <QueryFallback query={query} skeleton={skeleton} />}
      ListFooterComponent={
        <View>
          {query.isFetchingNextPage && (
            <ActivityIndicator
              aria-label="Loading more"
              color={colors.textSecondary}
              style={styles.spaced}
            />
          )}
          {query.isFetchNextPageError && (
            <ErrorBanner error={query.error} onRetry={() => loadNextPage(query)} />
          )}
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { padding: spacing.lg },
  stack: { gap: spacing.md },
  spaced: { marginBottom: spacing.md },
  row: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
