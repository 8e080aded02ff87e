import { act, screen } from '@testing-library/react-native';
import {
  buildSession,
  buildUser,
  generateId,
  HOUR_MS,
  TODAY,
  YESTERDAY,
} from './support/builders';
import { createFakePushGateway } from './support/fakePhone';
import {
  advanceTime,
  getButton,
  launchApp,
  pressControl,
  relaunchApp,
  runSession,
  SAVE_MS,
  setAppState,
} from './support/renderApp';

function buildUserWhoTalkedToday() {
  return buildUser({
    secondsByDate: { [TODAY]: 125 },
    streakDays: 6,
    lastStreakDate: TODAY,
  });
}

function expectProgress(minutes, streakDays) {
  expect(screen.getByTestId('today-minutes')).toHaveTextContent(
    `${minutes} / 5 min`,
  );
  expect(screen.getByTestId('streak-days')).toHaveTextContent(`${streakDays}`);
}

/** With 31 s more, Home shows 0, 1 or 2 minutes if the session is counted 0, 1 or 2 times. */
function launchWith59Seconds() {
  return launchApp({ user: buildUser({ secondsByDate: { [TODAY]: 59 } }) });
}

describe('minutes and streak', () => {
  test('include a saved session', async () => {
    await launchWith59Seconds();

    await runSession(3);
    await pressControl('Done');

    expectProgress(1, 1);
  });

  test('restart the minutes at midnight and keep the streak', async () => {
    await launchApp({ user: buildUserWhoTalkedToday() });
    expectProgress(2, 6);

    await advanceTime(4.5 * HOUR_MS);

    expectProgress(0, 6);
  });

  test('drop the streak after a missed day in the background', async () => {
    await launchApp({ user: buildUserWhoTalkedToday() });

    await setAppState('background');
    await advanceTime(29 * HOUR_MS);
    await setAppState('active');

    expectProgress(0, 0);
  });

  test('follow the phone into a time zone where it is tomorrow', async () => {
    const phone = await launchApp({ user: buildUserWhoTalkedToday() });

    await setAppState('background');
    phone.timeZone = 'Pacific/Kiritimati';
    await setAppState('active');

    expectProgress(0, 6);
    expect(phone.backend.user.timezone).toBe('Pacific/Kiritimati');
  });

  test.each(['saveSummary', 'summary'])(
    'count an unsaved session once when %s keeps failing',
    async step => {
      const { backend } = await launchWith59Seconds();
      backend.failures[step] = 'aiUnavailable';
      await runSession(31);
      await pressControl('Done');
      expectProgress(1, 1);

      await relaunchApp({ isOnline: false });

      expectProgress(1, 1);
    },
  );

  test('count the session of a killed app once, after the next launch', async () => {
    await launchWith59Seconds();
    await pressControl('Start');
    await advanceTime(45_000);

    const { backend } = await relaunchApp();
    await advanceTime(SAVE_MS);

    expect(backend.sessions[0].state).toBe('summarized');
    expectProgress(1, 1);
  });
});

test('the last topic opens its session', async () => {
  const session = buildSession('You rehearsed the demo.');
  await launchApp({
    user: buildUser({
      lastTopic: { sessionId: session.id, text: 'your demo' },
    }),
    sessions: [session],
  });

  await pressControl(/your demo/);

  expect(screen.getByText('You rehearsed the demo.')).toBeOnTheScreen();
});

test('a Korean phone gets Korean text and Korean notes', async () => {
  const { server } = await launchApp({ languageTag: 'ko-KR' });

  await pressControl('대화 시작');

  expect(server.startRequests[0].language).toBe('ko');
});

describe('nudges', () => {
  const topic = generateId();

  function buildNudgedUser(localDate) {
    return buildUser({
      notifyEnabled: true,
      pendingNudge: { id: generateId(), topic, localDate },
    });
  }

  test("today's nudge on Home starts a session on its topic", async () => {
    const { server } = await launchApp({ user: buildNudgedUser(TODAY) });

    await pressControl(/Doran wants to say hi/);

    expect(server.startRequests[0].nudgeTopic).toBe(topic);
  });

  test("yesterday's nudge is not shown", async () => {
    await launchApp({ user: buildNudgedUser(YESTERDAY) });

    expect(screen.queryByText('Doran wants to say hi')).toBeNull();
  });

  test('a tap that launches the app keeps its topic through the Permission sheet', async () => {
    const { server } = await launchApp({
      user: buildUser(),
      permissionStatus: 'requestable',
      pushGateway: createFakePushGateway({ launchTopic: topic }),
    });

    await pressControl('Allow microphone');

    expect(getButton('End')).toBeOnTheScreen();
    expect(server.startRequests[0].nudgeTopic).toBe(topic);
  });

  test('a tap while offline says why it starts nothing', async () => {
    const pushGateway = createFakePushGateway();
    await launchApp({ user: buildUser(), isOnline: false, pushGateway });

    await act(async () => pushGateway.emitOpen(topic));

    expect(
      screen.getByText(/has to wait until you're connected/),
    ).toBeOnTheScreen();
    expect(screen.queryByTestId('countdown')).toBeNull();
  });
});
