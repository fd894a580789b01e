import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ComponentType, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { LocaleSettings } from './locale';

/** A field mounts the picker while it is open, and takes it away after `onClose`. */
export interface DateTimePickerProps {
  mode: 'date' | 'time' | 'datetime';
  /** The label of the field that it serves. */
  label: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** On iOS, at each turn of the wheel. On Android, once, when the dialog is confirmed. */
  onChange: (value: Date) => void;
  /** Android's dialog has closed. The wheel on iOS never closes itself. */
  onClose: () => void;
}

function IosWheel(props: DateTimePickerProps & { is24Hour: boolean }): ReactElement {
  return (
    <NativePicker
      accessibilityLabel={`${props.label} picker`}
      display="spinner"
      // The wheel takes its language, calendar and clock from this.
      locale={props.is24Hour ? 'en-GB' : 'en-US'}
      mode={props.mode}
      value={props.value}
      minimumDate={props.minimumDate}
      maximumDate={props.maximumDate}
      onValueChange={(_event, value) => props.onChange(value)}
      style={styles.wheel}
    />
  );
}

// The library's own Android component reopens its dialog whenever a callback changes.
function AndroidDialogs(props: DateTimePickerProps & { is24Hour: boolean }): null {
  const finish = useEffectEvent((picked: Date | null) => {
    if (picked) props.onChange(picked);
    props.onClose();
  });
  const open = useEffectEvent(() => askInDialogs(props, props.is24Hour));

  useEffect(() => {
    void open().then((picked) => finish(picked));
  }, []);

  return null;
}

/** Given only a latest date, Android's dialog snaps back to 1970 from any earlier year. */
const EARLIEST_DATE = new Date(1900, 0, 1);

/** Android has no dialog for a date and a time together, so it asks for one after the other. */
async function askInDialogs(
  { mode, value, minimumDate, maximumDate }: DateTimePickerProps,
  is24Hour: boolean,
): Promise<Date | null> {
  const ask = (part: 'date' | 'time', start: Date): Promise<Date | null> =>
    new Promise((resolve) => {
      DateTimePickerAndroid.open({
        mode: part,
        value: start,
        minimumDate: minimumDate ?? EARLIEST_DATE,
        maximumDate,
        is24Hour,
        // A date with no earliest day, such as a birth date, is too far back to page to.
        display: part === 'date' && !minimumDate ? 'spinner' : 'default',
        onValueChange: (_event, picked) => resolve(picked),
        onDismiss: () => resolve(null),
        onError: () => resolve(null),
      });
    });

  if (mode !== 'datetime') return ask(mode, value);
  const date = await ask('date', value);
  return date && ask('time', date);
}

export function createDeviceDateTimePicker(
  locale: Pick<LocaleSettings, 'uses24HourClock'>,
): ComponentType<DateTimePickerProps> {
  const Picker = Platform.OS === 'android' ? AndroidDialogs : IosWheel;
  return function DevicePicker(props) {
    return <Picker {...props} is24Hour={locale.uses24HourClock} />;
  };
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center', maxWidth: '100%' } });
