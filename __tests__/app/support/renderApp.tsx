/** Renders the whole app, with the real engine, over a fake phone. */
import 'react-native-gesture-handler/jestSetup';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, Modal } from 'react-native';
import App from '../../../App';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../../app/components/DoubleTapGuard';
import { createFakePhone } from './fakePhone';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

/** Covers the countdown and the fake server's opener. */
const OPENER_END_MS = 5_500;
/** Covers the fake server's save and the end cue. */
export const SAVE_MS = 1_500;
const SHEET_ANIMATION_MS = 200;

// React's development build captures a stack trace for each element, and Jest's limit is 100.
Error.stackTraceLimit = 10;

let phone;

beforeEach(() => {
  // Otherwise each audio frame starts an animation, and thousands of fake timers slow a test.
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  jest.useFakeTimers({
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
  });
});

/** A sheet renders its content only after its container has been measured. */
function layOutOpenSheets() {
  for (const modal of screen.UNSAFE_queryAllByType(Modal)) {
    const container = modal.find(
      node => node.type === 'View' && node.props.onLayout,
    );
    fireEvent(container, 'layout', {
      nativeEvent: { layout: { width: 390, height: 844 } },
    });
  }
}

/** Advances the phone's clock, then lets open sheets render their content. */
export async function advancePhoneTime(durationMs) {
  await act(() => phone.advanceTime(durationMs));
  layOutOpenSheets();
  await act(() => jest.advanceTimersByTimeAsync(SHEET_ANIMATION_MS));
}

/** `advancePhoneTime`, then waits until new controls accept touches. */
export async function advanceTime(durationMs = 0) {
  await advancePhoneTime(durationMs);
  await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_TIMEOUT_MS));
}

export async function renderApp(fakePhone, renderOptions) {
  phone = fakePhone;
  AppState.addEventListener.mockClear();
  render(<App services={phone.services} />, renderOptions);
  await advanceTime();
  return phone;
}

export function launchApp(phoneOptions) {
  return renderApp(createFakePhone(phoneOptions));
}

/** Kills the app and returns a phone with the same storage, identity and server data. */
export function killApp(phoneOptions) {
  screen.unmount();
  const { user, facts, sessions, signedInUid, identityCount } = phone.backend;
  const nextPhone = createFakePhone({ user, facts, sessions, ...phoneOptions });
  Object.assign(nextPhone.backend, { signedInUid, identityCount });
  phone.storage.items.forEach((value, key) =>
    nextPhone.storage.items.set(key, value),
  );
  return nextPhone;
}

export function relaunchApp(phoneOptions) {
  return renderApp(killApp(phoneOptions));
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** A tab has the role `button` on iOS, which is Jest's default platform. */
export function openTab(title) {
  return pressControl(title);
}

export function readStorageText() {
  return [...phone.storage.items.values()].join('');
}

export async function setSwitch(name, value) {
  fireEvent(screen.getByRole('switch', { name }), 'valueChange', value);
  await advanceTime();
}

export async function setOnline(isOnline) {
  act(() => phone.connectivity.setOnline(isOnline));
  await advanceTime();
}

export async function setAppState(status) {
  act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(status),
    ),
  );
  await advanceTime();
}

export async function startSession() {
  await pressControl('Start');
  await advanceTime(OPENER_END_MS);
}

/** Speaks `text` and waits for the end of the companion's reply. */
export async function takeTurn(text, reply = {}) {
  phone.server.getReply = () => ({ clauses: ['Really?'], ...reply });
  await advanceTime(phone.startSpeaking(text) + 3_000);
}

/** Starts a session and taps End `durationSec` after the countdown. */
export async function runSession(durationSec) {
  await pressControl('Start');
  await advanceTime(3_000 + durationSec * 1_000);
  await pressControl('End');
  await advanceTime(SAVE_MS);
}
