import {
  createPhoneSession,
  startLockedSession,
  TURN_SEC,
} from './support/phoneSession';

describe('a locked phone', () => {
  it('saves a six-minute session with the chime, a declined call and a goodbye', async () => {
    const harness = await startLockedSession();
    const { phone, server } = harness;
    const spokenTexts: string[] = [];

    while (harness.getSnapshot().elapsedSec < 360) {
      spokenTexts.push(`I passed ${spokenTexts.length + 2} shops.`);
      await harness.takeTurn(spokenTexts.at(-1)!);
    }
    phone.startRinging();
    await harness.advanceSeconds(8);
    phone.declineCall();
    await harness.advanceSeconds(1);
    server.getReply = () => ({ clauses: ['See you!'], intent: 'goodbye' });
    await harness.takeTurn('Goodbye Doran.');

    const learnerLines = server.saveRequests[0].lines.filter(
      line => line.speaker === 'user',
    );
    expect(learnerLines.map(line => line.text)).toEqual([
      ...spokenTexts,
      'Goodbye Doran.',
    ]);
    expect(harness.getSnapshot()).toMatchObject({
      state: 'summarized',
      endReason: 'goodbye',
    });
    expect(phone.playback.playedCues).toEqual(
      expect.arrayContaining(['chime', 'end']),
    );
    expect(phone.playback.playedClips.at(-1)).toEqual({
      text: 'See you!',
      output: 'earbuds',
    });
    expect(phone.listHeldResources()).toEqual([]);
    expect(await harness.storage.getAllKeys()).toEqual([]);
  });

  it('answers, chimes, ends on silence and saves after a lock at 4:50', async () => {
    const harness = createPhoneSession();
    const { phone } = harness;
    harness.tapStart();
    await harness.advanceSeconds(3 + 290);
    harness.server.getReply = () => ({ clauses: ['Welcome home!'] });

    phone.lockScreen();
    await harness.takeTurn('I am almost home.');
    await harness.advanceSeconds(45 - TURN_SEC);

    expect(phone.playback.playedClips.at(-1)?.text).toBe('Welcome home!');
    expect(phone.playback.playedCues).toEqual(['chime', 'end']);
    expect(harness.getSnapshot()).toMatchObject({
      state: 'summarized',
      endReason: 'silenceTimeout',
    });
  });

  it('freezes timers outside a session', async () => {
    const { phone, advanceSeconds } = createPhoneSession();
    const callback = jest.fn();
    setTimeout(callback, 1000);

    phone.lockScreen();
    await advanceSeconds(5);

    expect(callback).not.toHaveBeenCalled();
  });

  it('finishes a slow save after it has released the audio', async () => {
    const harness = await startLockedSession();
    harness.server.saveDelayMs = 15_000;

    harness.tapEnd();
    await harness.advanceSeconds(16);

    expect(harness.getSnapshot().state).toBe('summarized');
  });

  it('keeps the session on the phone and releases everything after a network loss', async () => {
    const harness = await startLockedSession();

    harness.nativeModules.RNCNetInfo.reportNetwork('none');
    await harness.advanceSeconds(13);

    expect(harness.getSnapshot()).toMatchObject({
      state: 'failed',
      endReason: 'networkLost',
    });
    expect(await harness.storage.getAllKeys()).toHaveLength(1);
    expect(harness.phone.listHeldResources()).toEqual([]);
  });
});

describe('a quick End', () => {
  it('releases everything when it precedes the activation', async () => {
    const harness = createPhoneSession();

    harness.tapStart();
    harness.tapEnd();
    await harness.advanceSeconds(5);

    expect(harness.phone.listHeldResources()).toEqual([]);
  });

  it('lets the next session run locked while the first is still being saved', async () => {
    const harness = createPhoneSession();
    harness.server.saveDelayMs = 5_000;
    harness.tapStart();
    await harness.advanceSeconds(6);
    harness.tapEnd();
    await harness.advanceSeconds(2);

    harness.tapStart();
    await harness.advanceSeconds(1);
    harness.phone.lockScreen();
    await harness.advanceSeconds(5);
    await harness.takeTurn('I am back.');

    expect(harness.server.answeredTexts).toEqual(['I am back.']);
  });
});
