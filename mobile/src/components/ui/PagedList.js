import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { LoadingIndicator } from './LoadingIndicator';
import { QueryBoundary } from './QueryBoundary';
import { RowSeparator } from './RowSeparator';
import { useRefreshControl } from './useRefreshControl';

const CONTENT_STYLE = { padding: 16 };
// A new first row must appear, instead of being added above the visible area.
const SCROLL_ANCHORING = { disabled: true };

function getItemId(item) {
  return item.id;
}

/** A virtualized section for a query whose `data` is an array. `renderItem(item)` returns a ListItem. */
export function PagedList({ query, renderItem, header, empty, getItemKey = getItemId }) {
  const refreshControl = useRefreshControl(query.refetch);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      query.fetchNextPage();
    }
  }

  function renderRow({ item, index }) {
    const isLast = index === query.data.length - 1;
    return (
      <View
        className={`overflow-hidden bg-surface ${index === 0 ? 'rounded-t-xl' : ''} ${isLast ? 'rounded-b-xl' : ''}`}
      >
        {index > 0 && <RowSeparator />}
        {renderItem(item)}
      </View>
    );
  }

  return (
    <QueryBoundary query={query}>
      {items => (
        <FlashList
          data={items}
          keyExtractor={getItemKey}
          renderItem={renderRow}
          ListHeaderComponent={header ? <View className="gap-4 pb-4">{header}</View> : null}
          ListEmptyComponent={empty}
          ListFooterComponent={query.isFetchingNextPage ? <LoadingIndicator /> : null}
          onEndReached={loadNextPage}
          refreshControl={refreshControl}
          contentContainerStyle={CONTENT_STYLE}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          keyboardShouldPersistTaps="handled"
        />
      )}
    </QueryBoundary>
  );
}
