import { isFiller } from '../../../contract/endOfTurnWords';
import { splitWords } from '../../../contract/text';

/** Splits `text` into lower-case words, also at hyphens, and drops fillers and stutters. */
export function splitFluentWords(text: string): string[] {
  return splitWords(text.replaceAll('-', ' '))
    .filter(word => !isFiller(word))
    .filter((word, index, words) => word !== words[index - 1]);
}
