import type { InterfaceLanguage } from '../../../../contract/primitives';

export type LocalizedText = Record<InterfaceLanguage, string>;

/** A `String.replace` template or function. */
type Replacement = string | ((match: string, ...groups: string[]) => string);

/** One kind of mistake. */
export interface CorrectionRule {
  reason: LocalizedText;
  /** Each pattern matches only the words that the note quotes. Context goes in lookarounds. */
  rewrites: [patternSource: string, replacement: Replacement][];
}
