import { screen } from '@testing-library/react-native';
import { PALETTES } from '../../app/context/theme';
import { buildUser } from './support/builders';
import { createFakePushGateway } from './support/fakePhone';
import {
  getButton,
  launchApp,
  pressControl,
  relaunchApp,
  setSwitch,
  startSession,
  takeTurn,
} from './support/renderApp';

async function openSettings(phoneOptions) {
  const phone = await launchApp(phoneOptions);
  await pressControl('Settings');
  return phone;
}

async function chooseOption(rowName, optionName) {
  await pressControl(rowName);
  await pressControl(optionName, 'radio');
}

test('a manual level shows on Home', async () => {
  const { backend } = await openSettings();

  await chooseOption('Level', 'Advanced');
  await pressControl('Back');

  expect(backend.user.levelMode).toBe('manual');
  expect(screen.getByTestId('level-badge')).toHaveTextContent('Advanced');
});

test("Auto returns to the server's level", async () => {
  const { backend } = await openSettings({
    user: buildUser({
      levelMode: 'manual',
      level: 'advanced',
      autoLevel: 'intermediate',
    }),
  });

  await chooseOption('Level', 'Auto');

  expect(backend.user).toMatchObject({
    levelMode: 'auto',
    level: 'intermediate',
  });
});

test('with subtitles off, a session hides its lines until Subtitles is pressed', async () => {
  await openSettings();
  await setSwitch('Show subtitles', false);
  await pressControl('Back');
  await startSession();
  expect(screen.queryByTestId('line-companion')).toBeNull();

  await pressControl('Subtitles', 'switch');

  expect(screen.getByTestId('line-companion')).toBeOnTheScreen();
});

test('with the gloss off, a turn does not request one', async () => {
  const phone = await openSettings();
  await setSwitch('Gloss Korean words', false);
  await pressControl('Back');
  await startSession();

  await takeTurn('I did 야근 today.');

  expect(phone.getSpeechRequests()[0].context.glossEnabled).toBe(false);
});

test('a refused change is undone and reported', async () => {
  const { backend } = await openSettings();
  backend.failures.updateSettings = 'internal';

  await setSwitch('Show subtitles', false);

  expect(screen.getByRole('switch', { name: 'Show subtitles' })).toBeChecked();
  expect(screen.getByText(/That didn't work/)).toBeOnTheScreen();
});

test.each([
  ['no gateway', undefined, null, /leaves a hello on Home/],
  ['a gateway', createFakePushGateway(), 'token-1', /One notification/],
  [
    'notifications denied',
    createFakePushGateway({ token: null }),
    null,
    /shows on Home only/,
  ],
])(
  'enabling nudges with %s says how they arrive',
  async (_name, pushGateway, pushToken, expectedText) => {
    const { backend } = await openSettings({ pushGateway });

    await setSwitch('Let Doran say hi first', true);

    expect(backend.user).toMatchObject({ notifyEnabled: true, pushToken });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('a rotated push token is saved at launch', async () => {
  const { backend } = await launchApp({
    user: buildUser({ notifyEnabled: true, pushToken: 'token-1' }),
    pushGateway: createFakePushGateway({ token: 'token-2' }),
  });

  expect(backend.user.pushToken).toBe('token-2');
});

describe('the nudge window', () => {
  async function openWindowSheet() {
    const phone = await openSettings({
      user: buildUser({ notifyWindowStart: '23:00', notifyWindowEnd: '23:30' }),
    });
    await pressControl('Good time');
    return phone;
  }

  test('can cross midnight', async () => {
    const { backend } = await openWindowSheet();

    await pressControl('Until: later');
    await pressControl('Save');

    expect(backend.user.notifyWindowEnd).toBe('00:00');
    expect(screen.getByText('11:00 PM – 12:00 AM')).toBeOnTheScreen();
  });

  test('cannot be empty', async () => {
    await openWindowSheet();

    await pressControl('Until: earlier');

    expect(getButton('Save')).toBeDisabled();
  });
});

test('language and appearance survive a relaunch', async () => {
  await openSettings();
  await chooseOption('Appearance', 'Dark');
  await chooseOption('Language', '한국어');

  await relaunchApp();

  expect(screen.getByRole('heading', { name: '도란' })).toHaveStyle({
    color: PALETTES.dark.text,
  });
});

test('a new language is sent to the server for nudges', async () => {
  const { backend } = await openSettings();

  await chooseOption('Language', '한국어');

  expect(backend.user.nudgeLanguage).toBe('ko');
});
