import { diffArrays } from 'diff';
import type { CorrectionContent } from '../../contract/session';
import { normalizeText, splitWords } from '../../contract/text';

export interface SuggestionSegment {
  text: string;
  isChanged: boolean;
}

/** Drops case and punctuation, which come from the recognizer and not from the learner. */
function toComparisonKey(text: string): string {
  return splitWords(text).join(' ');
}

/** Splits `suggestion` into runs of whole words that are new or kept from `original`. */
export function diffCorrection({
  original,
  suggestion,
}: CorrectionContent): SuggestionSegment[] {
  return diffArrays(
    normalizeText(original).split(' '),
    normalizeText(suggestion).split(' '),
    {
      comparator: (left, right) =>
        toComparisonKey(left) === toComparisonKey(right),
    },
  )
    .filter(change => !change.removed)
    .map(change => ({ text: change.value.join(' '), isChanged: change.added }));
}

/** Keeps the newest correction for each suggestion. Input and output are oldest first. */
export function deduplicateCorrections(
  corrections: readonly CorrectionContent[],
): CorrectionContent[] {
  const correctionByKey = new Map<string, CorrectionContent>();
  for (const correction of corrections) {
    const key = toComparisonKey(correction.suggestion);
    correctionByKey.delete(key);
    correctionByKey.set(key, correction);
  }
  return [...correctionByKey.values()];
}
