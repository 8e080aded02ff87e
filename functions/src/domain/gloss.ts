import { containsHangul } from '../../../contract/language';
import { MAX_GLOSS_LENGTH } from '../../../contract/limits';
import { normalizeText } from '../../../contract/text';

/**
 * Formats `translations` as `마감 · deadline, 야근 · overtime`, keeping those whose Korean is in
 * `learnerText` and that fit in `MAX_GLOSS_LENGTH`. Returns '' if none remains.
 */
export function formatGloss(
  translations: { korean: string; english: string }[],
  learnerText: string,
): string {
  const entries = translations
    .filter(
      ({ korean, english }) =>
        containsHangul(korean) &&
        learnerText.includes(normalizeText(korean)) &&
        /[a-z]/i.test(english),
    )
    .map(({ korean, english }) => normalizeText(`${korean} · ${english}`));

  let gloss = '';
  for (const entry of new Set(entries)) {
    const extendedGloss = gloss ? `${gloss}, ${entry}` : entry;
    if (extendedGloss.length <= MAX_GLOSS_LENGTH) {
      gloss = extendedGloss;
    }
  }
  return gloss;
}
