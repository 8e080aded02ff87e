/** Removes secrets, and what the learner asked to forget, before the model sees a transcript. */
import type {
  CorrectionContent,
  TranscriptLine,
} from '../../../contract/session';
import { joinText, normalizeText } from '../../../contract/text';
import {
  CONNECTING_KEYWORDS,
  countSharedItems,
  extractKeywords,
  splitSentences,
  toPlainWords,
} from './keywords';
import {
  containsSecret,
  containsSecretNumber,
  findSecretValues,
} from './secrets';

export interface RedactedTranscript {
  lines: TranscriptLine[];
  /** Keywords that occur only in what was removed from the learner's lines. */
  removedKeywords: string[];
}

/** Each of these refers back to what was said before it. */
const RETRACTION = new RegExp(
  [
    /(?<!\b(?:i|we|they|don't|not|never|won't|can't|always|often|sometimes|usually|easily|i'll|will|(?:i|we) can|(?<!you )to) )\bforget (?:about )?(?:that|this|it|everything|what i|i (?:said|told))\b/,
    /(?<!\b(?:i|we|they|you|really|still) )\b(?:don't|do not) (?:remember|save) (?:that|this|it)\b/,
    /\b(?:that|this)(?:'s| is| was) my (?:\w+ )?(?:password|pin|(?:card|account|resident) number)/,
    /\bplease (?:forget|don't remember)\b|\bforget please\b/,
    /(?:^|please |you )(?:delete|erase) (?:that|this|it|what i)\b/,
    /(?:잊어|지워)(?: ?줘| ?주세요| ?버려$|$)|포겟 [댓잇]|기억하지 ?(?:마|말)|못 ?들은 ?걸로/,
  ]
    .map(({ source }) => source)
    .join('|'),
);
const RETRACTION_KEYWORDS = extractKeywords(
  `forget remember save delete erase wait mind want well secret private embarrassing kidding joke
  그거 그건 방금 아까 지금 제가 내가 말한 한 말은 얘기는 건 거 거는 아니 그냥`,
);

function findRetraction(text: string): RegExpExecArray | null {
  return RETRACTION.exec(toPlainWords(text));
}

/** True for "Oh, please forget that", which has nothing to forget in its own line. */
function retractsPreviousLine(text: string): boolean {
  const match = findRetraction(text);
  return (
    match !== null &&
    extractKeywords(match.input.slice(0, match.index)).every(keyword =>
      RETRACTION_KEYWORDS.includes(keyword),
    )
  );
}

/** Keeps the sentences after the last retraction and before the first secret. */
function redactText(text: string): string {
  const allSentences = splitSentences(text);
  const sentences = allSentences.slice(
    allSentences.findLastIndex(findRetraction) + 1,
  );
  const secretIndex = sentences.findIndex(containsSecret);
  const keptText = joinText(
    ...(secretIndex < 0 ? sentences : sentences.slice(0, secretIndex)),
  );
  // A recognizer can put full stops between the groups of a number.
  return containsSecretNumber(keptText) ? '' : keptText;
}

/** Maps each learner line that loses text to the text that remains. */
function redactLearnerLines(
  learnerLines: TranscriptLine[],
  secretValues: Set<TranscriptLine>,
): Map<TranscriptLine, string> {
  const entries = learnerLines.map((line, index): [TranscriptLine, string] => {
    const isRemoved =
      retractsPreviousLine(learnerLines[index + 1]?.text ?? '') ||
      secretValues.has(line);
    return [line, isRemoved ? '' : redactText(line.text)];
  });
  return new Map(
    entries.filter(([line, text]) => text !== normalizeText(line.text)),
  );
}

export function containsRemovedText(
  text: string,
  removedKeywords: string[],
): boolean {
  return (
    containsSecretNumber(text) ||
    countSharedItems(removedKeywords, extractKeywords(text)) > 0
  );
}

export function redactTranscript(lines: TranscriptLine[]): RedactedTranscript {
  const learnerLines = lines.filter(({ speaker }) => speaker === 'user');
  const redactedTexts = redactLearnerLines(
    learnerLines,
    findSecretValues(lines),
  );
  const keptKeywords = new Set([
    ...CONNECTING_KEYWORDS,
    ...RETRACTION_KEYWORDS,
    ...learnerLines.flatMap(line =>
      extractKeywords(redactedTexts.get(line) ?? line.text),
    ),
  ]);
  const removedKeywords = extractKeywords(
    [...redactedTexts.keys()].map(({ text }) => text).join(' '),
  ).filter(keyword => !keptKeywords.has(keyword));

  const keptLines: TranscriptLine[] = [];
  let isReplyToRemovedText = false;
  for (const line of lines) {
    if (line.speaker === 'user') {
      const text = redactedTexts.get(line);
      isReplyToRemovedText = text !== undefined;
      keptLines.push(
        text === undefined ? line : { ...line, text, gloss: undefined },
      );
    } else if (
      !isReplyToRemovedText &&
      !containsRemovedText(line.text, removedKeywords)
    ) {
      keptLines.push(line);
    }
  }
  return {
    lines: keptLines.filter(({ text }) => text !== ''),
    removedKeywords,
  };
}

/** Keeps the corrections whose `original` is in a remaining learner line. */
export function redactCorrections(
  corrections: CorrectionContent[],
  { lines }: RedactedTranscript,
): CorrectionContent[] {
  const keywordsByLine = lines
    .filter(({ speaker }) => speaker === 'user')
    .map(({ text }) => new Set(extractKeywords(text)));
  return corrections.filter(({ original, suggestion, note }) => {
    const keywords = extractKeywords(original);
    return (
      keywordsByLine.some(lineKeywords =>
        keywords.every(keyword => lineKeywords.has(keyword)),
      ) && !containsSecret(`${suggestion} ${note}`)
    );
  });
}
