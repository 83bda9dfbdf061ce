import { LoadingIndicator } from './LoadingIndicator';
import { QueryBoundary } from './QueryBoundary';
import { useRefreshControl } from './useRefreshControl';
import { VirtualizedSection } from './VirtualizedSection';

/** A VirtualizedSection for a query whose `data` is an array, with paging and pull to refresh. */
export function PagedList({ query, ...sectionProps }) {
  const refreshControl = useRefreshControl(query.refetch);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      query.fetchNextPage();
    }
  }

  return (
    <QueryBoundary query={query}>
      {items => (
        <VirtualizedSection
          items={items}
          ListFooterComponent={query.isFetchingNextPage ? <LoadingIndicator /> : null}
          onEndReached={loadNextPage}
          refreshControl={refreshControl}
          {...sectionProps}
        />
      )}
    </QueryBoundary>
  );
}
