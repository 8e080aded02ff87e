/** Runs the production AI client and turn pipeline against the scripted server. */
import { encodeSpeech } from '../../contract/audio';
import type { ApiError } from '../../contract/errors';
import type { TurnContext, TurnEvent } from '../../contract/turn';
import { createAiClient } from '../../functions/src/ai/aiClient';
import { runTurn, type TurnRequest } from '../../functions/src/ai/turn';
import {
  createTone,
  startScriptedAiServer,
  type ScriptedAiServer,
} from './scriptedAiServer';

export function buildTurnContext(
  overrides: Partial<TurnContext> = {},
): TurnContext {
  return {
    sessionId: '5f0c1b9e-3c1d-4f6a-9b7e-2a8d4c6e1f30',
    level: 'intermediate',
    localDate: '2027-03-09',
    language: 'ko',
    glossEnabled: true,
    slowSpeech: false,
    facts: [],
    recentLines: [],
    ...overrides,
  };
}

/** One second of audio, whose transcript the test scripts. */
export function buildAudioRequest(overrides = {}): TurnRequest {
  return {
    kind: 'speech',
    context: buildTurnContext(),
    precedingText: '',
    audio: encodeSpeech(createTone(16_000)),
    replyMode: 'ifComplete',
    ...overrides,
  };
}

export function buildTextRequest(
  learnerText: string,
  context: Partial<TurnContext> = {},
) {
  return buildAudioRequest({
    context: buildTurnContext(context),
    precedingText: learnerText,
    audio: null,
    replyMode: 'always',
  });
}

export function createDeferred() {
  let resolve!: () => void;
  const promise = new Promise<void>(resolvePromise => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

export async function collectItems<Item>(items: AsyncIterable<Item>) {
  const collected: Item[] = [];
  for await (const item of items) {
    collected.push(item);
  }
  return collected;
}

/** Registers the hooks that start, reset and close the server. */
export function setUpAiHarness() {
  const harness = {
    server: {} as ScriptedAiServer,
    logger: { info: jest.fn(), warn: jest.fn(), error: jest.fn() },

    createClient(stallTimeoutMs?: number) {
      return createAiClient(
        harness.server.settings,
        harness.logger,
        stallTimeoutMs,
      );
    },

    /** Resolves with what the phone would receive. A failure's reason takes the place of `outcome`. */
    async runTurn(request: TurnRequest, onEvent?: (event: TurnEvent) => void) {
      const events: TurnEvent[] = [];
      const { outcome } = await runTurn(
        harness.createClient(),
        request,
        event => {
          events.push(event);
          onEvent?.(event);
        },
      ).catch((error: ApiError) => ({ outcome: error.reason }));
      const clips = events.flatMap(event =>
        event.type === 'audio' ? [event.clip] : [],
      );
      return {
        outcome,
        events,
        eventTypes: events.map(event => event.type),
        clips,
        spokenText: clips.map(clip => clip.text).join(' '),
        requestedTasks: harness.server.getRequests().map(({ task }) => task),
      };
    },
  };

  beforeAll(async () => {
    harness.server = await startScriptedAiServer();
  });
  beforeEach(() => {
    harness.server.reset();
    harness.logger.error.mockClear();
  });
  afterAll(() => harness.server.close());
  return harness;
}
