import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Animated } from 'react-native';
import { usePrefersReducedMotion } from '../basics/accessibility';

// The screen that saved is still sliding away for about this long.
const DELAY_MS = 300;

/** Its child swells and settles once when `done` turns true. One that starts done stays still. */
export function Bounce({ done, children }: { done: boolean; children: ReactNode }): ReactElement {
  const prefersReducedMotion = usePrefersReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));
  const wasDone = useRef(done);

  useEffect(() => {
    const becameDone = done && !wasDone.current;
    wasDone.current = done;
    if (!becameDone || prefersReducedMotion) return;

    Animated.sequence([
      Animated.timing(scale, {
        toValue: 1.3,
        delay: DELAY_MS,
        duration: 140,
        useNativeDriver: true,
      }),
      Animated.spring(scale, { toValue: 1, bounciness: 12, useNativeDriver: true }),
    ]).start();
  }, [done, prefersReducedMotion, scale]);

  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
}
