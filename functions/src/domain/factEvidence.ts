/** Checks a proposed fact against what the learner said. */
import type { FactCategory } from '../../../contract/fact';
import { containsHangul } from '../../../contract/language';
import type { Evidence } from './evidenceLines';
import {
  findAttributes,
  getSubjectKeywords,
  type FactContent,
} from './factSubject';
import {
  countSharedItems,
  extractKeywords,
  isNegated,
  isSubset,
  OTHER_PERSON,
  splitSentences,
  toPlainWords,
} from './keywords';

/** Leaves room for one paraphrased word in three. */
const MIN_SUPPORTED_KEYWORD_SHARE = 2 / 3;
const MAX_KEYWORDS_PER_KOREAN_WORD = 2;

/** A fact may add these to the learner's words: "I'm Jiho" gives "Name is Jiho". */
const CONNECTING_KEYWORDS = extractKeywords(
  'name called live work job own like love enjoy prefer interested want plan go try use play',
);

/** A comma or a conjunction that is followed by a new subject or "not", or any "but". */
const CLAUSE_BOUNDARY =
  /(?:,| and| so| because) (?=(?:now )?(?:i|we|my|he|she|not)\b)| but /i;
const FIRST_PERSON = /\b(?:i|we|me|us)\b(?! think| heard| know| guess)/;
const OTHER_SUBJECT = new RegExp(
  `^(?:(?:and|but|so|well|oh|yes|yeah|no|actually|i think|i heard) )*(?:(?:my|our) (?:\\w+ )?${OTHER_PERSON.source}|(?:s?he|your)\\b|you\\b(?! know))|\\b(?:do|did|are|have|can) you\\b`,
);
const HYPOTHETICAL = /^(?:if|i wish)\b/;
/** An answer that confirms the question, or refers to its subject. */
const REFERS_TO_QUESTION =
  /^(?:yes|yeah|yep|no|sure|of course|very|not)\b|^i (?:do|did|am|have)(?:n't)?$|\b(?:it|that|them)\b/;
/** Only these negations deny a plan or a worry. "I'm not ready for my exam" states both. */
const DENIALS: Partial<Record<FactCategory, RegExp>> = {
  plans: /(?:n't|not|no longer) (?:have|go|plan)|won't|have no\b/,
  concerns: /(?:n't|not|no longer) (?:worr|nervous|stress|afraid)/,
};
const RESCHEDULING =
  /\b(?:moved?|changed?|postponed?|delayed|rescheduled?|instead)\b|미뤄|연기|바뀌/i;

/** Returns the `passages` that share the most keywords with `fact`, and at least one. */
export function findClosestPassages(
  fact: FactContent,
  passages: string[],
): string[] {
  const keywords = getSubjectKeywords(fact);
  const counts = passages.map(passage =>
    countSharedItems(keywords, extractKeywords(passage)),
  );
  const maxCount = Math.max(1, ...counts);
  return passages.filter((_, index) => counts[index] === maxCount);
}

export function mentionsRescheduling(text: string): boolean {
  return RESCHEDULING.test(text);
}

/** Names and numbers must all have been said, and so must most other keywords. */
function hasSupportedKeywords(
  fact: FactContent,
  line: Evidence,
  contextKeywords: string[],
): boolean {
  const supportedKeywords = [
    ...contextKeywords,
    ...extractKeywords(line.question),
    ...CONNECTING_KEYWORDS,
  ];
  const keywords = getSubjectKeywords(fact);
  const unsupportedKeywords = keywords.filter(
    keyword => !supportedKeywords.includes(keyword),
  );
  if (
    countSharedItems(unsupportedKeywords, extractKeywords(line.companionText)) >
    0
  ) {
    return false;
  }
  const koreanWordCount = line.keywords.filter(containsHangul).length;
  // Without a gloss, only the length of a translation can be checked.
  if (koreanWordCount > 0 && !line.hasGloss) {
    return (
      unsupportedKeywords.length <=
      MAX_KEYWORDS_PER_KOREAN_WORD * koreanWordCount
    );
  }
  const namesAndNumbers = fact.text.match(/(?<= )[\p{Lu}\d]\S*/gu) ?? [];
  return (
    countSharedItems(
      unsupportedKeywords,
      extractKeywords(namesAndNumbers.join(' ')),
    ) === 0 &&
    (keywords.length - unsupportedKeywords.length) / keywords.length >=
      MIN_SUPPORTED_KEYWORD_SHARE
  );
}

/** Returns the clauses that may state `fact`, or the answer to a question that states it. */
function findStatements(fact: FactContent, line: Evidence): string[] {
  const clauses = splitSentences(line.text).flatMap(sentence =>
    sentence.split(CLAUSE_BOUNDARY),
  );
  const closestClauses = findClosestPassages(fact, clauses);
  if (closestClauses.length > 0) {
    return closestClauses.map(toPlainWords);
  }
  const answer = toPlainWords(clauses[0] ?? '');
  const isAnswer =
    (REFERS_TO_QUESTION.test(answer) ||
      isSubset(line.keywords, extractKeywords(fact.text))) &&
    findClosestPassages(fact, [line.question]).length > 0;
  return isAnswer ? [answer.replace(/^no\b/, 'not')] : [];
}

function isAboutRightPerson(fact: FactContent, statement: string): boolean {
  const hasOtherSubject =
    OTHER_SUBJECT.test(statement) && !FIRST_PERSON.test(statement);
  // "My boss moved the meeting" is still the learner's plan.
  const isMovedPlan =
    fact.category === 'plans' && mentionsRescheduling(statement);
  return !hasOtherSubject || isMovedPlan || OTHER_PERSON.test(fact.text);
}

function hasSamePolarity(fact: FactContent, statement: string): boolean {
  const denial = DENIALS[fact.category];
  if (denial) {
    return isNegated(fact.text) || !denial.test(statement);
  }
  // "It was not good" supports "The exam went badly".
  return fact.isPastEvent || isNegated(fact.text) === isNegated(statement);
}

/** `contextKeywords` are those of all the learner's lines and of the facts that `fact` replaces. */
export function isSupportedByLine(
  fact: FactContent,
  line: Evidence,
  contextKeywords: string[],
): boolean {
  if (!hasSupportedKeywords(fact, line, contextKeywords)) {
    return false;
  }
  const hasKorean = line.keywords.some(containsHangul);
  const statements = findStatements(fact, line);
  const assertions = statements.filter(
    statement =>
      !HYPOTHETICAL.test(statement) && isAboutRightPerson(fact, statement),
  );
  // Polarity and cues are English patterns, and the Korean may hold either.
  if (hasKorean) {
    return statements.length === 0 || assertions.length > 0;
  }
  const exchange = toPlainWords(`${line.question} ${line.text}`);
  return (
    assertions.some(statement => hasSamePolarity(fact, statement)) &&
    findAttributes(fact).every(({ cue }) => cue.test(exchange))
  );
}
