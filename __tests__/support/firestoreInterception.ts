/** Wraps the Admin SDK's public operations, to inject failures and to count reads. */
import {
  DocumentReference,
  Firestore,
  Query,
  Transaction,
  WriteBatch,
} from 'firebase-admin/firestore';

type Method = [prototype: any, name: string];

/** `DocumentReference.get` calls `Firestore.getAll`. */
const READ_METHODS: Method[] = [
  [Firestore.prototype, 'getAll'],
  [Query.prototype, 'get'],
  [Transaction.prototype, 'get'],
  [Transaction.prototype, 'getAll'],
];

const WRITE_METHODS: Method[] = [
  [Firestore.prototype, 'runTransaction'],
  [Firestore.prototype, 'recursiveDelete'],
  [DocumentReference.prototype, 'update'],
  [WriteBatch.prototype, 'commit'],
];

async function runWithInterceptor(
  methods: Method[],
  intercept: (runOperation: () => Promise<any>) => Promise<unknown>,
  action: () => Promise<unknown>,
) {
  const spies = methods.map(([prototype, name]) => {
    const original = prototype[name];
    return jest.spyOn(prototype, name).mockImplementation(function (
      this: unknown,
      ...args: unknown[]
    ) {
      return intercept(() => original.apply(this, args));
    });
  });
  try {
    await action();
  } finally {
    spies.forEach(spy => spy.mockRestore());
  }
}

export async function countDocumentReads(action: () => Promise<unknown>) {
  let readCount = 0;
  await runWithInterceptor(
    READ_METHODS,
    async runOperation => {
      const result = await runOperation();
      // Firestore bills an empty query as one read.
      readCount += Math.max(1, result.size ?? result.length ?? 1);
      return result;
    },
    action,
  );
  return readCount;
}

/**
 * Runs `action` with Firestore unavailable from step `stepIndex` on. Each operation has two steps,
 * its request and its response. Resolves with false if `action` finished before that step.
 */
export async function runWithOutage(
  stepIndex: number,
  action: () => Promise<unknown>,
) {
  const outage = new Error('Firestore is unavailable.');
  let stepCount = 0;
  const takeStep = () => {
    if (stepCount++ >= stepIndex) {
      throw outage;
    }
  };
  try {
    await runWithInterceptor(
      [...READ_METHODS, ...WRITE_METHODS],
      async runOperation => {
        takeStep();
        const result = await runOperation();
        takeStep();
        return result;
      },
      action,
    );
    return false;
  } catch (error) {
    if (error !== outage) {
      throw error;
    }
    return true;
  }
}
