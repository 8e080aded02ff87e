/** Finds the clause in which the learner states a fact, and compares its subject and polarity. */
import type { FactCategory } from '../../../contract/fact';
import { containsHangul } from '../../../contract/language';
import type { Evidence } from './evidenceLines';
import { getSubjectKeywords, type FactContent } from './factSubject';
import {
  countSharedItems,
  extractKeywords,
  isNegated,
  isSubset,
  splitSentences,
  toPlainWords,
} from './keywords';
import { OTHER_PERSON } from './people';

/** A comma or a conjunction that is followed by a new subject, a negation or a question, or any "but". */
const CLAUSE_BOUNDARY =
  /(?:,| and| so| because) (?=(?:now )?(?:i|we|my|he|she|not|don['’]t|(?:do |are )?you|how|what)\b)| but /i;
const SELF_REFERENCE = /\b(?:i|we|my)\b/i;
const FIRST_PERSON =
  /\b(?:i|we|me|us)\b(?! think| heard| know| guess| bet| hope)/;
const OTHER_SUBJECT = new RegExp(
  `^(?:(?:and|but|so|well|oh|yes|yeah|no|actually|i think|i heard|i bet|i hope) )*(?:(?:my|our) (?:\\w+ )?${OTHER_PERSON.source}|(?:s?he|they|your|(?:\\w+ )?people|\\w{2,}(?<!ly) (?:works|lives|likes|loves))\\b|you\\b(?! know))|\\b(?:do|did|are|have|can) you\\b`,
);
const QUESTION_ABOUT_OTHER_PERSON = new RegExp(
  `\\b(?:do|does) your ${OTHER_PERSON.source}`,
  'i',
);
const GROUP = /\b(?:parents|child|children|kids|family)\b/i;
/** An answer that confirms or denies the question, or refers to its subject. */
const REFERS_TO_QUESTION =
  /^(?:yes|yeah|yep|sure|of course|very|not|me too)\b|^i (?:do|did|am|have)(?:n't)?$|\b(?:it|that|them)\b/;
/** Only these negations deny a plan or a worry. "I'm not ready for my exam" states both. */
const DENIALS: Partial<Record<FactCategory, RegExp>> = {
  plans: /(?:n't|not|no longer) (?:have|go|plan)|won't|have no\b/,
  concerns: /(?:n't|not|no longer) (?:worr|nervous|stress|afraid)/,
};
const RESCHEDULING =
  /\b(?:moved?|changed?|postponed?|delayed|rescheduled?|pushed|instead)\b|미뤄|연기|바뀌/i;

export function mentionsRescheduling(text: string): boolean {
  return RESCHEDULING.test(text);
}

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

/** Returns, as plain words, the clauses that may state `fact`, or the answer to a question that states it. */
export function findStatements(fact: FactContent, line: Evidence): string[] {
  const clauses = splitSentences(line.text)
    .flatMap(sentence => sentence.split(CLAUSE_BOUNDARY))
    // Recognizers also put a question mark after a learner's unsure "I work at a bank?".
    .filter(clause => !clause.endsWith('?') || SELF_REFERENCE.test(clause));
  const closestClauses = findClosestPassages(fact, clauses);
  if (closestClauses.length > 0) {
    return closestClauses.map(toPlainWords);
  }
  const answer = toPlainWords(clauses[0] ?? '').replace(
    /^no\b|^(?:아니요?|아뇨|별로요?)$/,
    'not',
  );
  const isAnswer =
    // Whatever answers "How did the exam go?" is its outcome.
    (fact.isPastEvent && /\bhow\b/i.test(line.question)) ||
    REFERS_TO_QUESTION.test(answer) ||
    isSubset(line.keywords, extractKeywords(fact.text));
  if (
    answer &&
    isAnswer &&
    findClosestPassages(fact, [line.question]).length > 0
  ) {
    return [answer];
  }
  return clauses.filter(containsHangul).map(toPlainWords);
}

/** `subject` is the start of a statement about someone else: "my sister", "she", "minji works". */
function namesSubject(factText: string, subject: string): boolean {
  const [person] = OTHER_PERSON.exec(subject) ?? [];
  if (person && !GROUP.test(factText)) {
    return isSubset(extractKeywords(person), extractKeywords(factText));
  }
  return (
    OTHER_PERSON.test(factText) || toPlainWords(factText).startsWith(subject)
  );
}

export function isAboutRightPerson(
  fact: FactContent,
  statement: string,
  question: string,
): boolean {
  const [otherSubject] =
    OTHER_SUBJECT.exec(statement) ??
    QUESTION_ABOUT_OTHER_PERSON.exec(question) ??
    [];
  // "My boss moved the meeting" is still the learner's plan.
  const isMovedPlan =
    fact.category === 'plans' && mentionsRescheduling(statement);
  return (
    !otherSubject ||
    FIRST_PERSON.test(statement) ||
    isMovedPlan ||
    namesSubject(fact.text, otherSubject)
  );
}

/** "Jazz is nice" after the companion's "I love jazz" is politeness, and says nothing of the learner. */
export function echoesCompanion(
  fact: FactContent,
  statement: string,
  companionText: string,
): boolean {
  const ownStatements = splitSentences(companionText).filter(
    sentence => SELF_REFERENCE.test(sentence) && !/\byour?\b/i.test(sentence),
  );
  return (
    !SELF_REFERENCE.test(statement) &&
    findClosestPassages(fact, [statement]).length > 0 &&
    findClosestPassages(fact, ownStatements).length > 0
  );
}

export function hasSamePolarity(fact: FactContent, statement: string): boolean {
  const denial = DENIALS[fact.category];
  if (denial) {
    return isNegated(fact.text) || !denial.test(statement);
  }
  // "It was not good" supports "The exam went badly".
  if (fact.isPastEvent) {
    return true;
  }
  // `isNegated` reads only English, so Korean may hold the negation.
  return isNegated(fact.text)
    ? isNegated(statement) || containsHangul(statement)
    : !isNegated(statement);
}
