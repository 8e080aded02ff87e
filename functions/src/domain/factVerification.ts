/** Turns the model's proposals into facts that the learner's words support, with real dates. */
import { factTextSchema } from '../../../contract/fact';
import type { TranscriptLine } from '../../../contract/session';
import { joinText } from '../../../contract/text';
import { removeDatePhrases, replaceDatePhrases } from './datePhrases';
import { findEventDates, resolveDatePhrase, type EventDate } from './eventDate';
import {
  collectEvidence,
  findQuotedLines,
  type Evidence,
} from './evidenceLines';
import { findAttributes } from './factAttributes';
import { isSupportedByLine } from './factEvidence';
import { normalizeProposal, type FactProposal } from './factProposal';
import { findClosestPassages, mentionsRescheduling } from './factStatements';
import { getSubjectKeywords, type FactContent } from './factSubject';
import { countSharedItems, extractKeywords, splitSentences } from './keywords';
import { isPlanOrConcern, type StoredFact } from './storedFact';

export interface VerifiedFact extends FactContent {
  eventDate: string | null;
  /** The known facts that the model says this one replaces, where the learner's line agrees. */
  replacedIds: string[];
  /** "I also work at a cafe" adds to a fact on the same subject. "It moved to Friday" changes one. */
  relation: 'addition' | 'rescheduling' | null;
}

/** Bounds the reads and writes of one save. */
const MAX_PROPOSAL_COUNT = 60;
/** A plan's date may be said this many learner lines before or after the plan. */
const DATE_LINE_DISTANCE = 3;

const ADDITION =
  /\b(?:also (?:work|live|have)|too(?=\W*$)|another|one more|(?:second|side|part.time) job)\b|투잡/i;
const CHANGE =
  /\b(?:now|any ?more|no longer|quit|left|new|changed?|moved|instead|joined|became|broke up|got \w+ed)\b|그만|이제|옮겼/i;
const RELATIVE_DATE =
  /^(?:this|next|last) |today|tonight|tomorrow|yesterday| ago$/;

function findSentence(proposal: FactProposal, line: Evidence): string {
  return (
    findClosestPassages(proposal, splitSentences(line.text)).at(-1) ?? line.text
  );
}

/** The model only chooses among the dates that were said. Without its choice, the last one counts. */
function selectEventDate(
  proposal: FactProposal,
  line: Evidence,
  evidence: Evidence[],
  localDate: string,
): EventDate | undefined {
  const findUpcomingDates = (text: string): EventDate[] =>
    findEventDates(text, localDate).filter(({ date, isExactDay }) =>
      // "I'm stressed this week" names no event to wait for.
      proposal.category === 'concerns'
        ? isExactDay && date > localDate
        : date >= localDate,
    );
  const proposedDate = findUpcomingDates(
    proposal.datePhrase ?? proposal.text,
  ).at(-1);
  const index = evidence.indexOf(line);
  const nearbyLines = evidence.slice(
    Math.max(0, index - DATE_LINE_DISTANCE),
    index + DATE_LINE_DISTANCE + 1,
  );
  const spokenText = [
    line.question,
    ...nearbyLines.map(nearbyLine => nearbyLine.spokenText),
  ].join(' / ');
  const sentence = findSentence(proposal, line);
  return (
    (proposedDate &&
      findUpcomingDates(spokenText).find(
        ({ date }) => date === proposedDate.date,
      )) ??
    findUpcomingDates(sentence.replace(/\bnot (?:on )?\w+/gi, '')).at(-1)
  );
}

/** Writes dates as calendar dates, so that the text is still true on a later day. */
function formatFactText(
  { category, text }: FactProposal,
  eventDate: EventDate | undefined,
  localDate: string,
): string {
  const statement = text.replace(/\.$/, '');
  if (eventDate || category === 'plans') {
    return joinText(removeDatePhrases(statement), eventDate?.label ?? '');
  }
  return replaceDatePhrases(statement, phrase =>
    RELATIVE_DATE.test(phrase)
      ? (resolveDatePhrase(phrase, localDate)?.label ?? '')
      : null,
  );
}

/**
 * A model may replace a fact that the line is about. If the line announces a change, it may also
 * replace a fact of the same category other than the learner's name, age or home.
 */
function canReplace(
  proposal: FactProposal,
  line: Evidence,
  knownFact: StoredFact,
): boolean {
  const lineKeywords = [
    ...line.keywords,
    ...extractKeywords(`${line.question} ${proposal.text}`),
  ];
  const isIdentity =
    knownFact.category === 'other' && findAttributes(knownFact).length > 0;
  return (
    countSharedItems(getSubjectKeywords(knownFact), lineKeywords) > 0 ||
    (proposal.category === knownFact.category &&
      !isIdentity &&
      CHANGE.test(line.text))
  );
}

function getRelation(
  proposal: FactProposal,
  line: Evidence,
): VerifiedFact['relation'] {
  if (mentionsRescheduling(line.text)) {
    return 'rescheduling';
  }
  const sentence = findSentence(proposal, line);
  return ADDITION.test(sentence) && !CHANGE.test(sentence) ? 'addition' : null;
}

/** Returns the supported proposals in the order in which the learner said them. */
export function verifyProposals(
  proposals: FactProposal[],
  lines: TranscriptLine[],
  knownFacts: StoredFact[],
  localDate: string,
): VerifiedFact[] {
  const evidence = collectEvidence(lines);
  const learnerKeywords = [
    ...new Set(evidence.flatMap(({ keywords }) => keywords)),
  ];

  function verifyProposal(
    proposal: FactProposal,
  ): (VerifiedFact & { lineIndex: number }) | undefined {
    const citedFacts = proposal.replaces.flatMap(
      index => knownFacts[index] ?? [],
    );
    const contextKeywords = [
      ...learnerKeywords,
      ...citedFacts.flatMap(getSubjectKeywords),
    ];
    const line = findQuotedLines(proposal.quote, evidence).findLast(
      quotedLine => isSupportedByLine(proposal, quotedLine, contextKeywords),
    );
    if (!line) {
      return undefined;
    }
    const eventDate = isPlanOrConcern(proposal)
      ? selectEventDate(proposal, line, evidence, localDate)
      : undefined;
    const text = factTextSchema.safeParse(
      formatFactText(proposal, eventDate, localDate),
    );
    if (!text.success) {
      return undefined;
    }
    return {
      category: proposal.category,
      text: text.data,
      isPastEvent: proposal.isPastEvent,
      eventDate: eventDate?.date ?? null,
      replacedIds: citedFacts
        .filter(fact => canReplace(proposal, line, fact))
        .map(({ id }) => id),
      relation: getRelation(proposal, line),
      lineIndex: line.lineIndex,
    };
  }

  return proposals
    .slice(0, MAX_PROPOSAL_COUNT)
    .flatMap(proposal => verifyProposal(normalizeProposal(proposal)) ?? [])
    .toSorted((first, second) => first.lineIndex - second.lineIndex);
}
