import { screen } from '@testing-library/react-native';
import storedValuesV1 from './fixtures/phoneStorageV1.json';
import { buildFact, buildSession, buildUser, UID } from './support/builders';
import { createFakePhone } from './support/fakePhone';
import {
  getButton,
  killApp,
  launchApp,
  openTab,
  pressControl,
  readStorageText,
  relaunchApp,
  renderApp,
  setAppState,
  setOnline,
} from './support/renderApp';

function buildServerData() {
  return {
    user: buildUser({ level: 'advanced' }),
    facts: [buildFact('Works at a bank')],
    sessions: [buildSession('About work.')],
  };
}

function rejectCall() {
  return Promise.reject(new Error('scripted storage failure'));
}

describe('the cache', () => {
  test('an offline cold start shows Home, Memory and History', async () => {
    await launchApp(buildServerData());

    await relaunchApp({ isOnline: false });

    expect(screen.getByText('Advanced')).toBeOnTheScreen();
    await openTab('Memory');
    expect(screen.getByText('Works at a bank')).toBeOnTheScreen();
    await openTab('History');
    expect(screen.getByText('About work.')).toBeOnTheScreen();
  });

  test('Home opens from the cache while Firebase Auth is stalled', async () => {
    await launchApp(buildServerData());
    const phone = killApp();
    for (const method of ['restoreUid', 'signIn']) {
      jest
        .spyOn(phone.services.identity, method)
        .mockReturnValue(new Promise(() => {}));
    }

    await renderApp(phone);

    expect(screen.getByText('Advanced')).toBeOnTheScreen();
  });

  // Phones hold this format. Never edit the fixture: add a migration and a new fixture.
  test('opens the data of storage format 1', async () => {
    const phone = createFakePhone({ user: buildUser(), isOnline: false });
    for (const [key, value] of Object.entries(storedValuesV1)) {
      phone.storage.items.set(key, JSON.stringify(value));
    }

    await renderApp(phone);

    expect(screen.getByText('중급')).toBeOnTheScreen();
    expect(screen.getByTestId('today-minutes')).toHaveTextContent('3 / 5분');
    await openTab('기억');
    expect(screen.getByText('Has a demo on 12 March')).toBeOnTheScreen();
    await openTab('지난 대화');
    expect(screen.getByText('데모 준비 이야기를 했어요.')).toBeOnTheScreen();
    expect(screen.getByText(/저장을 기다리고 있어요/)).toBeOnTheScreen();
  });

  test('damaged values are fetched again', async () => {
    await launchApp(buildServerData());
    const phone = killApp();
    phone.storage.items.forEach((value, key, items) =>
      items.set(key, value.slice(0, 40)),
    );

    await renderApp(phone);

    expect(screen.getByText('Advanced')).toBeOnTheScreen();
    expect(readStorageText()).toContain('Works at a bank');
  });

  test.each([
    ['full', ['setItem']],
    ['unreadable', ['setItem', 'getItem', 'removeItem', 'getAllKeys']],
  ])('a session starts when storage is %s', async (_name, methods) => {
    const phone = createFakePhone();
    methods.forEach(method =>
      jest.spyOn(phone.storage, method).mockImplementation(rejectCall),
    );
    await renderApp(phone);

    await pressControl('Start');

    expect(screen.getByTestId('countdown')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  async function confirmDeletion() {
    await pressControl('Settings');
    await pressControl('Delete account and all data');
    await pressControl('Continue');
    await pressControl('Delete everything');
  }

  function expectDeleted({ backend, storage }) {
    expect(backend).toMatchObject({ user: null, signedInUid: null });
    expect([...storage.items.keys()]).toEqual(['doran/device/deletion']);
    expect(screen.getByTestId('level-badge')).toHaveTextContent('Beginner');
    expect(getButton('Start')).toBeEnabled();
  }

  test('returns to an empty Home and leaves one flag', async () => {
    const phone = await launchApp(buildServerData());

    await confirmDeletion();

    expectDeleted(phone);
  });

  test('no identity exists until the next Start, even after a relaunch', async () => {
    await launchApp(buildServerData());
    await confirmDeletion();
    const phone = await relaunchApp();
    await setAppState('active');
    expectDeleted(phone);

    await pressControl('Start');

    expect(phone.backend.user.id).toBe('uid-2');
    expect(screen.getByTestId('countdown')).toBeOnTheScreen();
  });

  test.each([
    ['api', 'deleteAccount'],
    ['storage', 'removeItem'],
    ['identity', 'signOut'],
  ])(
    'an app killed in %s.%s finishes at the next launch',
    async (service, method) => {
      const { services } = await launchApp(buildServerData());
      jest
        .spyOn(services[service], method)
        .mockReturnValue(new Promise(() => {}));
      await confirmDeletion();

      expectDeleted(await relaunchApp());
    },
  );

  test('a failed deletion blocks Start until Retry finishes it', async () => {
    const { backend } = await launchApp(buildServerData());
    backend.failures.deleteAccount = 'internal';
    await confirmDeletion();
    const phone = killApp();
    phone.backend.failures.deleteAccount = 'internal';
    await renderApp(phone);
    expect(screen.queryByText('Start')).toBeNull();

    phone.backend.failures = {};
    await pressControl('Retry');

    expectDeleted(phone);
  });

  test('finishes when Firebase has already signed the deleted user out', async () => {
    const { backend } = await launchApp(buildServerData());
    backend.holdResponse('deleteAccount');
    await confirmDeletion();
    const phone = killApp();
    Object.assign(phone.backend, {
      signedInUid: null,
      failures: { deleteAccount: 'unauthenticated' },
    });

    expectDeleted(await renderApp(phone));
  });

  test('finishes a deletion that only the server has recorded', async () => {
    await launchApp(buildServerData());
    const phone = killApp();
    phone.backend.failures.ensureUser = 'accountDeleted';

    expectDeleted(await renderApp(phone));
  });

  test('an account deleted on the server is removed from the phone', async () => {
    await launchApp(buildServerData());
    const phone = killApp({ user: null, facts: [], sessions: [] });
    phone.backend.signedInUid = null;

    await renderApp(phone);

    expect(readStorageText()).not.toContain(UID);
  });

  test('offline, it is refused and does not run later', async () => {
    const { backend } = await launchApp(buildServerData());
    await setOnline(false);
    await confirmDeletion();
    expect(screen.getByRole('alert')).toHaveTextContent(/offline/);

    await setOnline(true);

    expect(backend.facts).toHaveLength(1);
  });
});
