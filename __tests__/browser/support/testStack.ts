import type { Stack } from '../../../dev/stack/startStack';

if (!process.env.DORAN_TEST_STACK) {
  throw new Error(
    'DORAN_TEST_STACK is not set. Run `npm test -- --selectProjects browser`.',
  );
}

/** The stack that `npm test` started. */
export const testStack: Omit<Stack, 'stop'> = JSON.parse(
  process.env.DORAN_TEST_STACK,
);
