import type { FakeIos } from '../support/fakeIos';
import { launchApp } from '../support/launchApp';
import { LABELS, startLockedSession } from '../support/phoneSession';

const SAVED_WITHOUT_MICROPHONE = { state: 'summarized', endReason: 'microphoneFailed' };

describe('an interruption on iOS', () => {
  it('saves the session if the microphone is refused after a call', async () => {
    const { phone, advanceSeconds, getSnapshot } = await startLockedSession();
    phone.startRinging();
    await advanceSeconds(8);

    phone.capture.refusesStart = true;
    phone.declineCall();
    await advanceSeconds(2);

    expect(getSnapshot()).toMatchObject(SAVED_WITHOUT_MICROPHONE);
    expect(phone.listHeldResources()).toEqual([]);
  });

  it('saves the session before the background time runs out, if its end is never reported', async () => {
    const { phone, server, advanceSeconds, getSnapshot } = await startLockedSession();
    server.saveDelayMs = 8_000;

    phone.startRinging();
    await advanceSeconds(60);

    expect(getSnapshot()).toMatchObject({ state: 'summarized', endReason: 'suspended' });
    expect(phone.listHeldResources()).toEqual([]);
  });

  it('keeps the session paused for longer while the app is visible', async () => {
    const { phone, advanceSeconds, getSnapshot } = await startLockedSession();
    phone.unlockScreen();

    phone.startRinging();
    await advanceSeconds(60);

    expect(getSnapshot()).toMatchObject({ state: 'live', pauseReason: 'interruption' });
  });

  it('does not take the audio back from the interrupting app to play a cue', async () => {
    const { phone, advanceSeconds } = await startLockedSession<FakeIos>();

    phone.beginInterruption();
    await advanceSeconds(1);

    expect(phone.listHeldResources()).not.toContain('audioSession');
  });

  it('mixes the end cue with the interrupting app if the session ends first', async () => {
    const { phone, advanceSeconds } = await startLockedSession<FakeIos>();

    phone.beginInterruption();
    await advanceSeconds(60);

    expect(phone.playback.playedCues).toEqual(['end']);
    expect(phone.isSessionExclusive).toBe(false);
    expect(phone.listHeldResources()).toEqual([]);
  });

  it('ends its background task after capture has resumed', async () => {
    const { phone, advanceSeconds } = await startLockedSession();
    phone.startRinging();
    await advanceSeconds(3);

    phone.declineCall();
    await advanceSeconds(6);

    expect(phone.listHeldResources()).toEqual(['microphone', 'audioSession']);
  });
});

describe('a locked iPhone', () => {
  it('keeps its microphone through a 2 s stall while earbuds connect', async () => {
    const harness = await startLockedSession({ hasEarbuds: false });

    harness.phone.capture.injectStall(2_000);
    await harness.advanceSeconds(2);
    harness.phone.setEarbudsConnected(true);
    await harness.takeTurn('I found my earbuds.');

    expect(harness.server.answeredTexts).toEqual(['I found my earbuds.']);
  });
});

describe('a reset of media services', () => {
  it('restores a visible session', async () => {
    const harness = await startLockedSession<FakeIos>();
    harness.phone.unlockScreen();

    harness.phone.resetMediaServices();
    await harness.advanceSeconds(1);
    await harness.takeTurn('Are you there?');

    expect(harness.server.answeredTexts).toEqual(['Are you there?']);
  });

  it('saves a locked session, whose microphone cannot start again', async () => {
    const { phone, advanceSeconds, getSnapshot } = await startLockedSession<FakeIos>();

    phone.resetMediaServices();
    await advanceSeconds(2);

    expect(getSnapshot()).toMatchObject(SAVED_WITHOUT_MICROPHONE);
  });
});

describe('the audio session on iOS', () => {
  it('is never configured by the playback library', async () => {
    const { phone } = await startLockedSession();

    expect(phone.playback.category).toBeNull();
  });

  it('returns to other apps while the summary is being saved', async () => {
    const { phone, server, tapEnd, advanceSeconds } = await startLockedSession();
    server.saveDelayMs = 10_000;

    tapEnd();
    await advanceSeconds(2);

    expect(phone.listHeldResources()).toEqual(['backgroundTask']);
  });

  it.each([
    ['Headphones', 'headset'],
    ['CarAudio', 'car'],
    ['AirPlay', 'loudspeaker'],
  ])('reports the port %s as the route %s', async (portType, route) => {
    const { phone, services } = launchApp<FakeIos>();
    const onEvent = jest.fn();
    await services.audioSession.activate(LABELS, onEvent);

    phone.emitRouteChange(portType);

    expect(onEvent).toHaveBeenCalledWith({ type: 'routeChanged', route });
  });
});
