import {
  onCall,
  type CallableFunction,
  type CallableOptions,
} from 'firebase-functions/v2/https';
import type { GlobalOptions } from 'firebase-functions/v2/options';
import {
  onSchedule,
  type ScheduleFunction,
} from 'firebase-functions/v2/scheduler';
import {
  FUNCTIONS_REGION,
  type CallableName,
  type ResponseOf,
} from '../../contract/callables';
import { runCallable, type CallableHandler } from './callable';
import type { LogFields, ServerDependencies } from './dependencies';
import { getErrorFields } from './errorFields';
import {
  finishAccountDeletions,
  handleDeleteAccount,
} from './handlers/deleteAccount';
import { handleDeleteAllFacts } from './handlers/deleteAllFacts';
import { handleDeleteFact } from './handlers/deleteFact';
import { handleDeleteSession } from './handlers/deleteSession';
import { handleEnsureUser } from './handlers/ensureUser';
import { handleSaveSummary } from './handlers/saveSummary';
import { sendNudges } from './handlers/sendNudges';
import { handleStartSession } from './handlers/startSession';
import { handleVoiceTurn } from './handlers/voiceTurn';

/** `minInstances` applies to the two functions that a session start waits for. */
export type DeployOptions = Pick<
  GlobalOptions,
  'secrets' | 'minInstances' | 'maxInstances'
>;

type Callable<Name extends CallableName> = CallableFunction<
  unknown,
  Promise<ResponseOf<Name>>
>;
type JobName = 'sendNudges' | 'finishAccountDeletions';
export type Functions = { [Name in CallableName]: Callable<Name> } & Record<
  JobName,
  ScheduleFunction
>;

/** `createDependencies` runs at the first call, because a deploy loads this module without secrets. */
export function createFunctions(
  createDependencies: () => ServerDependencies,
  { minInstances = 0, ...deployOptions }: DeployOptions = {},
): Functions {
  let dependencies: ServerDependencies | undefined;
  const getDependencies = (): ServerDependencies =>
    (dependencies ??= createDependencies());

  const sharedOptions = {
    region: FUNCTIONS_REGION,
    memory: '512MiB',
    ...deployOptions,
  } as const;

  function defineCallable<Name extends CallableName>(
    name: Name,
    handler: CallableHandler<Name>,
    options: CallableOptions = {},
  ): Callable<Name> {
    return onCall(
      { ...sharedOptions, concurrency: 80, timeoutSeconds: 60, ...options },
      (request, response) =>
        runCallable(getDependencies(), name, handler, request, response),
    );
  }

  function defineJob(
    name: JobName,
    schedule: string,
    runJob: (dependencies: ServerDependencies) => Promise<LogFields>,
  ): ScheduleFunction {
    return onSchedule(
      { ...sharedOptions, schedule, timeoutSeconds: 300 },
      async () => {
        const { logger } = getDependencies();
        try {
          logger.info('jobSucceeded', {
            name,
            ...(await runJob(getDependencies())),
          });
        } catch (error) {
          logger.error('jobFailed', { name, ...getErrorFields(error) });
          throw new Error(`${name} failed.`);
        }
      },
    );
  }

  return {
    ensureUser: defineCallable('ensureUser', handleEnsureUser),
    startSession: defineCallable('startSession', handleStartSession, {
      minInstances,
    }),
    voiceTurn: defineCallable('voiceTurn', handleVoiceTurn, {
      minInstances,
      memory: '1GiB',
      // 200 conversations keep about 30 calls open and use 75 to 90% of one core.
      concurrency: 30,
    }),
    saveSummary: defineCallable('saveSummary', handleSaveSummary, {
      timeoutSeconds: 180,
    }),
    deleteFact: defineCallable('deleteFact', handleDeleteFact),
    deleteAllFacts: defineCallable('deleteAllFacts', handleDeleteAllFacts, {
      timeoutSeconds: 300,
    }),
    deleteSession: defineCallable('deleteSession', handleDeleteSession),
    deleteAccount: defineCallable('deleteAccount', handleDeleteAccount, {
      timeoutSeconds: 300,
    }),
    sendNudges: defineJob('sendNudges', '*/5 * * * *', sendNudges),
    finishAccountDeletions: defineJob(
      'finishAccountDeletions',
      '0 * * * *',
      finishAccountDeletions,
    ),
  };
}
