import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { completeChat, warmUpChat } from './chat/completeChat';
import { createAudioRoutes } from './routes/audioRoutes';
import { createChatRoutes } from './routes/chatRoutes';
import { handleBodyError } from './routes/errors';
import { createRecognizer } from './speech/recognizer';
import { createSynthesizer } from './speech/synthesizer';
import { CARRIER_PHRASE, createTypedSpeechCodec } from './speech/typedSpeech';

const LOOPBACK_HOST = '127.0.0.1';
/** Holds the longest transcript, in Hangul, with its facts. */
const MAX_JSON_SIZE = '5mb';

export interface LocalAiService {
  /** The origin. The OpenAI-style endpoints are under `/v1`. */
  url: string;
  stop(): Promise<void>;
}

/** Resolves once every engine is warm. `port` 0 selects a free port. */
export async function startLocalAiService({
  port,
}: {
  port: number;
}): Promise<LocalAiService> {
  const app = express().use(express.json({ limit: MAX_JSON_SIZE }));
  // Listening comes first, so that a port in use leaves no worker process running.
  const server = app.listen(port, LOOPBACK_HOST);
  await once(server, 'listening');

  const enginesStarted = Promise.all([createRecognizer(), createSynthesizer()]);
  warmUpChat();
  const [recognizer, synthesizer] = await enginesStarted;
  const typedSpeech = createTypedSpeechCodec(
    await synthesizer.synthesizeSpeech(CARRIER_PHRASE),
  );
  app.use(createAudioRoutes(recognizer, synthesizer, typedSpeech));
  app.use(createChatRoutes(messages => completeChat(messages).split(/(?= )/)));
  app.use(handleBodyError);

  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await Promise.all([recognizer.stop(), synthesizer.stop()]);
    },
  };
}
