import { fireEvent, screen } from '@testing-library/react-native';
import { FACT_PAGE_SIZE } from '../../app/redux/slices/factsSlice';
import { SESSION_PAGE_SIZE } from '../../app/redux/slices/historySlice';
import {
  buildFact,
  buildSession,
  buildUser,
  CORRECTION,
  DAY_MS,
  NOW_MS,
} from './support/builders';
import { SAVED_SUMMARY } from './support/fakeBackend';
import { createFakePhone } from './support/fakePhone';
import {
  advanceTime,
  getButton,
  launchApp,
  openTab,
  pressControl,
  readStorageText,
  relaunchApp,
  renderApp,
  runSession,
  SAVE_MS,
  setOnline,
} from './support/renderApp';

function getHeadings() {
  return screen.getAllByRole('heading').map(heading => heading.props.children);
}

describe('Memory', () => {
  async function openMemory(
    facts = [
      buildFact('Likes jazz', { category: 'likes' }),
      buildFact('Works at a bank'),
    ],
  ) {
    const phone = await launchApp({ user: buildUser(), facts });
    await openTab('Memory');
    return phone;
  }

  async function typeFact(text) {
    await pressControl('Edit: Likes jazz');
    fireEvent.changeText(screen.getByLabelText('What Doran remembers'), text);
  }

  function getFactTexts(backend) {
    return backend.facts.map(fact => fact.text);
  }

  test('groups facts by category', async () => {
    await openMemory();

    expect(getHeadings()).toEqual(['Memory', 'Work', 'Likes']);
  });

  test.each([
    ['extra whitespace', '  Likes \n rock ', 'Likes rock'],
    ['200 emoji', '🎷'.repeat(200), '🎷'.repeat(200)],
    [
      '200 decomposed syllables',
      '한'.normalize('NFD').repeat(200),
      '한'.repeat(200),
    ],
  ])('saves an edit with %s', async (_name, input, expectedText) => {
    const { backend } = await openMemory();

    await typeFact(input);
    await pressControl('Save');

    expect(getFactTexts(backend)).toContain(expectedText);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('refuses an edit of 201 characters', async () => {
    await openMemory();

    await typeFact('가'.repeat(201));

    expect(
      screen.getByText('Please keep it to 200 characters.'),
    ).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  test('an edit of spaces alone deletes the fact', async () => {
    const { backend } = await openMemory();

    await typeFact(' \u3000 ');
    await pressControl('Save');

    expect(getFactTexts(backend)).toEqual(['Works at a bank']);
  });

  test('an offline edit says why it must wait and keeps the text', async () => {
    const { backend } = await openMemory();
    await typeFact('Likes rock');
    await setOnline(false);
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/offline/);

    await setOnline(true);
    await pressControl('Save');

    expect(getFactTexts(backend)).toContain('Likes rock');
  });

  test('asks before it discards an edit', async () => {
    await openMemory();
    await typeFact('Likes rock');

    await pressControl('Back');
    await pressControl('Discard');

    expect(screen.getByText('Likes jazz')).toBeOnTheScreen();
  });

  test('a page that was read before a deletion does not bring the fact back', async () => {
    const { backend } = await launchApp({
      user: buildUser(),
      facts: [buildFact('Likes jazz')],
    });
    const releaseResponse = backend.holdResponse('fetchFacts');
    await openTab('Memory');
    await pressControl('Delete: Likes jazz');
    await pressControl('Delete');

    releaseResponse();
    await advanceTime();

    expect(screen.queryByText('Likes jazz')).toBeNull();
    expect(readStorageText()).not.toContain('jazz');
  });

  test('Forget everything waits for its confirmation', async () => {
    const { backend } = await openMemory();
    await pressControl('Forget everything');
    expect(backend.facts).toHaveLength(2);

    await pressControl('Yes, forget everything');

    expect(backend.facts).toEqual([]);
    expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
  });

  test('reads 2,000 facts one page at a time', async () => {
    const facts = Array.from({ length: 2_000 }, (_, index) =>
      buildFact(`Fact ${index}`),
    );
    const { services } = await openMemory(facts);
    const fetchFacts = jest.spyOn(services.api, 'fetchFacts');

    await pressControl('Show older memories');

    expect(fetchFacts.mock.calls).toEqual([
      [FACT_PAGE_SIZE, facts[FACT_PAGE_SIZE - 1]],
    ]);
  });

  test('offers Retry after a failed load', async () => {
    const phone = createFakePhone({
      user: buildUser(),
      facts: [buildFact('Likes jazz')],
    });
    phone.backend.failures.fetchFacts = 'internal';
    await renderApp(phone);
    await openTab('Memory');

    phone.backend.failures = {};
    await pressControl('Retry');

    expect(screen.getByText('Likes jazz')).toBeOnTheScreen();
  });
});

describe('History', () => {
  async function openHistory(sessions) {
    const phone = await launchApp({ user: buildUser(), sessions });
    await openTab('History');
    return phone;
  }

  async function openHistoryWithUnsavedSession() {
    const phone = await launchApp();
    phone.backend.failures.summary = 'aiUnavailable';
    await runSession(21);
    await pressControl('Done');
    await openTab('History');
    return phone;
  }

  function buildSessionDaysAgo(dayCount) {
    return buildSession(`Summary ${dayCount}`, {
      startedAt: NOW_MS - dayCount * DAY_MS,
    });
  }

  test('groups sessions by date', async () => {
    await openHistory([0, 1, 3, 400].map(buildSessionDaysAgo));

    expect(getHeadings()).toEqual([
      'History',
      'Today',
      'Yesterday',
      'Saturday 6 March',
      '2 Feb 2026',
    ]);
  });

  test('a session opens to its corrections', async () => {
    await openHistory([
      buildSession('About work.', { corrections: [CORRECTION] }),
    ]);

    await pressControl(/About work/);

    expect(screen.getByText(CORRECTION.suggestion)).toBeOnTheScreen();
  });

  test('an unsaved session is listed once, as waiting, until it is saved', async () => {
    await openHistoryWithUnsavedSession();
    expect(screen.getByTestId('history-entry')).toHaveTextContent(
      /still waiting/,
    );

    await relaunchApp();
    await openTab('History');
    await advanceTime(SAVE_MS);

    expect(screen.getByText(SAVED_SUMMARY)).toBeOnTheScreen();
  });

  test('deleting an unsaved session also deletes its transcript', async () => {
    const { backend } = await openHistoryWithUnsavedSession();
    expect(readStorageText()).toContain('How was your day?');

    await pressControl(/still waiting/);
    await pressControl('Delete this talk');
    await pressControl('Delete');
    await advanceTime(SAVE_MS);

    expect(backend.sessions).toEqual([]);
    expect(screen.getByText('No talks yet')).toBeOnTheScreen();
    expect(readStorageText()).not.toContain('How was your day?');
  });

  test('reads the next page of 1,000 sessions at the end of the list', async () => {
    const sessions = Array.from({ length: 1_000 }, (_, index) =>
      buildSessionDaysAgo(index),
    );
    const { services } = await openHistory(sessions);
    const fetchSessions = jest.spyOn(services.api, 'fetchSessions');

    fireEvent(screen.getByTestId('history-list'), 'endReached');
    await advanceTime();

    expect(fetchSessions.mock.calls).toEqual([
      [SESSION_PAGE_SIZE, sessions[SESSION_PAGE_SIZE - 1]],
    ]);
  });
});
