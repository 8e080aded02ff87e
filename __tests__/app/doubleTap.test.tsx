import { fireEvent } from '@testing-library/react-native';
import { buildFact, buildUser } from './support/builders';
import {
  advancePhoneTime,
  advanceTime,
  getButton,
  launchApp,
  openTab,
  pressControl,
} from './support/renderApp';

/** The second tap lands on the button that the first one opened. */
async function doubleTap(firstName, secondName) {
  fireEvent.press(getButton(firstName));
  await advancePhoneTime(100);
  fireEvent.press(getButton(secondName));
  await advanceTime();
}

test('a double tap on Start does not end the session', async () => {
  await launchApp();

  await doubleTap('Start', 'End');

  expect(getButton('End')).toBeOnTheScreen();
});

test('a double tap on End does not close the summary', async () => {
  await launchApp();
  await pressControl('Start');

  await doubleTap('End', 'Done');

  expect(getButton('Done')).toBeOnTheScreen();
});

test('a double tap on Forget everything does not confirm it', async () => {
  const { backend } = await launchApp({
    user: buildUser(),
    facts: [buildFact('Works at a bank')],
  });
  await openTab('Memory');

  await doubleTap('Forget everything', 'Yes, forget everything');

  expect(backend.facts).toHaveLength(1);
});
