/** Splits streamed model output into the pieces that are synthesized and shown. */
import { normalizeText, splitWords } from '../../../contract/text';

/** Some speech services reject an input of 200 characters. */
export const MAX_CLAUSE_LENGTH = 199;
/** A shorter first clause would finish playing before the second is synthesized. */
const MIN_FIRST_CLAUSE_WORD_COUNT = 6;

const BOUNDARY_CANDIDATE = /[.!?…]+["”]?|[,;\n]/g;
const ENDS_IN_TITLE = /\b(mr|mrs|ms|dr|prof|st|mt|vs|approx|e\.g|i\.e)$/i;
const ENDS_IN_INITIAL = /(^|[\s.])[A-HJ-Z]$/;
const ENDS_IN_PLAIN_WORD = /(^|\s)(?!etc$)[a-z][a-z'’-]+$/;
const LIST_NUMBER = /^\s*\d+$/;
const STARTS_NEW_SENTENCE = /^['’)]?\s+[^\sa-z]/;

const STAGE_DIRECTION =
  /(?<!\*)[*([](laughs|chuckles|giggles|smiles|sighs|grins|nods)( \w+)?[*)\]]|[([](laugh|chuckl|smil)ing[)\]]/gi;
/** An English voice cannot say the Korean in "a team dinner (회식)". */
const KOREAN_ASIDE = / ?\([\p{sc=Hangul} ]+\)/gu;
const LINK_TARGET = /(?<=\])\([^)]*\)/g;
const MARKUP = /[*_~`[\]]/g;
const EMOJI =
  /\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\u200D|\uFE0F|\u20E3/gu;
/** A speaker label, a list marker, or punctuation left over from the previous clause. */
const CLAUSE_PREFIX = /^(Doran:|\d+[.)] |[-•#>]+ |[.,!?…)\s]|['’](?!\w))+/;

function removeMarkup(text: string): string {
  return text.replace(MARKUP, '').replace(EMOJI, '');
}

/** Returns '' if `rawClause` holds nothing that an English voice can say. */
function toSpeakableText(rawClause: string): string {
  const text = normalizeText(
    removeMarkup(
      rawClause
        .replace(STAGE_DIRECTION, '')
        .replace(KOREAN_ASIDE, '')
        .replace(LINK_TARGET, ''),
    ),
  )
    .replace(CLAUSE_PREFIX, '')
    .replace(/ (?=[.,!?]+$)/, '');
  return /[a-z\d]/i.test(text) ? text : '';
}

function hasOpenQuote(text: string): boolean {
  return (text.match(/["“”]/g) ?? []).length % 2 === 1;
}

/** False also when the answer depends on text that has not arrived. */
function isSentenceEnd(before: string, mark: string, after: string): boolean {
  if (/[!?]$/.test(mark)) {
    return true;
  }
  const isAbbreviation = [ENDS_IN_TITLE, ENDS_IN_INITIAL, LIST_NUMBER].some(
    pattern => pattern.test(before),
  );
  if (isAbbreviation) {
    return false;
  }
  // A period after a plain word is accepted without waiting for the next token.
  if (mark === '.' && ENDS_IN_PLAIN_WORD.test(before)) {
    return !/^[a-z\d]/.test(after);
  }
  return STARTS_NEW_SENTENCE.test(after);
}

/** Returns the length of the first complete clause in `buffer`, or null if there is none yet. */
function findClauseLength(buffer: string, isFirst: boolean): number | null {
  const head = buffer.slice(0, MAX_CLAUSE_LENGTH);
  for (const { 0: mark, index } of head.matchAll(BOUNDARY_CANDIDATE)) {
    const length = index + mark.length;
    if (mark === '\n') {
      return length;
    }
    const before = removeMarkup(buffer.slice(0, index));
    // Each cut is audible, so only the clause that the learner is waiting for ends at a comma.
    const isBoundary = /[,;]/.test(mark)
      ? isFirst &&
        /\D$/.test(before) &&
        splitWords(before).length >= MIN_FIRST_CLAUSE_WORD_COUNT
      : isSentenceEnd(before, mark, removeMarkup(buffer.slice(length)));
    if (isBoundary && !hasOpenQuote(before + mark)) {
      return length;
    }
  }
  if (buffer.length <= MAX_CLAUSE_LENGTH) {
    return null;
  }
  const upToLastBreak = /^.+, /s.exec(head) ?? /^.+ /s.exec(head);
  return upToLastBreak?.[0].length ?? head.length;
}

/** Yields each clause of `chunks` as soon as it is complete, without markdown or emoji. */
export async function* splitClauses(
  chunks: AsyncIterable<string> | Iterable<string>,
): AsyncGenerator<string> {
  let buffer = '';
  let isFirst = true;
  for await (const chunk of chunks) {
    buffer += chunk;
    let length = findClauseLength(buffer, isFirst);
    while (length !== null) {
      const clause = toSpeakableText(buffer.slice(0, length));
      if (clause) {
        isFirst = false;
        yield clause;
      }
      buffer = buffer.slice(length);
      length = findClauseLength(buffer, isFirst);
    }
  }
  const lastClause = toSpeakableText(buffer);
  if (lastClause) {
    yield lastClause;
  }
}
