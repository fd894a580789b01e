import { THEO, aChart } from '@smidgen/dev/samples';
import { Banner, Button } from '@smidgen/mobile/src/components';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { GUIDE, openApp } from '../harness';

let nowMs = 0;
const wait = (ms: number) => (nowMs += ms);

beforeEach(() => {
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
  wait(60_000);
});

/** Unlike the harness's `press`, this puts a finger down first. */
function touch(name: string | RegExp, pageY = 0) {
  const button = screen.getByRole('button', { name });
  const finger = { nativeEvent: { pageX: 0, pageY } };
  fireEvent(button, 'pressIn', finger);
  fireEvent.press(button);
}

function Example({ label = 'Done', banner = false, onDone }) {
  return (
    <>
      {banner && <Banner message="The plan has changed." />}
      <Button label="More" onPress={() => {}} />
      <Button label={label} onPress={onDone} />
    </>
  );
}

function showExample() {
  const onDone = jest.fn();
  render(<Example onDone={onDone} />);
  return onDone;
}

test.each([
  { afterMs: 399, presses: 0 },
  { afterMs: 400, presses: 1 },
])('a touch $afterMs ms after a button appears makes $presses presses', ({ afterMs, presses }) => {
  const onDone = showExample();

  wait(afterMs);
  touch('Done');

  expect(onDone).toHaveBeenCalledTimes(presses);
});

test('a button whose label has just changed ignores a touch', () => {
  const onDone = showExample();
  wait(1000);

  screen.rerender(<Example label="Discard" onDone={onDone} />);
  touch('Discard');

  expect(onDone).not.toHaveBeenCalled();
});

test('a button that a banner has just moved ignores a touch', () => {
  const onDone = showExample();
  wait(1000);

  screen.rerender(<Example banner onDone={onDone} />);
  touch('Done');

  expect(onDone).not.toHaveBeenCalled();
});

test.each([
  { distance: 10, presses: 0 },
  { distance: 60, presses: 1 },
])('a quick second tap $distance points away makes $presses presses', ({ distance, presses }) => {
  const onDone = showExample();
  wait(1000);

  touch('More');
  wait(200);
  touch('Done', distance);

  expect(onDone).toHaveBeenCalledTimes(presses);
});

test('a screen that Back has just uncovered ignores a touch', async () => {
  const app = await openApp({ charts: [aChart()] });
  await app.press('Settings');
  wait(1000);

  await app.back();
  touch('Reaction');
  await app.settle();

  expect(app.pathname()).toBe('/');
});

test('a screen that a sheet has just uncovered ignores a touch', async () => {
  const app = await openApp({ charts: [aChart(), aChart({ patient: THEO })] });
  await app.press('Reaction');
  wait(1000);

  await app.press('Dismiss');
  touch(/^Theo/);
  await app.settle();

  expect(app.pathname()).toBe('/');
});

test('the call above the symptoms takes a touch at once', async () => {
  const app = await openApp({ charts: [aChart()], path: GUIDE });

  touch('Call 911');
  await app.settle();

  expect(app.services.dialer.dialed).toEqual(['911']);
});

test('the call in the severe steps takes the second half of a double tap', async () => {
  const app = await openApp({ charts: [aChart()], path: GUIDE });
  wait(1000);

  touch('Severe or not sure');
  await app.settle();
  touch('Call emergency 911');

  expect(app.services.dialer.dialed).toEqual(['911']);
});
