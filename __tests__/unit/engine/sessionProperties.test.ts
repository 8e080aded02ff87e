import fc from 'fast-check';
import { voiceTurnRequestSchema } from '../../../contract/turn';
import { startListeningSession } from '../../support/engine/sessionHarness';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 60 };
/** Longer than the longest end-of-turn timeout, a retried slow call and its reply. */
const SETTLE_TIMEOUT_MS = 30_000;

const defineAction = (type, value = fc.constant(null)) =>
  fc.record({ type: fc.constant(type), value });

/** None of these may cost the learner a word. */
const losslessActions = [
  defineAction('speak', fc.constantFrom('today', 'and the')),
  defineAction('speak', fc.constant('today')),
  defineAction('cough'),
  defineAction('wait', fc.integer({ min: 0, max: 4000 })),
  defineAction('wait', fc.integer({ min: 600, max: 1200 })),
  defineAction('setTranscriptDelay', fc.constantFrom(20, 200, 2500)),
  defineAction('setReplyDelay', fc.constantFrom(20, 500, 5000)),
  defineAction('dropNetwork', fc.integer({ min: 0, max: 1500 })),
  defineAction('tapOrb'),
];
const disruptiveActions = [
  defineAction('fail', fc.constantFrom('transcript', 'reply', 'replyEnd')),
  defineAction('setMuted', fc.boolean()),
  defineAction(
    'emitEvent',
    fc.constantFrom(
      'interruptionBegan',
      'interruptionEnded',
      'mediaServicesReset',
    ),
  ),
  defineAction('changeRoute', fc.constantFrom('headset', 'loudspeaker', 'car')),
];

function defineScenario(actions) {
  return fc.array(fc.oneof(...actions), { maxLength: 40, size: 'max' });
}

const anyScenario = fc
  .tuple(defineScenario([...losslessActions, ...disruptiveActions]), fc.nat(80))
  .map(([actions, endIndex]) =>
    actions.map((action, index) =>
      index === endIndex ? { type: 'end' } : action,
    ),
  );

/** Each utterance holds one unique marker word, and each reply one unique number. */
async function runScenario(actions) {
  const harness = await startListeningSession();
  const { server, session, audioSession, connectivity } = harness;
  const spokenMarkers = [];
  const everShownMarkers = new Set();
  let lines = [];
  const findWords = pattern =>
    lines.flatMap(line => line.text.match(pattern) ?? []);
  session.subscribe(snapshot => {
    lines = snapshot.lines.length > 0 ? snapshot.lines : lines;
    findWords(/marker\d+/g).forEach(marker => everShownMarkers.add(marker));
  });

  const handlers = {
    speak: ending => {
      spokenMarkers.push(`marker${spokenMarkers.length}`);
      return harness.speakText(`I saw ${spokenMarkers.at(-1)} ${ending}`);
    },
    cough: () => harness.speakText('', 200),
    wait: durationMs => harness.advanceTime(durationMs),
    setTranscriptDelay: delayMs => (server.transcriptDelayMs = delayMs),
    setReplyDelay: delayMs => (server.replyDelayMs = delayMs),
    dropNetwork: durationMs => {
      connectivity.setOnline(false);
      harness.clock.startTimer(durationMs, () => connectivity.setOnline(true));
    },
    tapOrb: () => session.interruptReply(),
    fail: step => server.failures[step].push('aiUnavailable'),
    setMuted: muted => session.setMuted(muted),
    emitEvent: type => audioSession.emitEvent({ type }),
    changeRoute: route =>
      audioSession.emitEvent({ type: 'routeChanged', route }),
    end: () => session.endSession(),
  };
  for (const { type, value } of actions) {
    await handlers[type](value);
  }
  session.setMuted(false);
  session.resumeSession();
  await harness.advanceTime(SETTLE_TIMEOUT_MS);

  return {
    harness,
    spokenMarkers,
    everShownMarkers,
    shownMarkers: findWords(/marker\d+/g),
    shownReplies: findWords(/number \d+/g),
  };
}

function checkProperty(scenario, assertOutcome) {
  return fc.assert(
    fc.asyncProperty(scenario, async actions =>
      assertOutcome(await runScenario(actions)),
    ),
    PROPERTY_OPTIONS,
  );
}

test('the companion never plays two clips at once', () =>
  checkProperty(anyScenario, ({ harness }) => {
    expect(harness.speaker.maxConcurrentClipCount).toBe(1);
  }));

test('no line is doubled or reordered', () =>
  checkProperty(
    anyScenario,
    ({ spokenMarkers, shownMarkers, shownReplies }) => {
      expect(shownMarkers).toEqual(
        spokenMarkers.filter(marker => shownMarkers.includes(marker)),
      );
      expect(shownReplies).toEqual([...new Set(shownReplies)]);
    },
  ));

test('words that were shown are never lost to a failure, mute, pause or End', () =>
  checkProperty(anyScenario, ({ everShownMarkers, shownMarkers }) => {
    expect(shownMarkers).toEqual([...everShownMarkers]);
  }));

test('no utterance is lost to pauses, overlaps, slow calls or network gaps', () =>
  checkProperty(
    defineScenario(losslessActions),
    ({ spokenMarkers, shownMarkers }) => {
      expect(shownMarkers).toEqual(spokenMarkers);
    },
  ));

test('every request matches the contract', () =>
  checkProperty(anyScenario, ({ harness }) => {
    expect(
      voiceTurnRequestSchema.array().safeParse(harness.server.turnRequests)
        .error,
    ).toBeUndefined();
  }));

test('the session either answers the next sentence, or has ended and released the microphone', () =>
  checkProperty(anyScenario, async ({ harness }) => {
    const { server, microphone } = harness;
    const hasEnded = harness.getSnapshot().endReason !== null;
    Object.values(server.failures).forEach(reasons => reasons.splice(0));
    await harness.waitUntil(({ activity }) => activity === 'listening');
    await harness.advanceTime(300);
    await harness.speakText('This is my final sentence');
    await harness.advanceTime(12_000);

    expect({
      isAnswered: server.answeredTexts.some(text =>
        text.endsWith('final sentence'),
      ),
      isCapturing: microphone.isCapturing,
      saveCount: server.saveRequests.length,
    }).toEqual({
      isAnswered: !hasEnded,
      isCapturing: !hasEnded,
      saveCount: hasEnded ? 1 : 0,
    });
  }));
