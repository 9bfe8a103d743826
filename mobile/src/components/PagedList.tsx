import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';
import { getErrorMessage } from '../api/errors';
import { tCommon } from '../i18n/messages/common';
import { useTheme } from '../theme/useTheme';
import { Box } from './Box';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Notice } from './Notice';
import { QueryFallback } from './QueryView';
import { CONTENT_CLASSES } from './Screen';
import { Spinner } from './Skeleton';
import { useRefreshControl } from './useRefreshControl';

export interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  /** Replaces `query.data`, for a list that merges in local records. */
  items?: Item[];
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  empty: EmptyStateProps;
  /** An empty filtered list reads "nothing matches" instead of `empty`. */
  isFiltered?: boolean;
}

/** A virtualized list with paging, refresh and every query state. Use it in `<Screen isScrollable={false}>`. */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  header,
  empty,
  isFiltered,
}: PagedListProps<Item>): ReactNode {
  const { toStyle } = useTheme();
  const refreshControl = useRefreshControl();
  // While paused, placeholder rows would stay on screen under a filter that they do not match.
  const loadedItems = query.isPlaceholderData && query.isPaused ? undefined : query.data;
  const noResults: EmptyStateProps = {
    icon: 'search-outline',
    title: tCommon('noResults'),
    hint: tCommon('noResultsHint'),
  };

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  }

  return (
    <FlatList
      data={items ?? loadedItems}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={toStyle(CONTENT_CLASSES, 'pb-8')}
      ListHeaderComponent={header ? <Box className="gap-3">{header}</Box> : undefined}
      ListEmptyComponent={
        loadedItems ? <EmptyState {...(isFiltered ? noResults : empty)} /> : <QueryFallback query={query} />
      }
      ListFooterComponent={
        <Box>
          {query.isFetchingNextPage && <Spinner />}
          {query.isError && loadedItems && (
            <Notice
              tone="danger"
              message={getErrorMessage(query.error)}
              action={{ label: tCommon('retry'), onPress: query.refetch }}
            />
          )}
        </Box>
      }
    />
  );
}
