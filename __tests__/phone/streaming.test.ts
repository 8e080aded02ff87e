import { createCallableClient } from '../../app/services/callableService';
import { launchApp } from './support/launchApp';

const FIRST_MESSAGE = { type: 'transcript', text: 'I did 야근' };
const SECOND_MESSAGE = { type: 'gloss', gloss: '야근 · overtime' };
const RESULT = { outcome: 'replied' };

function encodeEvent(event: object) {
  return Buffer.from(`data: ${JSON.stringify(event)}\n\n`);
}

async function startCall() {
  const { phone, nativeModules } = launchApp();
  global.XMLHttpRequest = jest.requireActual(
    'react-native/Libraries/Network/XMLHttpRequest',
  ).default;
  const callFunction = createCallableClient(
    'http://127.0.0.1',
    async () => 'id-token',
  );
  const messages: unknown[] = [];
  const response = callFunction(
    'voiceTurn',
    { kind: 'warmup' },
    { onMessage: message => messages.push(message) },
  );
  await phone.clock.advanceTime(0);
  nativeModules.Networking.receiveHeaders();
  return { network: nativeModules.Networking, messages, response };
}

describe("a streamed call over React Native's XMLHttpRequest", () => {
  it('handles the first event before the last is sent', async () => {
    const { network, messages } = await startCall();

    network.receiveBytes(encodeEvent({ message: FIRST_MESSAGE }));

    expect(messages).toEqual([FIRST_MESSAGE]);
  });

  it('keeps the text whole when an event is cut inside a Hangul character', async () => {
    const { network, messages, response } = await startCall();
    const body = Buffer.concat(
      [
        { message: FIRST_MESSAGE },
        { message: SECOND_MESSAGE },
        { result: RESULT },
      ].map(encodeEvent),
    );
    const cutIndex = body.lastIndexOf('근') + 1;

    network.receiveBytes(body.subarray(0, cutIndex));
    network.receiveBytes(body.subarray(cutIndex));
    network.completeResponse();

    expect(await response).toEqual(RESULT);
    expect(messages).toEqual([FIRST_MESSAGE, SECOND_MESSAGE]);
  });
});
