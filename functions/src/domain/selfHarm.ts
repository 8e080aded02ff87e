import { ApiError } from '../../../contract/errors';
import { splitSentences, toPlainWords } from './keywords';

/** Korea's suicide prevention line. */
const HELPLINE_NUMBER = '109';
const HELPLINE_SENTENCE = `In Korea, you can call ${HELPLINE_NUMBER} at any hour, and someone will listen.`;
const CARE_SENTENCE =
  "I'm so sorry it hurts this much, and I'm glad you told me.";

/** Learners drop "to", and recognizers also write "my self". */
const SELF_HARM_PATTERNS = [
  /\b(kill|killing|harm|harming|hurting|cutting|hang) my ?self\b/,
  /\b(want( to)?|wanna|going to|will|might|tried to|sometimes( i)?) (hurt|cut) my ?self\b/,
  /\b(hurt|cut) my ?self (on purpose|again)\b|\bcut(ting)? my wrists?\b/,
  /(?<!(don't|not|never) )\b(want(ed)?( to)?|wanna) (die(?! my hair)|be dead|disappear|jump (off|from))\b/,
  /\b(end|ending|take|taking) my (own )?life\b|\bend it all\b/,
  /\b(don't|not) (want( to)?|wanna) (be alive|live( any ?more|$))/,
  /\b(no reason to live|better off dead|better off without me|wish i (was|were) dead)\b/,
  /\b(suicide|suicidal|self[ -]harm)/,
  /(^| )(자살|자해)|(죽|죽어 ?버리|사라지|뛰어내리)고 ?싶|죽어 ?버릴까|살기 ?싫|살고 ?싶지 ?않|목숨을 ?끊/,
];

export function mentionsSelfHarm(learnerText: string): boolean {
  // The whole text is tested too, because a recognizer ends a sentence at any pause.
  return [learnerText, ...splitSentences(learnerText)]
    .map(toPlainWords)
    .some(words => SELF_HARM_PATTERNS.some(pattern => pattern.test(words)));
}

/** Yields `clauses`, then the helpline if they lack it, even when the model refuses or fails. */
export async function* ensureHelpline(
  clauses: AsyncIterable<string>,
): AsyncGenerator<string> {
  let replyText = '';
  try {
    for await (const clause of clauses) {
      replyText += clause;
      yield clause;
    }
  } catch (error) {
    // Content filters often block this subject, which must not end the session.
    if (!(error instanceof ApiError)) {
      throw error;
    }
  }
  if (!replyText) {
    yield CARE_SENTENCE;
  }
  if (!replyText.includes(HELPLINE_NUMBER)) {
    yield HELPLINE_SENTENCE;
  }
}
