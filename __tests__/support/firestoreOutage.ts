import {
  Firestore,
  Query,
  Transaction,
  WriteBatch,
} from 'firebase-admin/firestore';

/** The methods of `DocumentReference` call `Firestore.getAll` and `WriteBatch.commit`. */
const OPERATIONS: [prototype: object, method: string, isWrite: boolean][] = [
  [Firestore.prototype, 'getAll', false],
  [Query.prototype, 'get', false],
  [Transaction.prototype, 'get', false],
  [Transaction.prototype, 'getAll', false],
  [Firestore.prototype, 'runTransaction', true],
  [WriteBatch.prototype, 'commit', true],
];

/**
 * Runs `action` with Firestore unavailable from step `stepIndex` on. A write has two steps, so that
 * it can be applied and lose its response. Resolves with false if `action` finished before that step.
 */
export async function runWithOutage(
  stepIndex: number,
  action: () => Promise<unknown>,
) {
  const outage = new Error('Firestore is unavailable.');
  let stepCount = 0;
  const countStep = () => {
    if (stepCount++ >= stepIndex) {
      throw outage;
    }
  };
  const spies = OPERATIONS.map(([prototype, method, isWrite]) => {
    const original = prototype[method];
    return jest.spyOn(prototype, method).mockImplementation(async function (
      this: unknown,
      ...args: unknown[]
    ) {
      countStep();
      const result = await original.apply(this, args);
      if (isWrite) {
        countStep();
      }
      return result;
    });
  });
  try {
    await action();
    return false;
  } catch (error) {
    if (error !== outage) {
      throw error;
    }
    return true;
  } finally {
    spies.forEach(spy => spy.mockRestore());
  }
}
