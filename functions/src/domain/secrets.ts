/** Recognizes passwords and card, account and resident numbers in speech. */
import type { TranscriptLine } from '../../../contract/session';
import { normalizeText } from '../../../contract/text';
import { toPlainWords } from './keywords';
import { convertNumberWords, DIGIT_WORD } from './numberWords';

/** "Secret number" is the literal translation of 비밀번호. */
const SECRET_LABEL =
  /\b(?:pass ?(?:word|code|phrase)s?|pw|pin (?:is|number|code|for)|my pin|cv[cv]|(?:door|(?:un)?lock|secret|security|verification) (?:code|number)|(?:card|account|resident|registration|passport|id) numbers?)\b|비밀 ?번호|비번|패스워드|암호(?!화)|(?:카드|계좌|주민 ?(?:등록)?|여권|현관|도어락|인증) ?번호/;
/** Account, resident and card numbers have 10 to 16 digits. A price has commas with no space. */
const LONG_NUMBER = /\d(?:(?:[,.]? |-| - )?\d){9}/;
const SPELLED_OUT_NUMBER = new RegExp(
  `(?:\\b(?:oh|${DIGIT_WORD})\\b ?){6}|(?:[공영일이삼사오육칠팔구] ?){8}`,
);
const CODE = /\d{3}|\d,? \d|[a-z]\d/i;
const ENDS_BEFORE_VALUE = /(?:\bis|\bnumber|[은는])$/;
const FIRST_PERSON_START = /^(?:\S+ )?(?:i|we|my)\b/;

export function containsSecretNumber(text: string): boolean {
  return (
    LONG_NUMBER.test(convertNumberWords(normalizeText(text))) ||
    SPELLED_OUT_NUMBER.test(toPlainWords(text))
  );
}

export function containsSecret(text: string): boolean {
  return SECRET_LABEL.test(toPlainWords(text)) || containsSecretNumber(text);
}

function containsCode(text: string): boolean {
  return CODE.test(convertNumberWords(text));
}

function continuesSecret(openingText: string, text: string): boolean {
  return (
    containsCode(text) ||
    ENDS_BEFORE_VALUE.test(toPlainWords(openingText)) ||
    !FIRST_PERSON_START.test(toPlainWords(text))
  );
}

/**
 * Returns the learner lines that may hold the value of a secret that an earlier line named. A value
 * can span several lines, and a statement such as "I have a cat" ends it.
 */
export function findSecretValues(lines: TranscriptLine[]): Set<TranscriptLine> {
  const valueLines = new Set<TranscriptLine>();
  // The last line that named the secret or gave a part of it, or ''.
  let openingText = '';
  for (const line of lines) {
    const { speaker, text } = line;
    if (speaker === 'user' && openingText) {
      if (continuesSecret(openingText, text)) {
        valueLines.add(line);
      }
      openingText = containsCode(text) ? text : '';
    }
    if (containsSecret(text)) {
      openingText ||= text;
    }
  }
  return valueLines;
}
