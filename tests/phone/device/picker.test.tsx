import { createDeviceDateTimePicker } from '@smidgen/mobile/src/services/device/DateTimePicker';
import { renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { androidDialog, chooseInPicker } from '../harness/native-picker';

const SHOWN = new Date('2027-01-07T18:30');
const CHOSEN = new Date('2027-01-06T19:10');

const DeviceDateTimePicker = createDeviceDateTimePicker({ uses24HourClock: true });

function Picker({ onChange = () => {}, onClose = () => {} }) {
  return (
    <DeviceDateTimePicker
      mode="datetime"
      label="Time"
      value={SHOWN}
      onChange={onChange}
      onClose={onClose}
    />
  );
}

beforeEach(() => androidDialog.open.mockClear());

test('the chosen date and time are reported once', async () => {
  const onChange = jest.fn();

  await chooseInPicker('Time', CHOSEN, () => renderAsync(<Picker onChange={onChange} />));

  expect(onChange.mock.calls).toEqual([[CHOSEN]]);
});

if (Platform.OS === 'android') {
  test('the time dialog follows the date dialog, on the date that was chosen', async () => {
    await chooseInPicker('Time', CHOSEN, () => renderAsync(<Picker />));

    expect(androidDialog.open.mock.calls).toMatchObject([
      [{ value: SHOWN.getTime() }],
      [{ value: CHOSEN.getTime(), is24Hour: true }],
    ]);
  });

  test('with no earliest day, the dialog goes back before 1970', async () => {
    await renderAsync(<Picker />);

    const [{ minimumDate }] = androidDialog.open.mock.lastCall;
    expect(new Date(minimumDate).getFullYear()).toBe(1900);
  });

  test('a dismissed dialog closes the picker and changes nothing', async () => {
    const handlers = { onChange: jest.fn(), onClose: jest.fn() };

    await renderAsync(<Picker {...handlers} />);

    expect(handlers.onClose).toHaveBeenCalledTimes(1);
    expect(handlers.onChange).not.toHaveBeenCalled();
  });

  test('a render with new callbacks does not reopen the dialog', async () => {
    await renderAsync(<Picker />);

    await screen.rerenderAsync(<Picker />);

    expect(androidDialog.open).toHaveBeenCalledTimes(1);
  });
}
