import { useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

const LENGTHS = { x: 'width', y: 'height' } as const;

/** Props that keep the same spot in the middle of a scroll view while its content is resized. */
export function useKeptCentre(
  axis: 'x' | 'y',
): ScrollViewProps & { ref: RefObject<ScrollView | null> } {
  const ref = useRef<ScrollView>(null);
  const view = useRef({ length: 0, contentLength: 0, centreShare: 0.5 });
  const length = LENGTHS[axis];

  return {
    ref,
    scrollEventThrottle: 50,
    onLayout: ({ nativeEvent }) => {
      view.current.length = nativeEvent.layout[length];
    },
    onScroll: ({ nativeEvent: { contentOffset, contentSize } }) => {
      // Shrinking content scrolls by itself, before its new size is reported.
      if (Math.abs(contentSize[length] - view.current.contentLength) > 1) return;
      view.current.centreShare =
        (contentOffset[axis] + view.current.length / 2) / contentSize[length];
    },
    onContentSizeChange: (width, height) => {
      view.current.contentLength = { width, height }[length];
      const offset =
        view.current.centreShare * view.current.contentLength - view.current.length / 2;
      ref.current?.scrollTo({ [axis]: Math.max(0, offset), animated: false });
    },
  };
}
