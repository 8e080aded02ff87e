/** The functions' dev entry: the release functions, with a movable clock and local push. */
import { onRequest } from 'firebase-functions/v2/https';
import { z } from 'zod';
import { FUNCTIONS_REGION } from '../../contract/callables';
import { createFunctions } from '../../functions/src/createFunctions';
import { createDefaultDependencies } from '../../functions/src/defaultDependencies';
import type { ServerDependencies } from '../../functions/src/dependencies';
import { createLocalNudgeDelivery } from '../push/localNudgeDelivery';
import { readClockOffsetMs } from '../stack/clockOffset';

const stackEnvSchema = z.object({
  CLOCK_OFFSET_PATH: z.string(),
  LOCAL_PUSH_URL: z.string(),
});

function createDevDependencies(): ServerDependencies {
  const { CLOCK_OFFSET_PATH, LOCAL_PUSH_URL } = stackEnvSchema.parse(
    process.env,
  );
  const dependencies = createDefaultDependencies(process.env);
  // A warm-up call reaches no handler. This makes it load the gRPC and fetch clients too.
  void Promise.allSettled([
    dependencies.firestore.listCollections(),
    fetch(LOCAL_PUSH_URL),
  ]);
  return {
    ...dependencies,
    clock: {
      getEpochMs: () => Date.now() + readClockOffsetMs(CLOCK_OFFSET_PATH),
    },
    nudgeDelivery: createLocalNudgeDelivery(LOCAL_PUSH_URL),
  };
}

const functions = createFunctions(createDevDependencies);

/** The emulator fires no schedule, so the preview's panel starts the job through this function. */
const runNudgeJob = onRequest(
  { region: FUNCTIONS_REGION },
  async (_request, response) => {
    await functions.sendNudges.run({ scheduleTime: new Date().toISOString() });
    response.sendStatus(204);
  },
);

module.exports = { ...functions, runNudgeJob };
