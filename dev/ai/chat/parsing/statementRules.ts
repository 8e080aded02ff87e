import { RELATIVE } from '../../../../functions/src/domain/people';
import { createAlternation, EVENT, JOB } from '../english/wordClasses';

export type StatementKind =
  | 'name'
  | 'job'
  | 'workplace'
  | 'resignation'
  | 'home'
  | 'origin'
  | 'age'
  | 'like'
  | 'dislike'
  | 'worry'
  | 'relief'
  | 'plan'
  | 'cancellation'
  | 'outcome'
  | 'wish'
  | 'household'
  | 'habit';

interface StatementRule {
  kind: StatementKind;
  /** Matches a whole clause without its date. The first group is the statement's detail. */
  pattern: RegExp;
  /** The text of the fact, as a `String.replace` template. */
  factTemplate: string;
}

function defineRule(
  kind: StatementKind,
  patternSource: string,
  factTemplate: string,
): StatementRule {
  return { kind, pattern: new RegExp(`^${patternSource}$`, 'i'), factTemplate };
}

const DETERMINER = '(?:an?|the|my|our)';
/** "team meeting", "sister's wedding". */
const EVENT_NAME = `(?:(?!no |not |${DETERMINER} )[\\w']+ ){0,2}${EVENT}`;
const EVENT_PHRASE = `(?:${DETERMINER} )?${EVENT_NAME}(?: (?:at|with|in|to|for|about) .+)?`;
const PROGRESSIVE = '(?:I am|we are)';
const INTENTION = createAlternation(`
  (?:I|we) will, ${PROGRESSIVE} (?:going|planning) to, (?:I|we) (?:plan|decided) to`);
const HOUSEHOLD_MEMBER = `(?:${RELATIVE}|dog|cat|puppy|kid|child|children)s?`;
const PASTIME_VERB = createAlternation(
  'play, go, watch, study, practice, do, ride, run, cook, read',
);

/** The first matching rule applies. */
export const STATEMENT_RULES = [
  defineRule(
    'name',
    '(?:my name is|(?:you can |please )?call me) (?!not |later|back)(\\S+(?: \\S+){0,2})',
    'Name is $1',
  ),
  defineRule('age', 'I am (\\S+ years old)', 'Is $1'),
  defineRule(
    'job',
    `(?:I am|my job is) (an? (?:\\S+ ){0,2}${JOB})((?: (?:at|in) .+)?)`,
    'Works as $1$2',
  ),
  defineRule('job', 'I (?:work|am working) as (.+)', 'Works as $1'),
  defineRule(
    'workplace',
    'I (?:work|am working|got a (?:new )?job|started working) ((?:at|in|for|from) .+)',
    'Works $1',
  ),
  defineRule(
    'resignation',
    'I (?:quit|left(?= my (?:job|company))) (.+)',
    'Quit $1',
  ),
  defineRule(
    'home',
    '(?:I|we) (?:live in|am living in|moved to) (.+)',
    'Lives in $1',
  ),
  defineRule(
    'origin',
    '(?:I am from|I come from|I was born in|my hometown is) (.+)',
    'Is from $1',
  ),
  defineRule(
    'dislike',
    'I (?:do not (?:like|enjoy)|hate|dislike|can not stand) (.+)',
    'Does not like $1',
  ),
  defineRule(
    'like',
    'I (?:like|love|enjoy|prefer|am into|am a (?:big )?fan of) (.+)',
    'Likes $1',
  ),
  defineRule(
    'like',
    'my (?:favou?rite(?: \\w+){0,2}|hobby|hobbies) (?:is|are) (.+)',
    'Likes $1',
  ),
  defineRule('like', 'I am interested in (.+)', 'Is interested in $1'),
  defineRule(
    'relief',
    'I am (?:not|no longer) (?:worried|nervous|stressed) about (.+)',
    'Is no longer worried about $1',
  ),
  defineRule(
    'worry',
    'I (?:(?:am|feel) (?:worried|nervous|anxious|stressed(?: out)?|concerned)|worry) (?:about|because of) (.+)',
    'Is worried about $1',
  ),
  defineRule(
    'cancellation',
    `(?:${DETERMINER} )?(${EVENT_NAME}) (?:is|was|got) cancell?ed`,
    'The $1 was canceled',
  ),
  defineRule(
    'cancellation',
    `(?:I|we|they) cancell?ed ${DETERMINER} (${EVENT_NAME})(?: .+)?`,
    'The $1 was canceled',
  ),
  defineRule(
    'outcome',
    `(?:${DETERMINER} )?(${EVENT_NAME}) ((?:went|was|did not go) .+)`,
    'The $1 $2',
  ),
  defineRule(
    'outcome',
    `I passed ${DETERMINER} (${EVENT_NAME})`,
    'Passed the $1',
  ),
  defineRule(
    'outcome',
    `I failed ${DETERMINER} (${EVENT_NAME})`,
    'Failed the $1',
  ),
  defineRule(
    'outcome',
    `I finished ${DETERMINER} (${EVENT_NAME})`,
    'Finished the $1',
  ),
  defineRule(
    'plan',
    `(?:I|we|${INTENTION}) have (?:got )?(${EVENT_PHRASE})`,
    'Has $1',
  ),
  defineRule(
    'plan',
    `(?:${PROGRESSIVE} (?:preparing|studying|practicing|working on)|I (?:have to |need to )?prepare)(?: for)? (${EVENT_PHRASE})`,
    'Is preparing for $1',
  ),
  defineRule(
    'plan',
    `${PROGRESSIVE} (?:planning|having) (${EVENT_PHRASE})`,
    'Has $1',
  ),
  defineRule(
    'plan',
    `I (?:(?:have|need) to (?:give|do|make|take)|am (?:giving|doing|making|taking)) (${EVENT_PHRASE})`,
    'Has $1',
  ),
  defineRule(
    'plan',
    `${INTENTION} go to (?!(?:bed|sleep|work)\\b)(.+)`,
    'Is going to $1',
  ),
  defineRule(
    'plan',
    `${INTENTION} (?!not |never |be |have to |try$|think|see$|tell |say |go (?:home|to)\\b|sleep|rest)(.+)`,
    'Is going to $1',
  ),
  defineRule(
    'wish',
    'I (?:want|hope|would like|would love) to (?!talk|know|say|ask|die)(.+)',
    'Wants to $1',
  ),
  defineRule(
    'household',
    `(?:I|we) have (?!to |no |not )((?:\\S+ ){1,2}${HOUSEHOLD_MEMBER}(?: (?:and|named) .+)?)`,
    'Has $1',
  ),
  defineRule('household', 'I live (alone|with .+)', 'Lives $1'),
  defineRule('household', 'I am (married|single|engaged)', 'Is $1'),
  defineRule(
    'household',
    `my ((?:older |younger )?(?:${HOUSEHOLD_MEMBER}|parents)(?:'s name is| (?:lives?|works?|likes?|loves?|plays|does|studies|teaches|is (?:an?|\\S+ years))) .+)`,
    '$1',
  ),
  defineRule(
    'habit',
    `I (${PASTIME_VERB} .*\\b(?:every \\w+|on \\w+(?:end|day)s|a week))`,
    'Likes to $1',
  ),
];

/** Tried first for a clause with a date that is not in the past. */
export const DATED_STATEMENT_RULES = [
  defineRule(
    'plan',
    `(?:there )?is (${EVENT_PHRASE}|my first day.*)`,
    'Has $1',
  ),
  defineRule(
    'plan',
    `${DETERMINER} (${EVENT_NAME}) (?:is|(?:is |was |got |has been )?(?:moved|postponed|changed))`,
    'Has the $1',
  ),
  defineRule(
    'plan',
    '(?:I|we) have (a (?:deadline|day off|vacation|class)|plans with .+)',
    'Has $1',
  ),
  defineRule('plan', '(?:I|we) (?:have to|need to|must) (.+)', 'Has to $1'),
  defineRule(
    'plan',
    `${PROGRESSIVE} ((?:mov|meet|visit|travell?|fly|leav|start|giv|tak|go(?=ing (?!to )))ing .+)`,
    'Is $1',
  ),
  defineRule('plan', '(?:I|we) go to (.+)', 'Is going to $1'),
  defineRule(
    'plan',
    '(?:I|we) ((?:go|meet|visit|move|start|take|give|travel) .+)',
    'Is going to $1',
  ),
];
