import { useEffect, useRef, useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';

// A touch that moves before this delay fails the gesture, and is left to the scroll views.
export const LONG_PRESS_MS = 350;
const EDGE_WIDTH = 16;
const EDGE_SCROLL_INTERVAL_MS = 250;

function clampIndex(index, columnCount) {
  return Math.min(columnCount - 1, Math.max(0, index));
}

/**
 * Selects a row's columns by long press and drag, and scrolls while the finger is at an edge.
 * Returns `{ gesture, selection }`, and calls `onSelect(selection)` on release.
 * A selection has `startIndex` and `endIndex`, in the order of the drag.
 */
export function useDragSelection({ testID, layout, columnCount, onSelect }) {
  const { cellWidth, nameWidth, windowWidth, scrollByColumns } = layout;
  const [selection, setRenderedSelection] = useState(null);
  // Gesture events can arrive faster than renders.
  const selectionRef = useRef(null);
  const edgeStep = selection?.edgeStep ?? 0;

  function setSelection(nextSelection) {
    selectionRef.current = nextSelection;
    setRenderedSelection(nextSelection);
  }

  function getColumnIndex({ x }) {
    return clampIndex(Math.floor(x / cellWidth), columnCount);
  }

  function startDrag(event) {
    setSelection({ startIndex: getColumnIndex(event), endIndex: getColumnIndex(event), edgeStep: 0 });
  }

  function updateDrag(event) {
    const endIndex = getColumnIndex(event);
    const nextEdgeStep =
      Number(event.absoluteX > windowWidth - EDGE_WIDTH) - Number(event.absoluteX < nameWidth);
    if (endIndex !== selectionRef.current.endIndex || nextEdgeStep !== selectionRef.current.edgeStep) {
      setSelection({ ...selectionRef.current, endIndex, edgeStep: nextEdgeStep });
    }
  }

  function finishDrag({ canceled }) {
    const finalSelection = selectionRef.current;
    setSelection(null);
    if (!canceled && finalSelection.startIndex !== finalSelection.endIndex) {
      onSelect(finalSelection);
    }
  }

  useEffect(() => {
    if (edgeStep === 0) {
      return undefined;
    }
    const interval = setInterval(() => {
      const { current } = selectionRef;
      scrollByColumns(edgeStep);
      setSelection(current && { ...current, endIndex: clampIndex(current.endIndex + edgeStep, columnCount) });
    }, EDGE_SCROLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [edgeStep, columnCount, scrollByColumns]);

  const gesture = usePanGesture({
    testID,
    activateAfterLongPress: LONG_PRESS_MS,
    disableReanimated: true,
    onActivate: startDrag,
    onUpdate: updateDrag,
    onDeactivate: finishDrag,
  });
  return { gesture, selection };
}
