import { randomUUID } from 'node:crypto';
import type { FactCategory } from '../../contract/fact';
import { detectLineLanguage } from '../../contract/language';
import type { TranscriptLine } from '../../contract/session';
import type { FactProposal } from '../../functions/src/domain/factProposal';
import {
  storedFactSchema,
  type StoredFact,
} from '../../functions/src/domain/storedFact';

const COMPANION_PREFIX = 'Doran: ';

export const SOURCE_SESSION = {
  id: randomUUID(),
  userId: 'learner',
  startedAt: Date.parse('2027-03-09T00:00:00Z'),
  localDate: '2027-03-09',
};

/** A text that starts with "Doran: " is a companion line. Any other is a learner line. */
export function createLines(
  texts: string[],
  sessionId = randomUUID(),
): TranscriptLine[] {
  return texts.map((text, index) => ({
    sessionId,
    speaker: text.startsWith(COMPANION_PREFIX) ? 'companion' : 'user',
    text: text.replace(COMPANION_PREFIX, ''),
    lang: detectLineLanguage(text),
    t: index * 1000,
  }));
}

export function createProposal(
  quote: string,
  category: FactCategory,
  text: string,
  fields: Partial<FactProposal> = {},
): FactProposal {
  return {
    quote,
    category,
    text,
    datePhrase: null,
    isPastEvent: false,
    replaces: [],
    ...fields,
  };
}

export function createFact(
  category: FactCategory,
  text: string,
  fields: Partial<StoredFact> = {},
) {
  return storedFactSchema.parse({
    id: randomUUID(),
    userId: 'learner',
    category,
    text,
    sourceSessionId: randomUUID(),
    updatedAt: Date.parse('2027-03-01T00:00:00Z'),
    followUpAsked: false,
    eventDate: null,
    ...fields,
  });
}

export const PROPOSALS = {
  name: createProposal("I'm Minsu.", 'other', 'Name is Minsu'),
  hiking: createProposal('I like hiking.', 'likes', 'Likes hiking'),
  bankJob: createProposal('I work at bank.', 'work', 'Works at a bank'),
  gameJob: createProposal(
    'I quit the bank. Now I work at game company.',
    'work',
    'Works at a game company',
  ),
  rentConcern: createProposal(
    'I worry about my rent.',
    'concerns',
    'Is worried about rent',
  ),
  undatedPresentation: createProposal(
    "I'm preparing a presentation.",
    'plans',
    'Is preparing a presentation',
  ),
  presentationTomorrow: createProposal(
    'I have presentation tomorrow.',
    'plans',
    'Has a presentation',
    { datePhrase: 'tomorrow' },
  ),
  presentationOutcome: createProposal(
    'Presentation was good.',
    'work',
    'The presentation went well',
    { isPastEvent: true },
  ),
};
