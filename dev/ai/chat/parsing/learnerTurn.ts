/** Reads a learner's line as the answer to the companion's last question. */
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

const JOB_PATTERN = new RegExp(`\\b${JOB}$`, 'i');

/** Returns the sentence that a short answer stands for: "Pizza" for "I like pizza". */
function expandAnswer(answer: string, question: string): string {
  const eventName = /How did the (.+) go\?$/.exec(question)?.[1];
  if (eventName && /^it (?:was|went|did not go) /i.test(answer)) {
    return answer.replace(/^it/i, `the ${eventName}`);
  }
  const sentiment = detectSentiment(answer);
  if (eventName && /^\S+(?: \S+)?$/.test(answer) && sentiment !== 'neutral') {
    return `the ${eventName} was ${answer.toLowerCase()}`;
  }
  if (!isNounPhrase(answer)) {
    return answer;
  }
  if (/your name\?$/.test(question) && sentiment === 'neutral') {
    return `my name is ${answer}`;
  }
  if (containsHangul(answer)) {
    return answer;
  }
  if (/Where do you live\?$/i.test(question)) {
    return `I live in ${answer.replace(/^in /i, '')}`;
  }
  if (/for work\?$/.test(question) && JOB_PATTERN.test(answer)) {
    return `I work as ${addIndefiniteArticle(answer.toLowerCase())}`;
  }
  if (
    /(?:What|Which|Who)[^.!?]* (?:do you like|favorite)[^.!?]*\?$/i.test(
      question,
    )
  ) {
    return `I like ${decapitalizeText(answer)}`;
  }
  return answer;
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
