/** Detects the requests that change a session from the learner's words alone, never from the model. */
import { normalizeText } from '../../../contract/text';
import { splitFluentWords } from './fluentWords';
import { mentionsSelfHarm } from './selfHarm';

export type LearnerIntent = 'selfHarm' | 'goodbye' | 'slower' | 'repeat';

/** Words that may surround a request without changing it. */
const COURTESY =
  "ok|okay|alright|all right|well|so|and|but|then|anyway|now|oh|huh|hey|yes|yeah|no|please|(i'm )?sorry|thanks|thank you( so much| very much)?|you too|doran|my friend|for (now|today)|네|예|응|그럼|이제|좀|조금|조금만|더|고마워요?|감사합니다|죄송한데|도란아?|오케이|땡큐|플리즈";
const REQUEST_PREFIX = '((can|could|would|will) you (please )?)?';
const KOREAN_REQUEST_SUFFIX =
  '( 좀)?( ?(말|말씀|얘기)?해 ?(요|줘요?|주세요|줄래요?|주실래요|주시겠어요)?|요)?';

const GOODBYE_PHRASES = [
  '((it was )?(nice|good|fun) talking (to|with) you )?(good ?)?bye',
  'good ?night',
  "(i will |i'll )?(see|talk to|catch) (you|ya)( again)?( later| soon| tomorrow| next time| next week)?",
  "(let's )?talk (again )?(later|soon|tomorrow)",
  "(i |i've )?(really )?(have to|need to|must|should|gotta|got to|have got to) (go|leave|hang up) now",
  "(i |i've )?(gotta|got to) go",
  "let's (stop|finish|end)( here| now| for today| for now)",
  "(that's|that is) (all|it|enough) for today",
  'have a (good|nice|great) (day|night|evening|weekend)',
  '안녕히 ?(계세요|가세요|주무세요)',
  '잘 ?(가|자|있어)요?',
  '((내일|다음에|나중에|또) )+(봐요?|보자|만나요?|얘기해요?|얘기하자)',
  '(이만 )?(끊을게|갈게|가 ?볼게|그만할게|그만할래)요?',
  '오늘은 여기까지( ?(할게요?|하자|요))?',
  '(굿|바이)? ?바이',
];

const SLOWER_PHRASES = [
  `${REQUEST_PREFIX}((speak|talk|go|say (it|that)( again)?) )?(a )?(little )?(bit )?(more )?(slower|slowly)`,
  `${REQUEST_PREFIX}((speak|talk) (more )?slow|slow down)( a)?( little)?( bit)?`,
  "(you're|you are|you) ((speak|talk)(ing)? )?(too|so|very) (fast|quickly)( for me)?",
  'too fast( for me)?',
  `천천히${KOREAN_REQUEST_SUFFIX}`,
  '(말이 )?너무 빨라요?',
  '슬로우 ?(리|다운)',
];

const REPEAT_PHRASES = [
  'pardon( me)?|excuse me|what|(come |once )?again|one more time|once more',
  `${REQUEST_PREFIX}(say( it| that)? (again|one more time)|repeat( it| that)?)`,
  'what (did you say|do you mean|does (it|that) mean|was that)',
  "i (don't|didn't|can't|couldn't|do not|did not) (understand|catch|hear|get)( it| that| you)?",
  `((다시|한 ?번) ?)+( ?더)?${KOREAN_REQUEST_SUFFIX}`,
  '무슨 ?(뜻|말)(이에요|이야|인가요|이죠)',
  '뭐라고요?|못 알아들었어요?',
];

/** Matches a clause that consists only of `phrases` and courtesy words. */
function compileClausePattern(phrases: string[]): RegExp {
  const phrase = phrases.join('|');
  return new RegExp(
    `^((${COURTESY}) )*(${phrase})( (${phrase}|${COURTESY}))*$`,
  );
}

const GOODBYE_CLAUSE = compileClausePattern(GOODBYE_PHRASES);
const SLOWER_CLAUSE = compileClausePattern(SLOWER_PHRASES);
const REPEAT_CLAUSE = compileClausePattern(REPEAT_PHRASES);
const COURTESY_CLAUSE = new RegExp(`^(${COURTESY})( (${COURTESY}))*$`);
/** Bounds the backtracking of the patterns above. No request is longer. */
const MAX_REQUEST_WORD_COUNT = 14;

/** These two apply to the whole turn. After "Yes," the same words answer a question. */
const BARE_GOODBYE = /^((sorry|ok|okay|anyway|oh)\W+)+i (have|need) to go\W*$/i;
const BARE_REPEAT_REQUEST = /^(sorry\W*|(i['’]m sorry|huh|[네예응뭐])\?)$/i;
const RESUMPTION = /\b(wait|actually|by the way|one more|question)\b|잠깐|\?/i;
const REPORTED_SPEECH =
  /["“][^"“”]*["”]|\b(said|says|told \w+|shouted|asked|(i|we|they|to|do you) say)\b[^.!?]*/gi;

/** Returns the clauses of `text` as lower-case words, without reported speech. */
function splitOwnClauses(text: string): string[] {
  return text
    .replace(REPORTED_SPEECH, ' said ')
    .split(/[.,!?;…]/)
    .map(clause => splitFluentWords(clause).join(' '))
    .filter(Boolean);
}

function matchesClause(pattern: RegExp, clause: string): boolean {
  return (
    clause.split(' ').length <= MAX_REQUEST_WORD_COUNT && pattern.test(clause)
  );
}

function isGoodbye(text: string, clauses: string[]): boolean {
  const saysBye = clauses.some(clause => /^(good ?)?bye$/.test(clause));
  return (
    matchesClause(GOODBYE_CLAUSE, clauses.at(-1) ?? '') ||
    BARE_GOODBYE.test(text) ||
    (saysBye && !RESUMPTION.test(text))
  );
}

function isRepeatRequest(text: string, clauses: string[]): boolean {
  if (/\bpardon( me)?$/.test(clauses.at(-1) ?? '')) {
    return true;
  }
  return clauses.length > 0
    ? clauses.every(clause => matchesClause(REPEAT_CLAUSE, clause))
    : BARE_REPEAT_REQUEST.test(text);
}

export function detectLearnerIntent(learnerText: string): LearnerIntent | null {
  const text = normalizeText(learnerText);
  if (mentionsSelfHarm(text)) {
    return 'selfHarm';
  }
  const clauses = splitOwnClauses(text).filter(
    clause => !matchesClause(COURTESY_CLAUSE, clause),
  );
  if (isGoodbye(text, clauses)) {
    return 'goodbye';
  }
  if (clauses.some(clause => matchesClause(SLOWER_CLAUSE, clause))) {
    return 'slower';
  }
  return isRepeatRequest(text, clauses) ? 'repeat' : null;
}
