import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { RowSeparator } from './RowSeparator';

const CONTENT_STYLE = { padding: 16 };
// A new first row must appear, instead of being added above the visible area.
const SCROLL_ANCHORING = { disabled: true };

function getItemId(item) {
  return item.id;
}

/** A scrolling section for many `items`. `renderItem(item)` returns a ListItem. Other props go to FlashList. */
export function VirtualizedSection({
  items,
  renderItem,
  header,
  empty,
  getItemKey = getItemId,
  ...listProps
}) {
  function renderRow({ item, index }) {
    const isLast = index === items.length - 1;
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
    <FlashList
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderRow}
      ListHeaderComponent={header ? <View className="gap-4 pb-4">{header}</View> : null}
      ListEmptyComponent={empty}
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
