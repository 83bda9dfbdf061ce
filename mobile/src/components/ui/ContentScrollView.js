import { createContext, useCallback, useContext, useRef } from 'react';
import { ScrollView, View } from 'react-native';

// Leaves room for a toast and a field's label above the element.
const SCROLL_MARGIN = 96;

const ScrollIntoViewContext = createContext(null);

/** The scrolling body of a screen or a sheet. */
export function ContentScrollView({ contentClassName, refreshControl, children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  const scrollIntoView = useCallback(element => {
    element.measureLayout(contentRef.current, (left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(top - SCROLL_MARGIN, 0) }),
    );
  }, []);

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" refreshControl={refreshControl}>
      <View ref={contentRef} className={contentClassName}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}

/** Returns `scrollIntoView(element)`, or null outside a ContentScrollView. */
export function useScrollIntoView() {
  return useContext(ScrollIntoViewContext);
}
