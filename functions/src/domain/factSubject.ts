/** What a fact is about, derived from its text alone. */
import { createHash } from 'node:crypto';
import type { FactCategory } from '../../../contract/fact';
import { findAttributes } from './factAttributes';
import { extractKeywords, isSubset } from './keywords';

export interface FactContent {
  category: FactCategory;
  text: string;
  isPastEvent: boolean;
}

/** Words that only restate the kind of a fact: "Loves hiking" and "Likes to hike" are one subject. */
const GENERIC_KEYWORDS: Record<FactCategory | 'pastEvent', string[]> = {
  work: extractKeywords('work job quit left resigned stopped'),
  likes: extractKeywords(
    'like love enjoy hate dislike favorite hobby fan go play watch listen',
  ),
  concerns: extractKeywords(
    'worried nervous anxious stressed concerned afraid scared trouble difficulty',
  ),
  plans: extractKeywords(
    'plan prepare want hope need go give take attend due upcoming scheduled rescheduled postponed pushed back',
  ),
  other: extractKeywords('quit stopped'),
  pastEvent: extractKeywords(
    'went well good great fine fun bad badly gave took finished passed failed canceled visited',
  ),
};

function getKind(fact: FactContent): FactCategory | 'pastEvent' {
  return fact.isPastEvent ? 'pastEvent' : fact.category;
}

export function getSubjectKeywords(fact: FactContent): string[] {
  const keywords = extractKeywords(fact.text);
  const genericKeywords = GENERIC_KEYWORDS[getKind(fact)];
  const specificKeywords = keywords.filter(
    keyword => !genericKeywords.includes(keyword),
  );
  return specificKeywords.length > 0 ? specificKeywords : keywords;
}

/** Models vary the category of a lasting fact, and a count is a value: "Has two cats". */
function getWordingKeywords(fact: FactContent): string[] {
  const keywords = extractKeywords(fact.text);
  const isCount = /^has \w+ \w+$/i.test(fact.text);
  return keywords.filter(keyword => !(isCount && /^\d+$/.test(keyword)));
}

/**
 * Two facts that share a key repeat or contradict each other. The keys are hashes, so that they
 * hold no words that the learner has edited out.
 */
export function getSubjectKeys(fact: FactContent): string[] {
  const kind = getKind(fact);
  const subjects = [
    [kind, ...getSubjectKeywords(fact).toSorted()],
    ...findAttributes(fact).map(({ name }) => [name]),
  ];
  if (['work', 'likes', 'other'].includes(kind)) {
    subjects.push(['other', ...getWordingKeywords(fact).toSorted()]);
  }
  return [...new Set(subjects.map(words => words.join(' ')))].map(subject =>
    createHash('sha256').update(subject).digest('base64url').slice(0, 16),
  );
}

/** True for "Has an English presentation" and "Is nervous about the presentation". */
export function isSameSubject(
  first: FactContent,
  second: FactContent,
): boolean {
  const firstKeywords = getSubjectKeywords(first);
  const secondKeywords = getSubjectKeywords(second);
  return (
    isSubset(firstKeywords, secondKeywords) ||
    isSubset(secondKeywords, firstKeywords)
  );
}
