import { compileWordPattern } from '../english/wordClasses';
import { NOUN_RULES } from './nounRules';
import { PHRASE_RULES } from './phraseRules';
import type { LocalizedText } from './rule';
import { VERB_RULES } from './verbRules';

export interface ClauseCorrection {
  suggestion: string;
  note: LocalizedText;
}

/** In order of importance. */
const REWRITES = [...VERB_RULES, ...PHRASE_RULES, ...NOUN_RULES].flatMap(
  ({ reason, rewrites }) =>
    rewrites.map(([source, replacement]) => ({
      reason,
      pattern: compileWordPattern(source),
      replacement,
    })),
);

/** Fixes every known mistake, so that a recast repeats none. The note explains the first. */
export function correctClause(clause: string): ClauseCorrection | null {
  let suggestion = clause;
  let note: LocalizedText | null = null;
  for (const { reason, pattern, replacement } of REWRITES) {
    const match = pattern.exec(suggestion);
    if (!match) {
      continue;
    }
    const suffixLength = suggestion.length - match.index - match[0].length;
    // The cast selects one overload of `replace`, which accepts both types.
    suggestion = suggestion.replace(pattern, replacement as string);
    const newWords = suggestion.slice(
      match.index,
      suggestion.length - suffixLength,
    );
    const change = `${match[0]} → ${newWords.trim()}`;
    note ??= { en: `${reason.en}: ${change}`, ko: `${reason.ko}: ${change}` };
  }
  return note && { suggestion, note };
}
