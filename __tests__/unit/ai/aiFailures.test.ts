import { inspect } from 'node:util';
import fc from 'fast-check';
import { z } from 'zod';
import { ApiError } from '../../../contract/errors';
import type { AiClient } from '../../../functions/src/ai/aiClient';
import { buildPrompt } from '../../../functions/src/ai/prompts/prompt';
import { collectItems, setUpAiHarness } from '../../support/aiHarness';
import {
  createTone,
  respondWithBody,
  respondWithError,
  respondWithText,
  writeChatChunk,
  type Responder,
} from '../../support/scriptedAiServer';

const LEARNER_TEXT = 'My manager upset me.';
const harness = setUpAiHarness();

const CALLS_BY_TASK = {
  transcription: (ai: AiClient) => ai.transcribeSpeech(createTone(160)),
  reply: (ai: AiClient) =>
    collectItems(ai.streamChat(buildPrompt('reply', '', { LEARNER_TEXT }))),
  gloss: (ai: AiClient, timeoutMs: number) =>
    ai.completeJson(
      buildPrompt('gloss', '', { LEARNER_TEXT }),
      z.object({ count: z.number() }),
      timeoutMs,
    ),
  speech: (ai: AiClient) => ai.synthesizeSpeech(LEARNER_TEXT, 1),
};
type Task = keyof typeof CALLS_BY_TASK;

/** Returns the thrown error, its reason and the causes that were logged. */
async function captureFailure(
  task: Task,
  responder: Responder,
  timeoutMs = 30_000,
) {
  harness.server.setResponders({ [task]: responder });
  const error = await CALLS_BY_TASK[task](
    harness.createClient(timeoutMs),
    timeoutMs,
  ).then(
    () => null,
    thrown => thrown,
  );
  const causes = harness.logger.error.mock.calls.map(([, { cause }]) => cause);
  return { error, reason: error?.reason, causes };
}

describe.each(Object.keys(CALLS_BY_TASK) as Task[])('%s', task => {
  test.each([
    [401, { code: 'invalid_api_key' }, 'aiRefused', 'invalidApiKey'],
    [403, {}, 'aiRefused', 'accessDenied'],
    [404, { code: 'model_not_found' }, 'aiRefused', 'unknownModel'],
    [404, { message: "model 'x' not found" }, 'aiRefused', 'unknownModel'],
    [404, {}, 'aiRefused', 'unknownUrl'],
    [400, { message: 'unknown voice "x"' }, 'aiRefused', 'unknownVoice'],
    [400, { code: 'content_filter' }, 'aiRefused', 'contentRefused'],
    [400, {}, 'aiRefused', 'requestRejected'],
    [429, {}, 'aiRateLimited', 'rateLimited'],
    [429, { code: 'insufficient_quota' }, 'aiRateLimited', 'creditExhausted'],
    [503, {}, 'aiRateLimited', 'rateLimited'],
    [500, {}, 'aiUnavailable', 'serverError'],
  ])('HTTP %d %j is %s, logged as %s', async (status, body, reason, cause) => {
    expect(
      await captureFailure(task, respondWithError(status, body)),
    ).toMatchObject({ reason, causes: [cause] });
  });

  test('a rate-limited request is not retried', async () => {
    await captureFailure(task, respondWithError(429));

    expect(harness.server.getRequests()).toHaveLength(1);
  });

  test('a redirect is not followed', async () => {
    await captureFailure(task, response =>
      response.writeHead(307, { Location: response.req.url }).end(),
    );

    expect(harness.server.getRequests()).toHaveLength(1);
  });

  test('a dropped connection is aiUnavailable', async () => {
    expect(
      await captureFailure(task, response => response.destroy()),
    ).toMatchObject({
      reason: 'aiUnavailable',
      causes: ['connectionFailed'],
    });
  });

  test('a connection dropped during the body is a truncated response', async () => {
    const failure = await captureFailure(task, response =>
      response.writeHead(200).write(' ', () => response.destroy()),
    );

    expect(failure.causes).toEqual(['truncatedResponse']);
  });

  test.each([
    [502, '<html>Bad Gateway</html>', 'serverError'],
    [404, '{"error": "model x not found"}', 'unknownModel'],
  ])(
    'HTTP %d with the nonstandard body %j is logged as %s',
    async (status, body, cause) => {
      const failure = await captureFailure(task, response =>
        response.writeHead(status).end(body),
      );

      expect(failure.causes).toEqual([cause]);
    },
  );

  test.each<[string, Responder]>([
    ['headers', () => {}],
    ['body', response => response.writeHead(200).write(' ')],
  ])('a stall in the response %s times out', async (_, responder) => {
    expect(await captureFailure(task, responder, 100)).toMatchObject({
      reason: 'aiUnavailable',
      causes: ['timeout'],
    });
  });

  test('content that the service echoes reaches neither the error nor the log', async () => {
    const { error } = await captureFailure(
      task,
      respondWithError(400, { message: LEARNER_TEXT, code: LEARNER_TEXT }),
    );

    expect(
      inspect([error, harness.logger.error.mock.calls], { depth: null }),
    ).not.toContain(LEARNER_TEXT);
  });

  test('arbitrary response bytes are aiUnavailable', async () => {
    const contentTypes = fc.constantFrom(
      'application/json',
      'text/event-stream',
      'audio/wav',
    );
    const bodies = fc.oneof(
      fc.uint8Array().map(bytes => Buffer.from(bytes)),
      fc.json(),
      fc.oneof(fc.json(), fc.string()).map(data => `data: ${data}\n\n`),
    );
    await fc.assert(
      fc.asyncProperty(contentTypes, bodies, async (contentType, body) => {
        const { error } = await captureFailure(task, response =>
          response.writeHead(200, { 'Content-Type': contentType }).end(body),
        );
        expect(error).toBeInstanceOf(ApiError);
        expect(error.reason).toBe('aiUnavailable');
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});

test.each([
  [{ refusal: 'No.' }, 'stop', 'aiRefused', 'contentRefused'],
  [{}, 'content_filter', 'aiRefused', 'contentRefused'],
  [{ content: 'Oh, you' }, 'length', 'aiUnavailable', 'truncatedResponse'],
  [{ content: 'Oh, you' }, null, 'aiUnavailable', 'truncatedResponse'],
])(
  'a stream that ends with %j and finish_reason %j is %s',
  async (delta, finishReason, reason, cause) => {
    const failure = await captureFailure('reply', response => {
      writeChatChunk(response, delta, finishReason);
      response.end();
    });

    expect(failure).toMatchObject({ reason, causes: [cause] });
  },
);

test.each([
  'Unrecognized request argument supplied: reasoning_effort',
  "Unsupported value: 'reasoning_effort' does not support 'none' with this model.",
])('%j is logged as invalidReasoningEffort', async message => {
  const failure = await captureFailure(
    'reply',
    respondWithError(400, { message }),
  );

  expect(failure.causes).toEqual(['invalidReasoningEffort']);
});

test.each([
  [{ message: 'Overloaded' }, 'serverError'],
  [{ code: 'rate_limit_exceeded' }, 'rateLimited'],
])('the error event %j in a stream is logged as %s', async (error, cause) => {
  const failure = await captureFailure('reply', response =>
    response.end(`data: ${JSON.stringify({ error })}\n\n`),
  );

  expect(failure.causes).toEqual([cause]);
});

test('an unbounded stream is cancelled', async () => {
  const failure = await captureFailure('reply', response =>
    writeChatChunk(response, { content: ' '.repeat(30_000) }),
  );

  expect(failure.causes).toEqual(['malformedOutput']);
});

test('a chunk that is not JSON is not printed', async () => {
  const consoleError = jest.spyOn(console, 'error');
  await captureFailure('reply', response =>
    response.end(`data: {${LEARNER_TEXT}\n\n`),
  );

  expect(consoleError).not.toHaveBeenCalled();
  consoleError.mockRestore();
});

test.each(['Sure!', '{"count": ', '{"count": "one"}', ''])(
  'JSON output %j is malformed',
  async output => {
    expect(
      await captureFailure('gloss', respondWithText(output)),
    ).toMatchObject({
      reason: 'aiUnavailable',
      causes: ['malformedOutput'],
    });
  },
);

test('a refusal in place of JSON output is aiRefused', async () => {
  const choices = [{ message: { content: null, refusal: 'No.' } }];

  expect(
    (await captureFailure('gloss', respondWithBody({ choices }))).reason,
  ).toBe('aiRefused');
});
