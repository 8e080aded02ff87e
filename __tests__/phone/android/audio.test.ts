import type { FakeAndroid } from '../support/fakeAndroid';
import { createPhoneSession, startLockedSession } from '../support/phoneSession';

describe('audio on Android', () => {
  it('captures from VOICE_COMMUNICATION, which cancels echo', async () => {
    const { phone } = await startLockedSession();

    expect(phone.capture.options.audioSource).toBe(7);
  });

  it('plays on the voice stream without a focus request for each clip', async () => {
    const { phone } = await startLockedSession();

    expect(phone.playback.category).toEqual(['Voice', true]);
  });

  it.each(['noFrames', 'zeros'] as const)('restarts capture that delivers %s after the lock', async fault => {
    const harness = await startLockedSession();

    harness.phone.capture.injectFault(fault);
    await harness.advanceSeconds(6);
    await harness.takeTurn('Can you hear me?');

    expect(harness.server.answeredTexts).toEqual(['Can you hear me?']);
  });

  it('does not switch the loudspeaker on during a call', async () => {
    const { phone, advanceSeconds } = await startLockedSession();
    phone.startRinging();

    phone.setEarbudsConnected(false);
    await advanceSeconds(1);

    expect(phone.getOutput()).toBe('earpiece');
  });

  it('pauses and gives up its route when another app takes the focus for good', async () => {
    const { phone, getSnapshot } = await startLockedSession<FakeAndroid>();

    phone.emitEvent('focusLost');

    expect(getSnapshot().pauseReason).toBe('interruption');
    expect(phone.listHeldResources()).not.toContain('route');
  });
});

describe('the Bluetooth voice link', () => {
  it("reopens after the headset's hang-up button closes it", async () => {
    const { phone } = await startLockedSession<FakeAndroid>();

    phone.disconnectSco();

    expect(phone.getOutput()).toBe('earbuds');
  });

  it('stays closed while a call rings', async () => {
    const { phone } = await startLockedSession();

    phone.startRinging();

    expect(phone.listHeldResources()).not.toContain('route');
  });
});

describe('a paired watch', () => {
  it('does not replace the loudspeaker', async () => {
    const { phone, tapStart, advanceSeconds } = createPhoneSession<FakeAndroid>();
    phone.hasWatch = true;

    tapStart();
    await advanceSeconds(1);

    expect(phone.getOutput()).toBe('loudspeaker');
  });

  it('does not prevent the pause when the earbuds disconnect', async () => {
    const { phone, advanceSeconds, getSnapshot } = await startLockedSession<FakeAndroid>();
    phone.hasWatch = true;

    phone.setEarbudsConnected(false);
    await advanceSeconds(1);

    expect(getSnapshot().pauseReason).toBe('headsetDisconnected');
  });
});
