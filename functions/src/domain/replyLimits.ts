/** Upper bounds on a reply. The prompt asks for less, so they cut only a model that ignores it. */
import type { Level } from '../../../contract/primitives';
import { splitWords } from '../../../contract/text';
import { countSharedItems, extractKeywords } from './keywords';

const MAX_WORD_COUNT_BY_LEVEL: Record<Level, number> = {
  beginner: 40,
  intermediate: 50,
  advanced: 60,
};
/** Two sentences and a question. */
const MAX_SENTENCE_COUNT = 3;
/** "Oh no!" is not counted as a sentence. */
const MAX_INTERJECTION_WORD_COUNT = 2;

const INTERROGATIVE =
  /(^|, )((and|but|so|or) )?(what|when|where|which|who|why|how|am|(is|are|was|were|do|does|did|have|has|could|would|should)(n['’]t)?|can|will)\b/i;

function hasQuestionMark(clause: string): boolean {
  return /\?!*$/.test(clause);
}

/** "Really?" and "Oh, you went hiking?" are reactions, so the question may still follow them. */
function hasSecondQuestion(clauses: string[]): boolean {
  return clauses
    .filter(hasQuestionMark)
    .slice(0, -1)
    .some(clause => INTERROGATIVE.test(clause));
}

function isSentence(clause: string): boolean {
  return (
    !/[,;]$/.test(clause) &&
    splitWords(clause).length > MAX_INTERJECTION_WORD_COUNT
  );
}

function isWithinLimits(clauses: string[], level: Level): boolean {
  return (
    !hasSecondQuestion(clauses) &&
    clauses.filter(isSentence).length <= MAX_SENTENCE_COUNT &&
    clauses.flatMap(splitWords).length <= MAX_WORD_COUNT_BY_LEVEL[level]
  );
}

/** Of several questions, keeps the first that has one of `topicKeywords`, or else the last. */
export function keepTopicQuestion(
  clauses: string[],
  topicKeywords: string[],
): string[] {
  const questions = clauses.filter(hasQuestionMark);
  const topicQuestion =
    questions.find(
      question =>
        countSharedItems(extractKeywords(question), topicKeywords) > 0,
    ) ?? questions.at(-1);
  return clauses.filter(
    clause => clause === topicQuestion || !hasQuestionMark(clause),
  );
}

/** Yields the first clause, then stops before the first one that would exceed a limit. */
export async function* limitReply(
  clauses: AsyncIterable<string> | Iterable<string>,
  level: Level,
): AsyncGenerator<string> {
  const received: string[] = [];
  for await (const clause of clauses) {
    received.push(clause);
    if (received.length > 1 && !isWithinLimits(received, level)) {
      return;
    }
    yield clause;
  }
}
