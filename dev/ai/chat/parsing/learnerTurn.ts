/** Reads a learner's line as the answer to the companion's last question. */
import nlp from 'compromise';
import { containsHangul } from '../../../../contract/language';
import {
  addIndefiniteArticle,
  decapitalizeText,
  isNounPhrase,
} from '../english/grammar';
import { detectSentiment } from '../english/sentiment';
import { JOB } from '../english/wordClasses';
import { parseClauses, type Clause } from './clauses';
import { parseStatement, type Statement } from './statements';

export interface TurnClause extends Clause {
  statement: Statement | null;
}

const PREFERENCE_QUESTION_PATTERN =
  /(?:What|Which|Who)[^.!?]* (?:do you like|favorite)[^.!?]*\?$/i;
const JOB_PATTERN = new RegExp(`\\b${JOB}$`, 'i');

/** Rewrites "It went well" or "Good" as a statement about the event that was asked about. */
function expandOutcome(answer: string, eventName: string): string {
  if (/^it (?:was|went|did not go) /i.test(answer)) {
    return answer.replace(/^it/i, `the ${eventName}`);
  }
  const isRating =
    /^\S+(?: \S+)?$/.test(answer) &&
    !answer.startsWith('I ') &&
    detectSentiment(answer) !== 'neutral';
  return isRating
    ? `the ${eventName} ${/well$/i.test(answer) ? 'went' : 'was'} ${answer.toLowerCase()}`
    : answer;
}

/** Returns the sentence that a noun would stand for as the answer to `question`. */
function expandNoun(noun: string, question: string): string | null {
  if (/your name\?$/.test(question) && detectSentiment(noun) === 'neutral') {
    return `my name is ${noun}`;
  }
  if (containsHangul(noun)) {
    return null;
  }
  if (/Where do you live\?$/i.test(question)) {
    return `I live in ${noun.replace(/^in /i, '')}`;
  }
  if (/for work\?$/.test(question) && JOB_PATTERN.test(noun)) {
    return `I work as ${addIndefiniteArticle(decapitalizeText(noun))}`;
  }
  const isPreference =
    PREFERENCE_QUESTION_PATTERN.test(question) &&
    !nlp(noun).has('(#Value|#Duration|about|very)');
  return isPreference ? `I like ${decapitalizeText(noun)}` : null;
}

function expandAnswer(answer: string, question: string): string {
  const eventName = /How did the (.+) go\?$/.exec(question)?.[1];
  if (eventName) {
    return expandOutcome(answer, eventName);
  }
  const noun = answer.replace(/^(?:maybe|probably|just|it is) /i, '');
  const sentence = expandNoun(noun, question);
  return sentence && isNounPhrase(noun) ? sentence : answer;
}

export function parseLearnerTurn(
  learnerText: string,
  lastCompanionText: string,
): TurnClause[] {
  return parseClauses(learnerText).map((clause, index) => {
    const text =
      index === 0 ? expandAnswer(clause.text, lastCompanionText) : clause.text;
    return { ...clause, statement: parseStatement({ ...clause, text }) };
  });
}

/** Returns the clauses of every learner line, oldest first. */
export function parseTranscript(
  lines: { speaker: string; text: string }[],
): TurnClause[] {
  return lines.flatMap((line, index) =>
    line.speaker === 'companion'
      ? []
      : parseLearnerTurn(line.text, lines[index - 1]?.text ?? ''),
  );
}
