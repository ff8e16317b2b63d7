// Renders the app as index.tsx does, with the phone's devices. Import it before any module of the app.
import './nativeModules';
import '@/lib/intlPolyfills';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { AppRoot } from '@/AppRoot';
import { phoneDevices } from '@/lib/device/phone';
import { resetDatabaseFile } from './nativeSqlite';
import { routeContext } from './routes';

export const TODAY = '2026-11-18';
export const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

export const CRASH_TITLE = 'This screen ran into a problem';
export const SIMULATED_CRASH = 'Simulated render error';
// Any other warning fails the test. Reanimated logs the second because Jest's views have no native tag.
const EXPECTED_LOGS = [SIMULATED_CRASH, 'animatedRef is not initialized in useScrollOffset'];

let consoleSpies;

beforeEach(async () => {
  jest.useFakeTimers({
    now: new Date(`${TODAY}T10:00`),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  jest.clearAllMocks();
  consoleSpies = ['error', 'warn'].map((level) => jest.spyOn(console, level).mockImplementation());
  resetDatabaseFile();
  await AsyncStorage.clear();
  Dimensions.set({ window: WINDOW, screen: WINDOW });
});

afterEach(() => {
  const messages = consoleSpies.flatMap((spy) => spy.mock.calls).map((args) => args.join(' '));
  expect(messages.filter((message) => !EXPECTED_LOGS.some((text) => message.includes(text)))).toEqual([]);
});

/** A browser shows such strings. React Native throws. */
function findStringsOutsideText(children, parentType = '') {
  return children.flatMap((child) => {
    if (typeof child === 'string') return child && parentType !== 'Text' ? child : [];
    return child?.children ? findStringsOutsideText(child.children, child.type) : [];
  });
}

/** Lets pending queries, lazy imports and short timers finish. Each pass commits the renders that start the next. */
export async function waitUntilIdle() {
  for (let pass = 0; pass < 6; pass++) await act(() => jest.advanceTimersByTimeAsync(100));
  expect(findStringsOutsideText([screen.toJSON()].flat())).toEqual([]);
}

export async function emitDeviceEvent(name, event = {}) {
  await act(async () => DeviceEventEmitter.emit(name, event));
  await waitUntilIdle();
}

export async function navigateTo(href) {
  await act(async () => router.push(href));
  await waitUntilIdle();
}

/** Starts the app on Home, then opens `href`. A new `devices` object stands for a new process. */
export async function launchApp(href = '/', devices = { ...phoneDevices }) {
  await renderAsync(<AppRoot routes={routeContext} devices={devices} />);
  await waitUntilIdle();
  if (href !== '/') await navigateTo(href);
}

export async function pressControl(name, role = 'button') {
  const control = screen.getByRole(role, { name });
  await act(async () => void fireEvent.press(control));
  await waitUntilIdle();
}

/** The visible dialogs. They are not accessibility elements, so `getByRole` does not find them. */
export function queryDialogs() {
  return screen.queryAllByLabelText(/./).filter((element) => element.props.role === 'dialog');
}

export async function typeText(label, text) {
  await act(async () => void fireEvent.changeText(screen.getByLabelText(label), text));
}
