/** Runs the real engine on the phone's services, against an in-memory server. */
import { startSession } from '../../../app/engine/session';
import { createSessionOutbox } from '../../../app/engine/sessionOutbox';
import type { SessionController } from '../../../app/engine/types';
import { createLocalStore } from '../../../app/services/localStoreService';
import { createFakeSessionApi } from '../../support/engine/fakeSessionApi';
import { createFakeSpeechCodec } from '../../support/engine/fakeSpeech';
import { SESSION_OPTIONS } from '../../support/engine/sessionHarness';
import type { FakePhone } from './fakePhone';
import { launchApp } from './launchApp';

/** Long enough for a short sentence and its reply. */
export const TURN_SEC = 5;

export const LABELS = {
  channelName: '대화',
  title: '도란',
  liveText: '듣고 있어요',
  mutedText: '마이크를 껐어요',
  pausedText: '잠시 멈췄어요',
  savingText: '저장하고 있어요',
  muteAction: '음소거',
  unmuteAction: '음소거 해제',
  endAction: '끝내기',
};

export function createPhoneSession<Phone extends FakePhone>() {
  const { phone, nativeModules, services } = launchApp<Phone>();
  const codec = createFakeSpeechCodec();
  // The server runs on the app's timers, because `fetch` freezes with them.
  const { api, server } = createFakeSessionApi({ ...services, codec });
  const store = createLocalStore(services.storage, 'uid-1');
  const ports = {
    ...services,
    api,
    outbox: createSessionOutbox({ store, api }),
  };
  const advanceSeconds = (durationSec: number) =>
    phone.clock.advanceTime(durationSec * 1000);
  let session: SessionController;

  return {
    phone,
    nativeModules,
    server,
    storage: services.storage,
    advanceSeconds,
    getSnapshot: () => session.getSnapshot(),
    tapStart: () => {
      session = startSession(ports, {
        ...SESSION_OPTIONS,
        notificationLabels: LABELS,
      });
    },
    tapEnd: () => session.endSession(),
    takeTurn: (text: string) => {
      phone.capture.startSpeech(codec.synthesizeSpeech(text));
      return advanceSeconds(TURN_SEC);
    },
    advanceToElapsedSec: (elapsedSec: number) =>
      advanceSeconds(elapsedSec - session.getSnapshot().elapsedSec),
  };
}

/** Taps Start, locks the phone during the countdown and lets the opener finish. */
export async function startLockedSession<Phone extends FakePhone>({
  hasEarbuds = true,
} = {}) {
  const harness = createPhoneSession<Phone>();
  harness.phone.hasEarbuds = hasEarbuds;
  harness.tapStart();
  await harness.advanceSeconds(1);
  harness.phone.lockScreen();
  await harness.advanceSeconds(5);
  return harness;
}
