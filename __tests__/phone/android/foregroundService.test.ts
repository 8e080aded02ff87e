import type { FakeAndroid } from '../support/fakeAndroid';
import { createPhoneSession, LABELS, startLockedSession } from '../support/phoneSession';

describe('the ongoing notification', () => {
  it("offers Mute and End in the learner's language", async () => {
    const { phone } = await startLockedSession<FakeAndroid>();

    expect(phone.notification).toMatchObject({
      text: LABELS.liveText,
      muteLabel: LABELS.muteAction,
      endLabel: LABELS.endAction,
    });
  });

  it('mutes the session', async () => {
    const { phone, server, takeTurn } = await startLockedSession<FakeAndroid>();

    phone.emitEvent('muteToggleRequested');
    await takeTurn('This is private.');

    expect(server.turnRequests).toEqual([{ kind: 'warmup' }]);
    expect(phone.notification).toMatchObject({ text: LABELS.mutedText, muteLabel: LABELS.unmuteAction });
  });

  it('shows a pause', async () => {
    const { phone } = await startLockedSession<FakeAndroid>();

    phone.startRinging();

    expect(phone.notification?.text).toBe(LABELS.pausedText);
  });

  it('ends the session, and stays without actions during the save', async () => {
    const { phone, server, advanceSeconds } = await startLockedSession<FakeAndroid>();
    server.saveDelayMs = 10_000;

    phone.emitEvent('endRequested');
    await advanceSeconds(2);

    const { channelName, title, savingText } = LABELS;
    expect(phone.notification).toEqual({ channelName, title, text: savingText });
    expect(phone.listHeldResources()).toEqual(['serviceAndWakeLock', 'notification']);
  });
});

describe('the foreground service', () => {
  it('releases the microphone as soon as the app is swiped away', async () => {
    const { phone } = await startLockedSession<FakeAndroid>();

    phone.emitEvent('taskRemoved');

    expect(phone.capture.isOpen()).toBe(false);
  });

  it('saves the session and stops after the app is swiped away', async () => {
    const { phone, advanceSeconds, getSnapshot } = await startLockedSession<FakeAndroid>();

    phone.emitEvent('taskRemoved');
    await advanceSeconds(2);

    expect(getSnapshot().state).toBe('summarized');
    expect(phone.listHeldResources()).toEqual([]);
  });

  it('ends the session and holds nothing if Android refuses to start it', async () => {
    const { phone, tapStart, advanceSeconds, getSnapshot } = createPhoneSession();

    tapStart();
    phone.lockScreen();
    await advanceSeconds(2);

    expect(getSnapshot().endReason).toBe('microphoneFailed');
    expect(phone.listHeldResources()).toEqual([]);
  });
});
