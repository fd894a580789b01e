import { TOUCH_DELAY_MS } from '@smidgen/theme';
import { useLayoutEffect, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** How far apart, in points, the two halves of a double tap can land. */
const DOUBLE_TAP_DISTANCE = 32;

interface Touch {
  x: number;
  y: number;
  timeMs: number;
}

// A phone has one display, so every control shares these.
let displayChangedMs = -Infinity;
let lastTap: Touch | null = null;

function noteDisplayChange(): void {
  displayChangedMs = performance.now();
}

/**
 * For whatever covers, uncovers or moves other controls, such as a sheet or a banner. Every control
 * counts as new when the caller mounts or unmounts, and when `content` changes.
 */
export function useDelayTouches(content?: string): void {
  useLayoutEffect(() => {
    noteDisplayChange();
    return noteDisplayChange;
  }, [content]);
}

/** The first tap can scroll or move anything under the finger, so the second never counts. */
function isSecondTap(touch: Touch): boolean {
  if (!lastTap || touch.timeMs - lastTap.timeMs >= TOUCH_DELAY_MS) return false;
  return Math.hypot(touch.x - lastTap.x, touch.y - lastTap.y) < DOUBLE_TAP_DISTANCE;
}

interface TouchGuard {
  onTouchStart: (event: GestureResponderEvent) => void;
  isIgnoringTouch: () => boolean;
  /** Ends the touch, and returns whether the control should act on it. */
  acceptPress: () => boolean;
}

/**
 * Ignores a touch that was aimed at something else: one that began before the control, with this
 * `purpose`, had been in view for `TOUCH_DELAY_MS`. A press with no touch, such as TalkBack's,
 * always counts, and so does every press of an `immediate` control.
 */
export function useTouchGuard(purpose: string | undefined, immediate = false): TouchGuard {
  const shownMs = useRef(0);
  const currentTouch = useRef<Touch | null>(null);

  useLayoutEffect(() => {
    shownMs.current = performance.now();
  }, [purpose]);

  function onTouchStart({ nativeEvent }: GestureResponderEvent): void {
    currentTouch.current = {
      x: nativeEvent.pageX,
      y: nativeEvent.pageY,
      timeMs: performance.now(),
    };
  }

  function isIgnoringTouch(): boolean {
    const touch = currentTouch.current;
    if (!touch || immediate) return false;
    const inViewMs = touch.timeMs - Math.max(shownMs.current, displayChangedMs);
    return inViewMs < TOUCH_DELAY_MS || isSecondTap(touch);
  }

  function acceptPress(): boolean {
    const touch = currentTouch.current;
    const isAccepted = !isIgnoringTouch();
    currentTouch.current = null;
    if (touch && isAccepted) lastTap = { ...touch, timeMs: performance.now() };
    return isAccepted;
  }

  return { onTouchStart, isIgnoringTouch, acceptPress };
}
