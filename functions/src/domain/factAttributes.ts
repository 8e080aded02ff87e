/** Things of which a learner has one at a time, so that a new value replaces the old. */
import type { FactCategory, PromptFact } from '../../../contract/fact';

interface Attribute {
  name: string;
  /** Matches the text of a fact that states the attribute. */
  statement: RegExp;
  /** Matches a change of the attribute. The category tells "Moved to Naver" from "Moved to Suwon". */
  changes?: Partial<Record<FactCategory, RegExp>>;
  /** Matches speech that can state it. "I went to the bank" names no employer. */
  cue?: RegExp;
}

const JOB_CUE =
  /work|job|join|company|office|employ|hired|moved|started|teach|\bi(?:'m| am| do) |you do\b/;

const ATTRIBUTES: Attribute[] = [
  {
    name: 'name',
    statement: /^(?:name is|is (?:named|called)) /i,
    cue: /(?<!(?:his|her|its|'s) )name|call|\bi(?:'m| am)\b|this is/,
  },
  { name: 'age', statement: /^(?:is|am|turned) [\w-]+ years old/i },
  {
    name: 'employer',
    statement:
      /^(?:works?|(?:is|started) working|is employed) (?:(?:as|in) .+ )?(?:at|for) (?!home|night|weekends|fun|money|long|about|their|\d|\w+ (?:hours|days))/i,
    changes: {
      work: /^(?:[Hh]as|[Gg]ot|[Ss]tarted) a (?:new )?job at |^(?:[Jj]oined|[Mm]oved to) \p{Lu}|^(?:[Qq]uit|[Ll]eft|[Ll]ost) (?:\w+ )?job(?! at)/u,
    },
    cue: JOB_CUE,
  },
  {
    name: 'occupation',
    statement: /^(?:works?|is working) (?:.+ )?as an? /i,
    cue: JOB_CUE,
  },
  {
    name: 'residence',
    // A capital letter tells "Lives in Suwon" from "Lives in a studio".
    statement: /^(?:[Ll]ives?|[Ii]s living) in \p{Lu}/u,
    changes: { other: /^[Mm]oved to \p{Lu}/u },
    cue: /live|living|move|home|house|apartment|\bi(?:'m| am) in /,
  },
];

/** The prompt asks for no subject, but a model or an edit may still write one. */
const LEARNER_SUBJECT =
  /^(?:(?:(?:the )?(?:learner|user)(?:['’]s)?|i|my|you|your|they|their) )?(?:(?:now|currently|recently) )?/i;
/** A change of long ago need not be the latest one. */
const DISTANT_PAST =
  /\b(?:in \d{4}|years? ago|when|as a child|for (?:college|university))\b/;

export function findAttributes({
  category,
  text,
}: Pick<PromptFact, 'category' | 'text'>): Attribute[] {
  if (category !== 'work' && category !== 'other') {
    return [];
  }
  const predicate = text.replace(LEARNER_SUBJECT, '');
  return ATTRIBUTES.filter(
    ({ statement, changes }) =>
      statement.test(predicate) ||
      (changes?.[category]?.test(predicate) && !DISTANT_PAST.test(text)),
  );
}
