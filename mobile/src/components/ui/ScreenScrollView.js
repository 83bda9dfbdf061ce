import { createContext, useCallback, useContext, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useRefreshControl } from './useRefreshControl';

// Leaves room for a toast and a field's label above the element.
const SCROLL_MARGIN = 96;

const ScrollIntoViewContext = createContext(null);

export function ScreenScrollView({ onRefresh, children }) {
  const refreshControl = useRefreshControl(onRefresh);
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  const scrollIntoView = useCallback(element => {
    element.measureLayout(contentRef.current, (left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(top - SCROLL_MARGIN, 0) }),
    );
  }, []);

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" refreshControl={refreshControl}>
      <View ref={contentRef} className="gap-4 p-4 pb-8">
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}

/** Returns `scrollIntoView(element)`, or null outside a ScreenScrollView. */
export function useScrollIntoView() {
  return useContext(ScrollIntoViewContext);
}
