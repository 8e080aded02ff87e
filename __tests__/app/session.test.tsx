import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AccessibilityInfo, Animated, BackHandler } from 'react-native';
import { buildFact, buildUser, CORRECTION, TODAY } from './support/builders';
import { createFakePhone } from './support/fakePhone';
import {
  advanceTime,
  getButton,
  launchApp,
  pressControl,
  renderApp,
  runSession,
  SAVE_MS,
  setAppState,
  setOnline,
  startSession,
  takeTurn,
} from './support/renderApp';

describe('Session', () => {
  test('shows a line with its gloss, and the reply with its correction', async () => {
    await launchApp();
    await startSession();

    await takeTurn('I go to 회사 yesterday.', {
      gloss: '회사 · office',
      correction: CORRECTION,
    });

    expect(screen.getByTestId('line-user')).toHaveTextContent(
      'I go to 회사 yesterday.',
    );
    expect(screen.getByTestId('line-gloss')).toHaveTextContent('회사 · office');
    expect(screen.getByTestId('line-correction')).toHaveTextContent(
      CORRECTION.suggestion,
    );
  });

  test('Mute reaches the engine', async () => {
    const { audioSession } = await launchApp();
    await startSession();

    await pressControl('Mute');

    expect(audioSession.status.muted).toBe(true);
    expect(getButton('Unmute')).toBeOnTheScreen();
  });

  test('a tap on the orb interrupts the companion', async () => {
    await launchApp();
    await pressControl('Start');
    await advanceTime(3_400);
    expect(screen.getByText('Speaking…')).toBeOnTheScreen();

    await pressControl('Interrupt Doran');

    expect(screen.getByText('Listening…')).toBeOnTheScreen();
  });

  test('Resume ends the pause after a lost headset', async () => {
    const { audioSession } = await launchApp();
    await startSession();
    await act(async () =>
      audioSession.emitEvent({ type: 'routeChanged', route: 'loudspeaker' }),
    );
    expect(screen.getByText(/earbuds disconnected/)).toBeOnTheScreen();

    await pressControl('Resume');

    expect(audioSession.status.paused).toBe(false);
  });

  test("Android's back asks before it ends the session", async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    const { microphone } = await launchApp();
    await startSession();
    const [, handleBack] = addBackListener.mock.lastCall;

    await act(async () => handleBack());
    await advanceTime();
    expect(microphone.isCapturing).toBe(true);
    await pressControl('End the talk');

    expect(getButton('Done')).toBeOnTheScreen();
  });

  test('a remounted root returns to the running session', async () => {
    const phone = await launchApp();
    await startSession();

    screen.unmount();
    await renderApp(phone);

    expect(screen.getByTestId('line-companion')).toBeOnTheScreen();
  });

  test('nothing renders or animates in the background, and the screen catches up on return', async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(false);
    const onRender = jest.fn();
    const createAnimation = jest.spyOn(Animated, 'timing');
    await renderApp(createFakePhone(), {
      wrapper: ({ children }) => (
        <Profiler id="app" onRender={onRender}>
          {children}
        </Profiler>
      ),
    });
    await startSession();
    await setAppState('background');
    onRender.mockClear();
    createAnimation.mockClear();

    await takeTurn('My phone is locked.');
    expect(onRender).not.toHaveBeenCalled();
    expect(createAnimation).not.toHaveBeenCalled();
    await setAppState('active');

    expect(screen.getByText('My phone is locked.')).toBeOnTheScreen();
  });

  test.each([
    [false, 1],
    [true, 0],
  ])(
    'with Reduce Motion %s, the speaking orb starts %i loops',
    async (isReduced, expectedLoopCount) => {
      AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(isReduced);
      const createLoop = jest.spyOn(Animated, 'loop').mockClear();
      await launchApp();

      await pressControl('Start');
      await advanceTime(3_400);

      expect(createLoop).toHaveBeenCalledTimes(expectedLoopCount);
    },
  );
});

describe('Session summary', () => {
  test('opens before the save and fills in after it', async () => {
    const { backend } = await launchApp({
      user: buildUser({ secondsByDate: { [TODAY]: 290 } }),
    });
    backend.saveResult = {
      newFacts: [buildFact('Works at a bank')],
      levelChange: { from: 'beginner', to: 'intermediate' },
    };
    const releaseResponse = backend.holdResponse('saveSummary');
    await runSession(21);
    expect(screen.getByText('21 s')).toBeOnTheScreen();
    expect(screen.getByText('Saving our talk…')).toBeOnTheScreen();

    releaseResponse();
    await advanceTime();

    expect(screen.getByText("21 s · today's goal reached")).toBeOnTheScreen();
    expect(
      screen.getByText('Level up: Beginner → Intermediate'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Works at a bank')).toBeOnTheScreen();
  });

  test('lists the three newest distinct corrections', async () => {
    await launchApp();
    await startSession();
    for (const noun of ['car', 'bag', 'hat', 'pen', 'pen']) {
      const original = `I buy a ${noun}.`;
      await takeTurn(original, {
        correction: {
          ...CORRECTION,
          original,
          suggestion: `I bought a ${noun}.`,
        },
      });
    }

    await pressControl('End');

    expect(
      screen.getAllByText(/^I buy/).map(text => text.props.children),
    ).toEqual(['I buy a bag.', 'I buy a hat.', 'I buy a pen.']);
  });

  test('a session that ends in the countdown is too short, not unsaved', async () => {
    const { backend } = await launchApp();
    backend.failures.saveSummary = 'notFound';

    await pressControl('Start');
    await pressControl('End');
    await advanceTime(SAVE_MS);

    expect(
      screen.getByText('That was too short to remember'),
    ).toBeOnTheScreen();
  });

  test('explains a refused start in a sentence', async () => {
    const { backend } = await launchApp();
    backend.failures.startSession = 'quotaExceeded';

    await pressControl('Start');

    expect(
      screen.getByText(/all the talking I can do today/),
    ).toBeOnTheScreen();
  });

  test('promises a later save after a network loss, and completes it on reconnecting', async () => {
    const { backend } = await launchApp();
    backend.saveResult.newFacts = [buildFact('Works at a bank')];
    await pressControl('Start');
    await advanceTime(24_000);
    await setOnline(false);
    await advanceTime(12_000);
    expect(
      screen.getByText('The summary will be saved later'),
    ).toBeOnTheScreen();

    await setOnline(true);
    await advanceTime(SAVE_MS);

    expect(screen.getByText('Works at a bank')).toBeOnTheScreen();
  });

  test('Done returns to a Home that can start the next session', async () => {
    await launchApp();
    await runSession(1);

    await pressControl('Done');
    await pressControl('Start');

    expect(screen.getByTestId('countdown')).toHaveTextContent('3');
  });
});
