import { compileWordPattern } from '../english/wordClasses';
import { NOUN_RULES } from './nounRules';
import { PHRASE_RULES } from './phraseRules';
import type { LocalizedText } from './rule';
import { TENSE_RULES } from './tenseRules';
import { COPULA_RULES, VERB_RULES } from './verbRules';

export interface ClauseCorrection {
  suggestion: string;
  note: LocalizedText;
}

/** In order of importance. */
const REWRITES = [
  ...COPULA_RULES,
  ...TENSE_RULES,
  ...VERB_RULES,
  ...PHRASE_RULES,
  ...NOUN_RULES,
].flatMap(({ reason, rewrites }) =>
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
    // The cast selects one overload of `replace`, which accepts both types.
    const rewrittenText = suggestion.replace(pattern, replacement as string);
    const startIndex = suggestion.lastIndexOf(' ', match.index) + 1;
    const suffixLength = suggestion.length - match.index - match[0].length;
    const change = [suggestion, rewrittenText]
      .map(text => text.slice(startIndex, text.length - suffixLength))
      .join(' → ');
    suggestion = rewrittenText;
    note ??= { en: `${reason.en}: ${change}`, ko: `${reason.ko}: ${change}` };
  }
  return note && { suggestion, note };
}
