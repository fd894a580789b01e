import { TARGET } from '@smidgen/theme';
import { useRef, useState } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import { useTopEdge } from '../../../components';

interface CallInView {
  listProps: ScrollViewProps;
  /** For the direct child of the list that ends with the call button. */
  sectionProps: ViewProps;
  isInView: boolean;
}

interface Layout {
  scrolled: number;
  listHeight: number;
  callBottom: number;
}

/** Whether the call button shows, which large text, a small screen or scrolling can each prevent. */
export function useCallInView(): CallInView {
  const layout = useRef<Layout>({
    scrolled: 0,
    listHeight: Infinity,
    callBottom: TARGET.emergency,
  });
  const topEdge = useTopEdge();
  const [isInView, setIsInView] = useState(true);

  function update(change: Partial<Layout>): void {
    layout.current = { ...layout.current, ...change };
    const { scrolled, listHeight, callBottom } = layout.current;
    const bottomOnScreen = callBottom - scrolled;
    setIsInView(bottomOnScreen >= TARGET.emergency && bottomOnScreen <= listHeight);
  }

  return {
    listProps: {
      ...topEdge,
      onScroll(event) {
        topEdge.onScroll?.(event);
        // iOS lets a list be pulled down past its top.
        update({ scrolled: Math.max(0, event.nativeEvent.contentOffset.y) });
      },
      onLayout: ({ nativeEvent }) => update({ listHeight: nativeEvent.layout.height }),
    },
    sectionProps: {
      onLayout: ({ nativeEvent: { layout: section } }) =>
        update({ callBottom: section.y + section.height }),
    },
    isInView,
  };
}
