/** Regular expression sources, matched against the words that `splitFluentWords` returns. */

/** Words that may surround a request without changing it. */
export const COURTESY = [
  'ok|okay|alright|all right|well|so|and|but|then|anyway|oh|huh|hey|more|yes|yeah|no',
  "please|(i'm )?sorry|thanks|thank you( so much| very much)?|you too",
  'd[ou]ran?|my friend|now|for (now|today|me)',
  '네|예|응|그럼|이제|오늘은|좀|조금|조금만|더|고마워요?|감사합니다|죄송한데|도란아?',
  '오케이|땡큐|플리즈',
].join('|');

const REQUEST_PREFIX =
  '((can|could|would|will) you (please )?|i want you to )?';
const KOREAN_REQUEST_SUFFIX =
  '( 좀)?( ?(말|말씀|얘기)?해 ?(요|줘요?|주세요|줄래요?|주실래요|주시겠어요|(줄|주실) 수 있(어요?|나요))?|요)?';

export const GOODBYE_PHRASES = [
  '((it was )?(nice|good|fun) talking (to|with) you )?(good ?)?bye',
  'good ?night',
  "(i will |i'll )?(see|talk to|catch) (you|ya)( again)?( later| soon| tomorrow| next time| next week| (on )?\\w+day)?",
  "(let's )?talk (again )?(later|soon|tomorrow)",
  "(i think )?(i |i've )?(really )?(have to|need to|must|should|gotta|got to|have got to) (go|leave|hang up) (now|(good ?)?bye)",
  "(let's|can we) (stop|finish|end)( here| now| for today| for now| (the|this) call)",
  "let's call it a day|(i want to )?end (the|this) call|take care",
  "((that's|that is) (all|it|enough)|(i'm|i am) done) for today",
  'have a (good|nice|great) (day|night|evening|weekend)',
  '안녕히 ?(계세요|가세요|주무세요)',
  '잘 ?(가요?|자)',
  '그럼 안녕|수고(하셨습니다|하셨어요|했어요?|하세요)',
  '((내일|다음에|나중에|또) )+(봐요?|보자|만나요?|얘기해요?|얘기하자)',
  '(이만 )?끊을게요?',
  '(이만|이제|오늘은) (갈게|가 ?볼게|그만 ?(할게|할래|하자))요?',
  '오늘은 여기까지( ?(할게요?|하자|요))?',
  '(굿|바이)? ?바이',
];

export const SLOWER_PHRASES = [
  `${REQUEST_PREFIX}((speak|talk|go|say (it|that)( again)?) )?(a )?(little )?(bit )?(more )?(slower|slowly)`,
  `${REQUEST_PREFIX}((speak|talk) (more )?slow|slow down)( a)?( little)?( bit)?`,
  "(you're|you are|you) ((speak|talk)(ing)? )?(too|so|very) (fast|quickly)( for me)?",
  "(your \\w+ is )?too fast|(it's|it is) too fast for me|slow please",
  `천천히${KOREAN_REQUEST_SUFFIX}`,
  '(말이 )?너무 빨라(요|서 못 알아듣겠어요?)?',
  '슬로우 ?(리|다운)',
];

export const REPEAT_PHRASES = [
  'pardon( me)?|excuse me|what|(come |once )?again|one more (time|please)|once more',
  `${REQUEST_PREFIX}((say( it| that)?|speak|tell me) (again|one more time)|repeat( it| that| (the|your) question)?)`,
  "what (did you say|do you mean|was that)|what('s| is| does)?( it| that)? mean",
  "i (don't|didn't|can't|couldn't|do not|did not) (understand|catch|hear|get)( it| that| you| (the|your) question| what you (said|mean))?",
  `((다시|한 ?번) ?)+( ?더)?${KOREAN_REQUEST_SUFFIX}`,
  '무슨 ?(뜻|말)(이에요|이야|인가요|이죠|인지 모르겠어요?)',
  '뭐라고(요| 했어요?| 하셨어요)?|(잘 )?못 (알아)?들었어요?|이해가 안 돼요?',
];
