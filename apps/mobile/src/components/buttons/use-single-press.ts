import { useRef, useState } from 'react';

/** What a control does when it is pressed. It may return a promise. */
export type PressHandler = () => unknown;

interface SinglePress {
  press: () => void;
  running: boolean;
}

/** Drops presses while the promise from an earlier one is unsettled. */
export function useSinglePress(handler: PressHandler | undefined): SinglePress {
  // State alone would let two taps through within one frame.
  const locked = useRef(false);
  const [running, setRunning] = useState(false);

  function press(): void {
    if (locked.current) return;
    const result = handler?.();
    if (!(result instanceof Promise)) return;

    locked.current = true;
    setRunning(true);
    void result.finally(() => {
      locked.current = false;
      setRunning(false);
    });
  }

  return { press, running };
}
