import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildUser } from './support/builders';
import { createFakePhone } from './support/fakePhone';
import {
  advanceTime,
  getButton,
  launchApp,
  pressControl,
  renderApp,
  setAppState,
  setOnline,
} from './support/renderApp';

describe('identity', () => {
  test('the first launch creates one identity with no login', async () => {
    const { backend } = await launchApp();

    expect(backend.identityCount).toBe(1);
    expect(getButton('Start')).toBeEnabled();
  });

  test.each(['signIn', 'ensureUser'])(
    'a failure of %s turns Start into Retry until it succeeds',
    async step => {
      const phone = createFakePhone();
      phone.backend.failures[step] = 'internal';
      await renderApp(phone);
      expect(screen.getByText("Couldn't reach Doran")).toBeOnTheScreen();
      expect(screen.queryByText('Start')).toBeNull();

      phone.backend.failures = {};
      await pressControl('Retry');

      expect(getButton('Start')).toBeEnabled();
    },
  );

  test('Start waits for an account that is still being created', async () => {
    const phone = createFakePhone();
    const releaseResponse = phone.backend.holdResponse('ensureUser');
    await renderApp(phone);
    await pressControl('Start');
    expect(phone.server.startRequests).toHaveLength(0);

    releaseResponse();
    await advanceTime();

    expect(phone.server.startRequests).toHaveLength(1);
  });
});

describe('Start', () => {
  test('a double tap makes one session', async () => {
    const { server } = await launchApp();
    const startButton = getButton('Start');

    act(() => {
      fireEvent.press(startButton);
      fireEvent.press(startButton);
    });
    await advanceTime();

    expect(server.startRequests).toHaveLength(1);
  });

  test('is disabled while offline', async () => {
    await launchApp({ user: buildUser(), isOnline: false });
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(getButton('Start')).toBeDisabled();

    await setOnline(true);

    expect(getButton('Start')).toBeEnabled();
  });
});

describe('Permission sheet', () => {
  test('allowing the microphone continues into the countdown', async () => {
    await launchApp({ permissionStatus: 'requestable' });

    await pressControl('Start');
    await pressControl('Allow microphone');

    expect(screen.getByTestId('countdown')).toHaveTextContent('3');
  });

  test('a denial offers the system settings and creates no session', async () => {
    const { microphonePermission, server } = await launchApp({
      permissionStatus: 'requestable',
    });
    // Android reports its first denial as requestable.
    microphonePermission.promptResult = 'requestable';

    await pressControl('Start');
    await pressControl('Allow microphone');
    await pressControl('Open settings');

    expect(microphonePermission.openSettingsCount).toBe(1);
    expect(server.startRequests).toHaveLength(0);
  });

  test('closes on return from the system settings with the permission granted', async () => {
    const { microphonePermission } = await launchApp({
      permissionStatus: 'blocked',
    });
    await pressControl('Start');
    await pressControl('Open settings');

    await setAppState('background');
    microphonePermission.status = 'granted';
    await setAppState('active');

    expect(screen.queryByText('Open settings')).toBeNull();
    expect(screen.queryByText('The microphone is off')).toBeNull();
  });
});
