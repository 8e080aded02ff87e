import nlp from 'compromise';
import { isLikelyComplete } from '../../../../contract/endOfTurn';
import { splitWords } from '../../../../contract/text';
import {
  findDatePhrases,
  removeDatePhrases,
} from '../../../../functions/src/domain/datePhrases';
import {
  addIndefiniteArticle,
  capitalizeText,
  decapitalizeText,
} from '../english/grammar';
import {
  compileWordList,
  compileWordPattern,
  INTENSIFIER,
  PAST_TIME,
} from '../english/wordClasses';
import type { Clause } from './clauses';
import {
  DATED_STATEMENT_RULES,
  STATEMENT_RULES,
  type StatementKind,
} from './statementRules';

/** Something worth remembering that the learner said about their own life. */
export interface Statement {
  kind: StatementKind;
  /** What it is about, in the learner's words: "my sister's wedding". */
  detail: string;
  factText: string;
  datePhrase: string | null;
}

const MAX_DETAIL_WORD_COUNT = 9;
const PAST_TIME_PATTERN = compileWordPattern(PAST_TIME);
/** A detail with one of these refers to something outside its clause. */
const REFERENCE_PATTERN = compileWordList(
  'I, you, your, it, him, his, them, their, there, this, that, these, those, what, how, so, both, one$, her$',
);
const LEADING_ADVERBIAL =
  /^(?:(?:I think|maybe|now|these days|recently|usually|also|sometimes),? )+/i;
const INNER_ADVERB = new RegExp(
  `(?<=\\b(?:I|we|am|feel|not|will))(?: (?:${INTENSIFIER}|also|just|still|actually|usually|finally|currently|probably))+\\b`,
  'gi',
);
const TRAILING_ADVERBIAL =
  /(?: (?:very much|so much|a ?lot|at all|anyway|though|too|now|these days|(?:any ?)?more|(?:the )?(?:most|best)|as well|soon|again))+$/i;
const SUBORDINATE_CLAUSE =
  /(?:,| (?:that|which|who|when|where|while|if|but|though|especially|so(?= \S+ \S)|and (?:am|have|like|love|work|live)))\s.*/i;

/** Keeps the learner's capitals, which `findDatePhrases` drops. */
function findDatePhrase(text: string): string | null {
  const phrase = findDatePhrases(text).at(-1);
  return phrase
    ? decapitalizeText(compileWordPattern(phrase).exec(text)?.[0] ?? phrase)
    : null;
}

/** Reduces a clause to subject, verb and complement. */
function removeAdverbials(text: string): string {
  return removeDatePhrases(text.replace(/\b(?:tomorrow|today)'s/i, 'the'))
    .replace(/^, /, '')
    .replace(LEADING_ADVERBIAL, '')
    .replace(/^my \w+ and I\b/i, 'we')
    .replace(INNER_ADVERB, '')
    .replace(SUBORDINATE_CLAUSE, '')
    .replace(TRAILING_ADVERBIAL, '');
}

/** Rewrites "I am Jiwoo", but not "I am Korean", as "my name is Jiwoo". */
function expandIntroduction(text: string): string {
  const name = /^I am ([A-Z][a-z-]+)$/.exec(text)?.[1];
  const isName = name && !nlp(name).has('(#Demonym|#Adjective|#Expression)');
  return isName ? `my name is ${name}` : text;
}

function isSelfContained(detail: string): boolean {
  return (
    splitWords(detail).length <= MAX_DETAIL_WORD_COUNT &&
    isLikelyComplete(detail) &&
    !REFERENCE_PATTERN.test(detail.replace(/\bIT\b/, ''))
  );
}

export function parseStatement({ text, isQuestion }: Clause): Statement | null {
  const datePhrase = findDatePhrase(text);
  const isUpcoming = datePhrase !== null && !PAST_TIME_PATTERN.test(text);
  const coreText = expandIntroduction(removeAdverbials(text));
  const rule = [
    ...(isUpcoming ? DATED_STATEMENT_RULES : []),
    ...STATEMENT_RULES,
  ].find(({ pattern }) => pattern.test(coreText));
  if (isQuestion || !rule) {
    return null;
  }
  const detail = coreText.replace(rule.pattern, '$1');
  if (rule.kind !== 'name' && !isSelfContained(detail)) {
    return null;
  }
  const factText = coreText
    .replace(rule.pattern, rule.factTemplate)
    .replace(/(?<=^Has )the (.+)/, (_, event) => addIndefiniteArticle(event))
    .replace(/\b(?:my|our)\b/gi, 'their');
  return {
    kind: rule.kind,
    detail,
    factText: capitalizeText(factText),
    datePhrase: rule.kind === 'plan' && isUpcoming ? datePhrase : null,
  };
}
