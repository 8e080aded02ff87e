import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import fc from 'fast-check';
import { createCallableClient } from '../../../app/services/callableService';
import { ApiError } from '../../../contract/errors';
import { installXmlHttpRequest } from '../../../dev/bench/shared/nodeXmlHttpRequest';

let server;
let handleRequest;
let callFunction;

const formatEvent = event => `data: ${JSON.stringify(event)}\n\n`;

function respondWith(body, status = 200) {
  handleRequest = (_request, response) => response.writeHead(status).end(body);
}

beforeAll(async () => {
  installXmlHttpRequest();
  server = createServer((request, response) =>
    handleRequest(request, response),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  callFunction = createCallableClient(
    `http://127.0.0.1:${server.address().port}`,
    async () => 'token-1',
  );
});

afterAll(() => {
  server.close().closeAllConnections();
});

test('a request follows the callable protocol and forbids caching', async () => {
  let received;
  handleRequest = async (request, response) => {
    received = {
      url: request.url,
      headers: request.headers,
      body: await json(request),
    };
    response.end(formatEvent({ result: {} }));
  };
  await callFunction('deleteFact', { factId: 'fact-1' });

  expect(received).toMatchObject({
    url: '/deleteFact',
    headers: {
      authorization: 'Bearer token-1',
      accept: 'text/event-stream',
      'cache-control': 'no-store',
    },
    body: { data: { factId: 'fact-1' } },
  });
});

test('a message is delivered before the result is sent', async () => {
  let openResponse;
  handleRequest = (_request, response) => {
    openResponse = response;
    response.write(formatEvent({ message: '야근' }));
  };
  const onMessage = jest.fn(() =>
    openResponse.end(formatEvent({ result: {} })),
  );
  await callFunction('deleteAllFacts', {}, { onMessage });

  expect(onMessage.mock.calls).toEqual([['야근']]);
});

test.each([
  [
    { status: 'RESOURCE_EXHAUSTED', details: { reason: 'quotaExceeded' } },
    'quotaExceeded',
  ],
  [{ status: 'UNAUTHENTICATED' }, 'unauthenticated'],
  [{ status: 'INTERNAL' }, 'internal'],
])('the error event %j rejects with reason %s', async (error, reason) => {
  respondWith(formatEvent({ error: { ...error, message: 'refused' } }));

  await expect(callFunction('deleteAllFacts', {})).rejects.toMatchObject({
    reason,
  });
});

test('a stream that closes with no result is a network failure', async () => {
  respondWith(formatEvent({ message: 'partial' }));

  await expect(callFunction('deleteAllFacts', {})).rejects.toMatchObject({
    reason: 'network',
  });
});

test('an HTTP error status is an internal failure', async () => {
  respondWith('Service Unavailable', 503);

  await expect(callFunction('deleteAllFacts', {})).rejects.toMatchObject({
    reason: 'internal',
  });
});

test('an aborted call rejects', async () => {
  const controller = new AbortController();
  handleRequest = () => controller.abort();

  await expect(
    callFunction('deleteAllFacts', {}, { signal: controller.signal }),
  ).rejects.toThrow('aborted');
});

test('malformed event data rejects with an ApiError', () =>
  fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.uint8Array(), fc.json(), fc.constant('{"result":1}')),
      async data => {
        respondWith(
          Buffer.concat(
            ['data: ', data, '\n\n'].map(part => Buffer.from(part)),
          ),
        );

        await expect(callFunction('deleteAllFacts', {})).rejects.toBeInstanceOf(
          ApiError,
        );
      },
    ),
    { seed: 1, numRuns: 50 },
  ));
