import { startLockedSession } from './support/phoneSession';

describe('a call that rings at 2:00 and is declined 8 s later', () => {
  it('pauses the session, then resumes it without the 8 s', async () => {
    const harness = await startLockedSession();
    const { phone } = harness;
    await harness.advanceToElapsedSec(120);

    phone.startRinging();
    await harness.advanceSeconds(8);
    expect(harness.getSnapshot().pauseReason).toBe('interruption');

    phone.declineCall();
    await harness.advanceSeconds(1);
    expect(harness.getSnapshot()).toMatchObject({
      state: 'live',
      pauseReason: null,
      elapsedSec: 121,
    });
  });
});

describe.each(['noFrames', 'zeros'] as const)(
  'capture that delivers %s and cannot restart',
  fault => {
    it('sounds the end cue and saves the session', async () => {
      const { phone, advanceSeconds, getSnapshot } = await startLockedSession();

      phone.capture.refusesStart = true;
      phone.capture.injectFault(fault);
      await advanceSeconds(8);

      expect(getSnapshot()).toMatchObject({
        state: 'summarized',
        endReason: 'microphoneFailed',
      });
      expect(phone.playback.playedCues).toEqual(['end']);
      expect(phone.listHeldResources()).toEqual([]);
    });
  },
);
