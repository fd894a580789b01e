import { useRef, useState, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, ViewProps } from 'react-native';

const NEAR_SHARE = 1 / 3;

interface ScrollTarget {
  listProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** For a direct child of the list. */
  targetProps: ViewProps;
  isNear: boolean;
  scrollThere: () => void;
}

/** A place far down a list, for a button that jumps to it. */
export function useScrollTarget(): ScrollTarget {
  const list = useRef<ScrollView>(null);
  const [top, setTop] = useState(0);
  const [isNear, setIsNear] = useState(false);

  return {
    listProps: {
      ref: list,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => setIsNear(nativeEvent.contentOffset.y > top * NEAR_SHARE),
    },
    targetProps: { onLayout: ({ nativeEvent }) => setTop(nativeEvent.layout.y) },
    isNear,
    scrollThere: () => list.current?.scrollTo({ y: top }),
  };
}
