import type { TranscriptLine } from '../../../contract/session';
import { splitCanonicalWords } from './fluentWords';
import { applyGloss } from './gloss';
import {
  CONNECTING_KEYWORDS,
  extractKeywords,
  findLastQuestion,
  isSubset,
} from './keywords';

/** One learner line, with the companion's line before it. */
export interface Evidence {
  lineIndex: number;
  /** `spokenText` with the English of its gloss inserted. */
  text: string;
  spokenText: string;
  spokenWords: string[];
  keywords: string[];
  hasGloss: boolean;
  companionText: string;
  /** The question that the line answers, or ''. */
  question: string;
}

/** "How did it go?" has no subject of its own, so the rest of `companionText` belongs to it. */
function findQuestion(companionText: string): string {
  const question = findLastQuestion(companionText);
  const refersBack =
    /\b(?:it|that|there|go)\b/i.test(question) &&
    extractKeywords(question).every(keyword =>
      CONNECTING_KEYWORDS.includes(keyword),
    );
  return refersBack ? companionText : question;
}

export function collectEvidence(lines: TranscriptLine[]): Evidence[] {
  return lines.flatMap(
    ({ speaker, text: spokenText, gloss = '' }, lineIndex) => {
      if (speaker !== 'user') {
        return [];
      }
      const previousLine = lines[lineIndex - 1];
      const companionText =
        previousLine?.speaker === 'companion' ? previousLine.text : '';
      const text = applyGloss(spokenText, gloss);
      // A model may write "Min-su" as "Minsu".
      const joinedWords = (text.match(/\b[a-z]+-[a-z]+/gi) ?? []).map(word =>
        word.replace('-', ''),
      );
      return {
        lineIndex,
        text,
        spokenText,
        spokenWords: splitCanonicalWords(spokenText),
        keywords: extractKeywords(
          [spokenText, gloss, ...joinedWords].join(' '),
        ),
        hasGloss: gloss !== '',
        companionText,
        question: findQuestion(companionText),
      };
    },
  );
}

/** Returns the lines that hold every word of `quote`. Models drop repetitions when they quote. */
export function findQuotedLines(
  quote: string,
  evidence: Evidence[],
): Evidence[] {
  const quoteWords = splitCanonicalWords(quote);
  return evidence.filter(({ spokenWords }) =>
    isSubset(quoteWords, spokenWords),
  );
}
