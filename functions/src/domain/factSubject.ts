/** What a fact is about, derived from its text alone. */
import { createHash } from 'node:crypto';
import type { FactCategory } from '../../../contract/fact';
import { extractKeywords, isSubset } from './keywords';

export interface FactContent {
  category: FactCategory;
  text: string;
  isPastEvent: boolean;
}

/** Something of which a learner has one at a time, so a new value replaces the old. */
interface Attribute {
  name: string;
  /** Matches the text of a fact that states the attribute. */
  statement: RegExp;
  /** Matches speech that can state it. "I went to the bank" names no employer. */
  cue: RegExp;
}

const JOB_CUE =
  /work|job|join|company|hired|moved|started|\bi(?:'m| am) |you do\b/;

const ATTRIBUTES: Attribute[] = [
  {
    name: 'name',
    statement: /^(?:name is|is (?:named|called)) /i,
    cue: /(?<!(?:his|her|its|'s) )name|call|\bi(?:'m| am)\b|this is/,
  },
  {
    name: 'employer',
    statement:
      /^(?:works?|is working) (?:(?:as|in) .+ )?(?:at|for) (?!home|night|weekends|fun|money|long|about|\d|\w+ (?:hours|days))/i,
    cue: JOB_CUE,
  },
  {
    name: 'occupation',
    statement: /^(?:works?|is working) (?:.+ )?as an? /i,
    cue: JOB_CUE,
  },
  {
    name: 'residence',
    // A capital letter tells "Lives in Suwon" from "Lives in a studio".
    statement: /^(?:[Ll]ives?|[Ii]s living) in \p{Lu}/u,
    cue: /live|living|move|home|house|apartment/,
  },
];

/** The prompt asks for no subject, but a model or an edit may still write one. */
const LEARNER_SUBJECT =
  /^(?:(?:(?:the )?(?:learner|user)(?:['’]s)?|i|my|you|your|they|their) )?(?:(?:now|currently) )?/i;

/** Words that only restate the kind of a fact: "Loves hiking" and "Likes to hike" are one subject. */
const GENERIC_KEYWORDS: Record<FactCategory | 'pastEvent', string[]> = {
  work: extractKeywords('work job quit left resigned stopped'),
  likes: extractKeywords(
    'like love enjoy hate dislike favorite hobby fan go play',
  ),
  concerns: extractKeywords(
    'worried nervous anxious stressed concerned afraid scared trouble',
  ),
  plans: extractKeywords(
    'plan prepare want hope need go give take attend due upcoming scheduled',
  ),
  other: extractKeywords('quit stopped'),
  pastEvent: extractKeywords(
    'went well good great fine fun bad badly gave took finished passed failed canceled',
  ),
};

function getKind(fact: FactContent): FactCategory | 'pastEvent' {
  return fact.isPastEvent ? 'pastEvent' : fact.category;
}

export function findAttributes(fact: FactContent): Attribute[] {
  const predicate = fact.text.replace(LEARNER_SUBJECT, '');
  return ['work', 'other'].includes(getKind(fact))
    ? ATTRIBUTES.filter(({ statement }) => statement.test(predicate))
    : [];
}

export function getSubjectKeywords(fact: FactContent): string[] {
  const keywords = extractKeywords(fact.text);
  const genericKeywords = GENERIC_KEYWORDS[getKind(fact)];
  const specificKeywords = keywords.filter(
    keyword => !genericKeywords.includes(keyword),
  );
  return specificKeywords.length > 0 ? specificKeywords : keywords;
}

/**
 * Two facts that share a key repeat or contradict each other. The keys are hashes, so that they
 * hold no words that the learner has edited out.
 */
export function getSubjectKeys(fact: FactContent): string[] {
  const subject = [getKind(fact), ...getSubjectKeywords(fact).toSorted()].join(
    ' ',
  );
  return [subject, ...findAttributes(fact).map(({ name }) => name)].map(key =>
    createHash('sha256').update(key).digest('base64url').slice(0, 16),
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
