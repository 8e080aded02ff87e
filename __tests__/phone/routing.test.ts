import { startLockedSession } from './support/phoneSession';

describe('the audio route', () => {
  it.each([
    { hasEarbuds: true, output: 'earbuds' },
    { hasEarbuds: false, output: 'loudspeaker' },
  ])('starts on the $output', async ({ hasEarbuds, output }) => {
    const { phone } = await startLockedSession({ hasEarbuds });

    expect(phone.playback.playedClips).toMatchObject([{ output }]);
  });

  it('moves to earbuds that connect at 1:10, and listens within 2 s', async () => {
    const harness = await startLockedSession({ hasEarbuds: false });
    const { phone, server } = harness;
    await harness.advanceToElapsedSec(70);

    phone.setEarbudsConnected(true);
    await harness.advanceSeconds(2);
    await harness.takeTurn('I found my earbuds.');

    expect(server.answeredTexts.at(-1)).toBe('I found my earbuds.');
    expect(phone.playback.playedClips.at(-1)?.output).toBe('earbuds');
  });

  it('pauses the session when the earbuds disconnect', async () => {
    const { phone, advanceSeconds, getSnapshot } = await startLockedSession();

    phone.setEarbudsConnected(false);
    await advanceSeconds(30);

    expect(getSnapshot()).toMatchObject({
      state: 'live',
      pauseReason: 'headsetDisconnected',
    });
    expect(phone.playback.playedClips).toMatchObject([{ output: 'earbuds' }]);
  });

  it('resumes the session when the earbuds return', async () => {
    const harness = await startLockedSession();
    harness.phone.setEarbudsConnected(false);
    await harness.advanceSeconds(10);

    harness.phone.setEarbudsConnected(true);
    await harness.advanceSeconds(2);
    await harness.takeTurn('It fell out.');

    expect(harness.phone.playback.playedClips).toMatchObject([
      { output: 'earbuds' },
      { output: 'earbuds' },
    ]);
  });

  it('stays paused after a call during which the earbuds disconnected', async () => {
    const { phone, advanceSeconds, getSnapshot } = await startLockedSession();
    phone.startRinging();
    phone.setEarbudsConnected(false);
    await advanceSeconds(3);

    phone.declineCall();
    await advanceSeconds(1);

    expect(getSnapshot().pauseReason).toBe('headsetDisconnected');
  });
});
