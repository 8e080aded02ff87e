import { isLikelyComplete } from '../../../../contract/endOfTurn';
import { containsHangul } from '../../../../contract/language';
import { joinText, normalizeText, splitWords } from '../../../../contract/text';
import { isCorrectable } from '../../../../functions/src/domain/correction';
import {
  correctClause,
  type ClauseCorrection,
} from '../correction/correctClause';
import {
  convertToSecondPerson,
  decapitalizeText,
  expandContractions,
} from '../english/grammar';
import { TIME } from '../english/wordClasses';
import { translateKnownWords } from '../korean/translation';

export interface Clause {
  /** The learner's exact words. */
  original: string;
  /** Corrected English, without fillers or contractions, and with known Korean words translated. */
  text: string;
  correction: ClauseCorrection | null;
  isQuestion: boolean;
}

/** A longer clause is likely to hold a recognition error, so it is not corrected or said back. */
const MAX_RECAST_WORD_COUNT = 14;

const FILLER = '(?:u+[hm]+|erm?|a+h|h?m{2,}|hm|음+|어+|그)';
const AUXILIARY =
  '(?:am|is|are|was|were|do|does|did|can|could|will|would|should|have)';
const QUESTION_WORD = '(?:what|where|when|who|why|how|which)';
/** "What kind of food do" or "do you", but not "when I was". */
const QUESTION_START = `(?:${QUESTION_WORD}(?:'s| about|(?: (?!I |we |you |it |s?he |they |my |the )\\w+){0,3} ${AUXILIARY})|${AUXILIARY}(?: not)? (?:you|I)|(?:is|was) (?:it|there|that)|tell me|and you$)\\b`;
const SUBJECT = `(?:(?:${TIME}|then),? )?(?:I|we|he|she|it|they|(?:my|the) \\w+ (?:\\w+s|\\w+ed|went))\\b`;

const SENTENCE_BOUNDARY = /(?<=[.!?])(?<!\b(?:Mrs?|Ms|Dr|[ap]\.m)\.|\.\.)\s/;
const CLAUSE_BOUNDARY = new RegExp(
  [
    `,? (?:but|because) (?=${SUBJECT}|my |${QUESTION_START})`,
    // "My wife and I" is one subject.
    `(?<!^(?:${TIME},? )?(?:my )?\\w+(?= and)),? (?:and|so) (?=${SUBJECT}|${QUESTION_START})`,
    // A comma, except after a time, a condition or a hesitation.
    `(?<!(?:^|, )${TIME}|^(?:if|when) [^,]*|\\b(?:I|${FILLER})), (?=${SUBJECT}|${QUESTION_START})`,
    ' (?=(?:and|how about|what about) you$)',
  ].join('|'),
  'i',
);
/** The fillers and discourse markers before a clause: "Um, well, so". */
const LEAD_IN = new RegExp(
  `^(?:(?:${FILLER}|oh|well|and(?! you\\W*$)|but|so(?![ -]so)|because|then|actually|anyway|by the way|you know,|(?:yes|yeah|no|ok|okay|hi|hello|hey|doran|sorry|thanks)(?=,| (?:I|my|it|we|doran)\\b| ${QUESTION_START}))[,.… ]+)+(?=\\S)`,
  'i',
);
const INNER_FILLER = new RegExp(`,? ${FILLER}(?:[,.…]+|(?= |$))`, 'gi');
const QUESTION_START_PATTERN = new RegExp(`^${QUESTION_START}`, 'i');
const QUESTION_CUE_PATTERN = new RegExp(
  `\\b(?:${QUESTION_WORD}|your?|or)\\b|^${AUXILIARY} `,
  'i',
);

/** Drops fillers, stutters and emoji, and restores the apostrophes and capitals of casual typing. */
function removeDisfluencies(clause: string): string {
  const text = (/[a-z]|^\S+$/.test(clause) ? clause : clause.toLowerCase())
    .replace(/’/g, "'")
    .replace(INNER_FILLER, '')
    .replace(/\.{2,}|[^\p{L}\p{N} ',.:&%$/-]/gu, ' ');
  return normalizeText(text)
    .replace(/\b(?!so\b)(\w+)(?:,? \1\b)+/gi, '$1')
    .replace(/\bim\b/gi, "I'm")
    .replace(/\b(do|does|did|ca|is|was)nt\b/gi, "$1n't")
    .replace(/\bi\b/g, 'I');
}

function isShortClause(text: string): boolean {
  return splitWords(text).length <= MAX_RECAST_WORD_COUNT;
}

function parseClause(original: string, hasQuestionMark: boolean): Clause {
  const fluentText = removeDisfluencies(original);
  const isQuestion =
    QUESTION_START_PATTERN.test(expandContractions(fluentText)) ||
    (hasQuestionMark && QUESTION_CUE_PATTERN.test(fluentText));
  const correction =
    !isQuestion && isCorrectable(fluentText) && isShortClause(fluentText)
      ? correctClause(fluentText)
      : null;
  const text = expandContractions(
    translateKnownWords(correction?.suggestion ?? fluentText),
  );
  return { original, text, correction, isQuestion };
}

export function parseClauses(line: string): Clause[] {
  return normalizeText(line)
    .split(SENTENCE_BOUNDARY)
    .flatMap(sentence =>
      sentence
        .replace(/[^\p{L}\p{N}]+$/u, '')
        .replace(LEAD_IN, '')
        .split(CLAUSE_BOUNDARY)
        .map((clause, index, clauses) =>
          parseClause(
            clause.replace(LEAD_IN, ''),
            index === clauses.length - 1 && sentence.includes('?'),
          ),
        ),
    )
    .filter(clause => clause.text);
}

/** Returns `clause` as the companion would say it back, or null if that could sound garbled. */
export function recastClause({ text }: Clause): string | null {
  // Only a final "with you" is known to be an object, which becomes "me".
  const [leadingText = '', preposition] = text.split(/ (with|to|for) you$/);
  const isSafe =
    isShortClause(text) &&
    isLikelyComplete(text) &&
    !containsHangul(text) &&
    !/\byour?\b/i.test(leadingText);
  const recast = decapitalizeText(convertToSecondPerson(leadingText));
  return isSafe
    ? joinText(recast, preposition ? `${preposition} me` : '')
    : null;
}

/** Returns the one clause of a turn that the reply recasts and the note explains. */
export function findCorrectedClause<Item extends Clause>(
  clauses: Item[],
): Item | undefined {
  return clauses.find(clause => clause.correction && recastClause(clause));
}
