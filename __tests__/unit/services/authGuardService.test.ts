/** Runs the React Native build of Firebase Auth against a stub of its REST API. */
import path from 'node:path';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  createAuthStorage,
  installAuthOutageGuard,
} from '../../../app/services/authGuardService';
import { createFakeStorage } from '../../support/engine/fakeDevice';

const manifestPath = require.resolve('@firebase/auth/package.json');
const {
  getReactNativePersistence,
  initializeAuth,
  signInAnonymously,
} = require(
  path.join(path.dirname(manifestPath), require(manifestPath)['react-native']),
);

const UID = 'uid-1';
/** The token expires at once, so each launch refreshes it and then looks the user up. */
const RESPONSE_BY_ENDPOINT = {
  signUp: {
    localId: UID,
    idToken: 'id',
    refreshToken: 'refresh',
    expiresIn: '1',
  },
  token: { access_token: 'id', refresh_token: 'refresh', expires_in: '1' },
  lookup: { users: [{ localId: UID }] },
};

let app;
let storage;
let failure;

globalThis.fetch = async url => {
  const [, endpoint] = /(\w+)\?/.exec(url);
  return endpoint === failure?.endpoint
    ? Response.json(
        { error: { message: failure.message } },
        { status: failure.status },
      )
    : Response.json(RESPONSE_BY_ENDPOINT[endpoint]);
};
installAuthOutageGuard();
// The SDK leaves its request timeout running when `fetch` rejects.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

async function launchAuth() {
  if (app) {
    await deleteApp(app);
  }
  app = initializeApp({ apiKey: 'test-key' });
  const auth = initializeAuth(app, {
    persistence: getReactNativePersistence(createAuthStorage(storage)),
  });
  await auth.authStateReady();
  return auth;
}

beforeEach(async () => {
  failure = null;
  storage = createFakeStorage();
  await signInAnonymously(await launchAuth());
});

test.each([
  { endpoint: 'lookup', status: 503, message: 'UNAVAILABLE' },
  { endpoint: 'lookup', status: 400, message: 'QUOTA_EXCEEDED' },
  { endpoint: 'token', status: 429, message: 'RESOURCE_EXHAUSTED' },
])(
  'the user survives $message from $endpoint at launch',
  async scriptedFailure => {
    failure = scriptedFailure;

    expect((await launchAuth()).currentUser?.uid).toBe(UID);
  },
);

test('the user survives a launch with full storage', async () => {
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk is full'));

  expect((await launchAuth()).currentUser?.uid).toBe(UID);
});

test('a user whose auth record is gone is signed out', async () => {
  failure = { endpoint: 'token', status: 400, message: 'USER_NOT_FOUND' };

  expect((await launchAuth()).currentUser).toBeNull();
});
