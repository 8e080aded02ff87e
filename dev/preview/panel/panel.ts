import dayjs from 'dayjs';
import { postJson } from '../../postJson';
import { PREVIEW_ROUTES, type PreviewConfig } from '../config';
import type { PreviewConnectivity } from '../device/connectivity';
import { hasInputDevice, type PreviewMicrophone } from '../device/microphone';
import type { PreviewDevice } from '../device/previewDevice';
import { getElement } from '../dom';
import { createPanelHandler, showPanelMessage } from './panelMessage';

const DATE_INPUT_FORMAT = 'YYYY-MM-DDTHH:mm';
const DAY_MS = 24 * 60 * 60 * 1000;

async function showMicrophoneStatus(): Promise<void> {
  const isVirtual = !(await hasInputDevice());
  getElement('microphone-kind').textContent = isVirtual
    ? '· virtual microphone'
    : '';
  getElement('microphone-status').textContent = isVirtual
    ? 'Virtual, because this machine has none. Type your turns above.'
    : "The browser's default input.";
}

function bindTypedTurnForm(microphone: PreviewMicrophone): void {
  const input = getElement<HTMLInputElement>('typed-turn-text');
  getElement('typed-turn-form').onsubmit = createPanelHandler(async () => {
    const response = await postJson(PREVIEW_ROUTES.typedSpeech, {
      text: input.value,
    });
    await microphone.injectAudio(await response.arrayBuffer());
    input.value = '';
  });
}

async function setClockOffset(offsetMs: number): Promise<void> {
  await postJson(PREVIEW_ROUTES.clockOffset, { offsetMs });
  location.reload();
}

function bindDateForm(clockOffsetMs: number): void {
  const input = getElement<HTMLInputElement>('date-input');
  input.value = dayjs(Date.now() + clockOffsetMs).format(DATE_INPUT_FORMAT);
  // Firestore's server timestamps use the real time, so the clock must not fall behind it.
  input.min = dayjs().format(DATE_INPUT_FORMAT);
  getElement('date-form').onsubmit = createPanelHandler(() =>
    setClockOffset(Math.max(0, dayjs(input.value).diff())),
  );
  getElement('next-day').onclick = createPanelHandler(() =>
    setClockOffset(clockOffsetMs + DAY_MS),
  );
  getElement('reset-date').onclick = createPanelHandler(() =>
    setClockOffset(0),
  );
}

function bindAirplaneMode(connectivity: PreviewConnectivity): void {
  const checkbox = getElement<HTMLInputElement>('airplane-mode');
  checkbox.checked = connectivity.isAirplaneModeOn();
  checkbox.onchange = (): void =>
    connectivity.setAirplaneMode(checkbox.checked);
}

async function runNudgeJob(): Promise<void> {
  await postJson(PREVIEW_ROUTES.nudgeJob, {});
  showPanelMessage(
    'The nudge job ran. A nudge needs notifications on, a time inside their window, and no session or nudge yet that day.',
  );
}

export function bindPanel(
  { chatModel, clockOffsetMs }: PreviewConfig,
  { services }: PreviewDevice,
): void {
  getElement('chat-model').textContent =
    chatModel ??
    'Rule-based stand-in. Set AI_CHAT_URL, AI_CHAT_MODEL and AI_CHAT_KEY in .env.local for a real model.';
  void showMicrophoneStatus();
  navigator.mediaDevices.ondevicechange = showMicrophoneStatus;
  bindTypedTurnForm(services.microphone);
  bindDateForm(clockOffsetMs);
  bindAirplaneMode(services.connectivity);
  getElement('run-nudge-job').onclick = createPanelHandler(runNudgeJob);
}
