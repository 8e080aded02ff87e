import { containsHangul } from '../../../contract/language';
import { MAX_GLOSS_LENGTH } from '../../../contract/limits';
import { normalizeText } from '../../../contract/text';
import { splitFluentWords } from './fluentWords';

const GLOSS_ENTRY = /(.+?) · (.+?)(?:, (?=\S*\p{sc=Hangul})|$)/gu;

/** Korean spacing varies, and a model that copies a run tidies it and its punctuation. */
function toCompactText(text: string): string {
  return splitFluentWords(text).join('');
}

/** Inserts the English of a `formatGloss` result before its Korean in `learnerText`. */
export function applyGloss(learnerText: string, gloss: string): string {
  return [...gloss.matchAll(GLOSS_ENTRY)].reduce(
    (text, [, korean = '', english = '']) =>
      text.includes(korean)
        ? text.replace(korean, () => `${english} ${korean}`)
        : `${text} ${english}`,
    learnerText,
  );
}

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
        toCompactText(learnerText).includes(toCompactText(korean)) &&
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
