import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { useColors } from '../basics/theme';

/** Props for a list under the title bar. Once it scrolls, a line marks where its text is cut off. */
export function useTopEdge(): Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle' | 'style'> {
  const colors = useColors();
  const [isScrolled, setIsScrolled] = useState(false);

  return {
    onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0),
    scrollEventThrottle: 16,
    style: { borderTopWidth: 1, borderTopColor: isScrolled ? colors.hairline : 'transparent' },
  };
}
