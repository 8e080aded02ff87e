import type { CallableName } from '../../contract/callables';
import { createAiClient } from '../../functions/src/ai/aiClient';
import { callFunction } from './callFunction';
import {
  respondWithJson,
  startScriptedAiServer,
  type ScriptedAiServer,
} from './scriptedAiServer';
import { createProjectId, createTestDependencies } from './serverHarness';
import { SAMPLE, storeSampleLearner } from './storedServerSample';

/** Registers hooks that give each test a new copy of the sample learner and a scripted AI service. */
export function setUpSampleServer() {
  const dependencies = createTestDependencies({ projectId: createProjectId() });
  const server = {
    dependencies,
    aiServer: {} as ScriptedAiServer,
    uid: '',
    callAsLearner: (name: CallableName, request: unknown) =>
      callFunction(dependencies, server.uid, name, request),
  };

  beforeAll(async () => {
    server.aiServer = await startScriptedAiServer();
    dependencies.ai = createAiClient(
      server.aiServer.settings,
      dependencies.logger,
    );
  });

  beforeEach(async () => {
    dependencies.clock.setTime(SAMPLE.recordedAt);
    dependencies.logger.entries.length = 0;
    server.aiServer.reset();
    server.aiServer.setResponders({
      summary: respondWithJson({
        summary: 'You talked about hiking.',
        topic: 'hiking',
        facts: [],
      }),
    });
    server.uid = await storeSampleLearner(dependencies);
  });

  afterAll(() => server.aiServer.close());

  return server;
}
