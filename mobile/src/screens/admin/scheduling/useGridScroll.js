import { createContext, useMemo, useRef, useState } from 'react';
import { Animated, useWindowDimensions } from 'react-native';
import { getColumnRange, getColumnWidths } from './gridLayout';

// Offsets are rounded to this step, so that the rows do not render for every scroll event.
const OFFSET_STEP = 100;

/** A context, so that a new range renders only each row's cells, and not its name or its gesture. */
export const ColumnRangeContext = createContext(null);

function extendOffsetRange(offsetRange, offset) {
  const roundedOffset = Math.round(offset / OFFSET_STEP) * OFFSET_STEP;
  const minOffset = Math.min(offsetRange.minOffset, roundedOffset);
  const maxOffset = Math.max(offsetRange.maxOffset, roundedOffset);
  const isUnchanged = minOffset === offsetRange.minOffset && maxOffset === offsetRange.maxOffset;
  return isUnchanged ? offsetRange : { minOffset, maxOffset };
}

/**
 * Returns the props of the horizontal scroll view, the `layout` that its rows share, and the `columnRange` that
 * they mount. The range only grows, so scrolling never unmounts the cell that a drag started on.
 */
export function useGridScroll({ columnCount, minCellWidth, initialColumnIndex }) {
  const { width, fontScale } = useWindowDimensions();
  const scrollViewRef = useRef(null);
  const offsetRef = useRef(0);
  const [scrollX] = useState(() => new Animated.Value(0));

  const layout = useMemo(() => {
    const { nameWidth, cellWidth } = getColumnWidths({ width, fontScale, columnCount, minCellWidth });
    const scrollByColumns = step =>
      scrollViewRef.current.scrollTo({ x: offsetRef.current + step * cellWidth, animated: false });
    return { nameWidth, cellWidth, windowWidth: width, scrollX, scrollByColumns };
  }, [width, fontScale, columnCount, minCellWidth, scrollX]);

  const initialOffset = initialColumnIndex * layout.cellWidth;
  const [offsetRange, setOffsetRange] = useState({ minOffset: initialOffset, maxOffset: initialOffset });
  const { firstIndex, lastIndex } = getColumnRange(offsetRange, layout, columnCount);
  const columnRange = useMemo(() => ({ firstIndex, lastIndex }), [firstIndex, lastIndex]);

  const onScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
        listener: event => {
          const offset = event.nativeEvent.contentOffset.x;
          offsetRef.current = offset;
          setOffsetRange(currentRange => extendOffsetRange(currentRange, offset));
        },
      }),
    [scrollX],
  );

  // The content's height changes with the footer, which must not move the grid.
  const hasScrolledRef = useRef(false);
  function scrollToInitialColumn() {
    if (!hasScrolledRef.current) {
      hasScrolledRef.current = true;
      layout.scrollByColumns(initialColumnIndex);
    }
  }

  return {
    layout,
    columnRange,
    scrollViewProps: { ref: scrollViewRef, onScroll, onContentSizeChange: scrollToInitialColumn },
  };
}
