/** Release entry. To send nudges as notifications, add a `nudgeDelivery` to the dependencies. */
import { createFunctions } from './createFunctions';
import { createDefaultDependencies } from './defaultDependencies';
import { declareParams } from './params';

export const {
  ensureUser,
  startSession,
  voiceTurn,
  saveSummary,
  deleteFact,
  deleteAllFacts,
  deleteSession,
  deleteAccount,
  sendNudges,
  finishAccountDeletions,
} = createFunctions(
  () => createDefaultDependencies(process.env),
  declareParams(),
);
