import type { InterfaceLanguage } from '../../../contract/primitives';
import { joinText } from '../../../contract/text';
import { findAttributes } from './factAttributes';
import { findRelatedFacts } from './factRelations';
import type { FactProposal } from './factProposal';
import { verifyProposals, type VerifiedFact } from './factVerification';
import { splitSentences } from './keywords';
import { containsRemovedText, type RedactedTranscript } from './redaction';
import type { StoredFact } from './storedFact';

/** Saved when a session has no usable summary from the model. */
export const PLAIN_SUMMARIES: Record<InterfaceLanguage, string> = {
  en: 'You had a chat with Doran.',
  ko: '도란과 이야기를 나눴어요.',
};

const FORMER_JOB = /^(?:quit|left|resigned|no longer works)\b/i;

/** The part of the model's output that passed every check. `summary` and `topic` can be empty. */
export interface SessionNotes {
  summary: string;
  topic: string;
  facts: VerifiedFact[];
  /** The known facts that `facts` may repeat or replace. */
  relatedFactIds: string[];
}

/** A new employer replaces the old one, so "Quit the bank" would only keep the old job in memory. */
function removeFormerJobs(facts: VerifiedFact[]): VerifiedFact[] {
  const newJobIndex = facts.findLastIndex(fact =>
    findAttributes(fact).some(({ name }) => name === 'employer'),
  );
  return facts.filter(
    ({ category, text }, index) =>
      !(index < newJobIndex && category === 'work' && FORMER_JOB.test(text)),
  );
}

export function verifyNotes(
  output: { summary: string; topic: string; facts: FactProposal[] },
  { lines, removedKeywords }: RedactedTranscript,
  knownFacts: StoredFact[],
  localDate: string,
): SessionNotes {
  const isAllowed = (text: string): boolean =>
    !containsRemovedText(text, removedKeywords);
  const facts = removeFormerJobs(
    verifyProposals(output.facts, lines, knownFacts, localDate).filter(
      ({ text }) => isAllowed(text),
    ),
  );
  return {
    summary: joinText(...splitSentences(output.summary).filter(isAllowed)),
    topic: isAllowed(output.topic) ? output.topic : '',
    facts,
    relatedFactIds: findRelatedFacts(facts, knownFacts).map(({ id }) => id),
  };
}
