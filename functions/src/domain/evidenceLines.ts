import type { TranscriptLine } from '../../../contract/session';
import {
  extractKeywords,
  isSubset,
  splitSentences,
  toPlainWords,
} from './keywords';

/** One learner line, with the companion's line before it. */
export interface Evidence {
  lineIndex: number;
  text: string;
  words: string[];
  /** Includes the keywords of the line's gloss. */
  keywords: string[];
  hasGloss: boolean;
  companionText: string;
  /** The question that the line answers, or ''. */
  question: string;
}

export function collectEvidence(lines: TranscriptLine[]): Evidence[] {
  return lines.flatMap(({ speaker, text, gloss = '' }, lineIndex) => {
    if (speaker !== 'user') {
      return [];
    }
    const previousLine = lines[lineIndex - 1];
    const companionText =
      previousLine?.speaker === 'companion' ? previousLine.text : '';
    return {
      lineIndex,
      text,
      words: toPlainWords(text).split(' '),
      keywords: extractKeywords(`${text} ${gloss}`),
      hasGloss: gloss !== '',
      companionText,
      question:
        splitSentences(companionText).findLast(sentence =>
          sentence.endsWith('?'),
        ) ?? '',
    };
  });
}

/** Returns the lines that hold every word of `quote`. Models drop repetitions when they quote. */
export function findQuotedLines(
  quote: string,
  evidence: Evidence[],
): Evidence[] {
  const quoteWords = toPlainWords(quote).split(' ');
  return evidence.filter(({ words }) => isSubset(quoteWords, words));
}
