/**
 * The app's own timers stand still, so that a slow machine never sees a toast end or a retry begin
 * that a quick one would not. What requests and React need to make progress stays real.
 */
export function stopTimers() {
  jest.useFakeTimers({
    doNotFake: [
      'Date',
      'hrtime',
      'performance',
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
    ],
  });
}
