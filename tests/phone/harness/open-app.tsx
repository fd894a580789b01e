import { preparePhone } from '@smidgen/dev/situation/prepare-phone';
import { DEFAULT_NOW, type SeededServer, type Situation } from '@smidgen/dev/situation/situation';
import { createMovableClock } from '@smidgen/dev/stand-ins/movable-clock';
import { createDeviceDateTimePicker } from '@smidgen/mobile/src/services/device/DateTimePicker';
import { AppProviders } from '@smidgen/mobile/src/shell/AppProviders';
import { act, cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { findControl } from './controls';
import { chooseInPicker } from './native-picker';
import { stopTimers } from './timers';
import { watchTraffic } from './traffic';

const servers: SeededServer[] = [];

afterEach(async () => {
  await cleanupAsync();
  await Promise.all(servers.splice(0).map((server) => server.close()));
});

/** Starts the real routes on stand-ins, against an in-memory server that shares their clock. */
export async function openApp(situation: Situation = {}) {
  const clock = createMovableClock(situation.now ?? DEFAULT_NOW, { frozen: true });
  const server: SeededServer = await globalThis.node.startSeededServer(situation, clock.now);
  servers.push(server);

  const { fetch, settle } = watchTraffic();
  const options = {
    clock,
    fetch,
    DateTimePicker: createDeviceDateTimePicker({ uses24HourClock: false }),
  };
  const services = await preparePhone(situation, server, options);

  async function start(path = '/') {
    renderRouter('apps/mobile/app', {
      initialUrl: path,
      wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
    });
    // After it, since renderRouter fakes every timer, and then no request would end.
    stopTimers();
    await settle();
  }

  async function perform(action: () => void) {
    act(action);
    await settle();
  }

  async function press(name: string | RegExp) {
    const control = await findControl(name);
    const isNativeSwitch = control.props.onChange !== undefined;
    const isOn = control.props.value ?? control.props.on;
    if (isNativeSwitch) fireEvent(control, 'valueChange', !isOn);
    else fireEvent.press(control);
    await settle();
  }

  async function openField(label: string) {
    if (!screen.queryByLabelText(`${label} picker`)) await press(label);
  }

  await start(situation.path);

  return {
    services,
    server,
    serverEntries: server.entries,
    serverRecords: server.records,
    settle,
    press,
    pathname: (): string => screen.getPathname(),
    async type(label: string | RegExp, text: string) {
      fireEvent.changeText(await screen.findByLabelText(label), text);
      await settle();
    },
    async pickDate(label: string, date: Date) {
      await chooseInPicker(label, date, () => openField(label));
      await settle();
    },
    setTime: (time: Date) => perform(() => clock.moveTo(time)),
    goOffline: () => perform(() => services.network.setOnline(false)),
    reconnect: () => perform(() => services.network.setOnline(true)),
    foreground: () => perform(() => services.lifecycle.foreground()),
    open: (path: string) => perform(() => router.navigate(path)),
    back: () => perform(() => router.back()),
    close: () => screen.unmount(),
    async restart(path?: string) {
      await cleanupAsync();
      await start(path);
    },
  };
}
