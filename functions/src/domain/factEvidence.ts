/** Checks a proposed fact against what the learner said. */
import { containsHangul } from '../../../contract/language';
import type { Evidence } from './evidenceLines';
import { findAttributes } from './factAttributes';
import {
  echoesCompanion,
  findStatements,
  hasSamePolarity,
  isAboutRightPerson,
} from './factStatements';
import { getSubjectKeywords, type FactContent } from './factSubject';
import {
  CONNECTING_KEYWORDS,
  countSharedItems,
  extractKeywords,
  toPlainWords,
} from './keywords';
import { convertNumberWords } from './numberWords';

/** Leaves room for one paraphrased word in two. */
const MAX_UNSUPPORTED_SHARE = 1 / 2;
const MAX_KEYWORDS_PER_KOREAN_WORD = 2;

/** The first word of each name, so that "Jeju" supports "Jeju Island", and each number. */
const NAME_OR_NUMBER = /(?<= )(?:(?<! \p{Lu}\S* )\p{Lu}\S*|\d+)/gu;
const HYPOTHETICAL = /^(?:if|i wish)\b/;
/** A wished-for, future or former job or home must not replace the current one. */
const NOT_CURRENT =
  /\b(?:(?:want|hope|plan|going|used|(?:would|i'd) like)(?: to)?|wanna|will|i'll) (?:work|live|move|join|be|become)\b|\b(?:interview|appl(?:y|ied)|when i was)\b|\b(?:worked|lived)\b.* (?:before|ago)$/;

/** Names and numbers must all have been said, and so must half the keywords of each listed item. */
function hasSupportedKeywords(
  fact: FactContent,
  line: Evidence,
  contextKeywords: string[],
): boolean {
  const supportedKeywords = [
    ...contextKeywords,
    ...extractKeywords(line.question),
  ];
  const keywords = getSubjectKeywords(fact).filter(
    keyword => !CONNECTING_KEYWORDS.includes(keyword),
  );
  const unsupportedKeywords = keywords.filter(
    keyword => !supportedKeywords.includes(keyword),
  );
  const countUnsupported = (text: string): number =>
    countSharedItems(unsupportedKeywords, extractKeywords(text));
  if (countUnsupported(line.companionText) > 0) {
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
  const namesAndNumbers =
    convertNumberWords(fact.text).match(NAME_OR_NUMBER) ?? [];
  return (
    countUnsupported(namesAndNumbers.join(' ')) === 0 &&
    fact.text
      .split(/,| and /)
      .every(
        item =>
          countUnsupported(item) <=
          countSharedItems(keywords, extractKeywords(item)) *
            MAX_UNSUPPORTED_SHARE,
      )
  );
}

function supportsAttributes(
  fact: FactContent,
  statement: string,
  line: Evidence,
): boolean {
  const exchange = toPlainWords(`${line.question} ${line.spokenText}`);
  return findAttributes(fact).every(
    ({ cue }) =>
      !NOT_CURRENT.test(statement) &&
      // The cues are English, and the Korean may hold one.
      (!cue || cue.test(exchange) || containsHangul(exchange)),
  );
}

/** `contextKeywords` are those of all the learner's lines and of the facts that `fact` replaces. */
export function isSupportedByLine(
  fact: FactContent,
  line: Evidence,
  contextKeywords: string[],
): boolean {
  return (
    hasSupportedKeywords(fact, line, contextKeywords) &&
    findStatements(fact, line).some(
      statement =>
        !HYPOTHETICAL.test(statement) &&
        !echoesCompanion(fact, statement, line.companionText) &&
        isAboutRightPerson(fact, statement, line.question) &&
        hasSamePolarity(fact, statement) &&
        supportsAttributes(fact, statement, line),
    )
  );
}
