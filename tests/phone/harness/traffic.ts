import { setImmediate } from 'node:timers/promises';
import { act } from '@testing-library/react-native';

/** Real HTTP, counted, so that a test can wait for the app to come to rest without sleeping. */
export function watchTraffic() {
  const requests: Promise<Response>[] = [];

  async function fetchWhole(url, init) {
    const response = await globalThis.node.fetch(url, init);
    await response.clone().arrayBuffer();
    return response;
  }

  function fetch(url, init) {
    const request = fetchWhole(url, init);
    requests.push(request);
    return request;
  }

  async function settle() {
    // An answer leads to a render, whose effects can lead to the next request.
    for (let quietRounds = 0; quietRounds < 2;) {
      const started = requests.splice(0);
      await act(async () => {
        await Promise.allSettled(started);
        jest.advanceTimersByTime(0);
        await setImmediate();
      });
      quietRounds = started.length + requests.length === 0 ? quietRounds + 1 : 0;
    }
  }

  return { fetch, settle };
}
