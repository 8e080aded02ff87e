/** Runs a learner's sessions through the real handlers, the emulators and a scripted AI service. */
import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { CALLABLES, type RequestOf } from '../../contract/callables';
import { createAiClient } from '../../functions/src/ai/aiClient';
import type { SummaryOutput } from '../../functions/src/ai/prompts/summary';
import type { FactProposal } from '../../functions/src/domain/factProposal';
import { handleSaveSummary } from '../../functions/src/handlers/saveSummary';
import { handleStartSession } from '../../functions/src/handlers/startSession';
import { getUserRef } from '../../functions/src/store/paths';
import { loadUser } from '../../functions/src/store/userStore';
import { createLines } from './factFixtures';
import {
  respondWithJson,
  startScriptedAiServer,
  type ScriptedAiServer,
} from './scriptedAiServer';
import { createLearner, createTestDependencies } from './serverHarness';

type SaveRequest = RequestOf<'saveSummary'>;

export const SESSION_DURATION_SEC = 90;
export const MODEL_SUMMARY = 'You described your day.';

let aiServer: ScriptedAiServer;
beforeAll(async () => {
  aiServer = await startScriptedAiServer();
});
afterEach(() => aiServer.reset());
afterAll(() => aiServer.close());

/** The clock starts at 08:00 on Tuesday 9 March 2027 in Seoul. */
export async function createTestLearner(
  userFields = {},
  overrides: Parameters<typeof createTestDependencies>[0] = {},
) {
  const dependencies = createTestDependencies(overrides);
  dependencies.ai = createAiClient(aiServer.settings, dependencies.logger);
  const { clock, firestore } = dependencies;
  const uid = await createLearner(dependencies, userFields);
  const userRef = getUserRef(firestore, uid);

  async function listDocuments(collection: string) {
    const { docs } = await userRef.collection(collection).get();
    return docs.map(snapshot => snapshot.data());
  }

  /** `openerInput` is the data that the model received. */
  async function startSession(fields: Partial<RequestOf<'startSession'>> = {}) {
    const request = {
      sessionId: randomUUID(),
      timezone: 'Asia/Seoul',
      language: 'en',
      nudgeTopic: null,
      ...fields,
    } as const;
    const response = await handleStartSession(dependencies, uid, request);
    return {
      ...CALLABLES.startSession.response.parse(response),
      sessionId: request.sessionId,
      openerInput: aiServer.getRequests('opener').at(-1)!.data,
    };
  }

  /** Advances the clock to the end of the session, and returns the request that would save it. */
  function endSession(
    sessionId: string,
    texts: string[],
    fields: Partial<SaveRequest> = {},
  ): SaveRequest {
    const { durationSec = SESSION_DURATION_SEC } = fields;
    clock.advanceTime(durationSec * 1000);
    const lines = createLines(texts, sessionId);
    return {
      sessionId,
      durationSec,
      openerHeard: true,
      language: 'en',
      lines,
      corrections: [],
      ...fields,
    };
  }

  async function runUnsavedSession(
    texts: string[],
    fields: Partial<SaveRequest> = {},
  ) {
    return endSession((await startSession()).sessionId, texts, fields);
  }

  function saveSession(
    request: SaveRequest,
    output: Partial<SummaryOutput> = {},
  ) {
    aiServer.setResponders({
      summary: respondWithJson({
        summary: MODEL_SUMMARY,
        topic: 'your day',
        facts: [],
        ...output,
      }),
    });
    return handleSaveSummary(dependencies, uid, request);
  }

  return {
    dependencies,
    clock,
    aiServer,
    uid,
    userRef,
    listDocuments,
    startSession,
    endSession,
    runUnsavedSession,
    saveSession,
    /** The learner says each proposal's quote, and the model proposes it. */
    async runSession(...facts: FactProposal[]) {
      const request = await runUnsavedSession(facts.map(({ quote }) => quote));
      return saveSession(request, { facts });
    },
    /** Writes the fields that the phone writes. */
    async editFact(factId: string, text: string) {
      const updatedAt = Timestamp.fromMillis(clock.getEpochMs());
      await userRef.collection('facts').doc(factId).update({ text, updatedAt });
    },
    loadUser: () => loadUser(firestore, uid),
    async listFactTexts() {
      return (await listDocuments('facts')).map(({ text }) => text).sort();
    },
    async serializeDocuments() {
      const collections = await Promise.all(
        ['facts', 'sessions', 'nudges'].map(listDocuments),
      );
      return JSON.stringify([(await userRef.get()).data(), collections]);
    },
  };
}
