/** The word classes that the end-of-turn rule reads, as `splitWords` spells them. */

export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** Hesitation sounds, without repeated letters: "um" also stands for "umm" and "uum". */
const FILLERS = createWordSet(`
  uh um uhm un ur urm urn u er erm eh em ehm e ah ahm m n hm hum
  음 으음 어 아 에 그 저 뭐 저기 그게 뭐지 뭐더라 뭐였지 뭐냐 뭐랄까
`);

export function isFiller(word: string): boolean {
  return FILLERS.has(word.replace(/(.)\1+/g, '$1'));
}

/** A noun must follow. */
export const DETERMINERS = createWordSet(`
  a an the my your our their its every such
`);

/** A clause or a second conjunct must follow. */
export const CONJUNCTIONS = createWordSet(`
  and but or so because cause if unless although whether whereas than
  그리고 그래서 그런데 근데 하지만 그러면 그러니까 그니까 왜냐하면 아니면
`);

/** The conjunctions that also join two nouns. */
export const NOUN_CONJUNCTIONS = createWordSet('and or than');

/** A predicate must follow. "You" and "it" are absent, because they are also objects. */
export const SUBJECTS = createWordSet(`
  i he she we they
  i'm you're he's she's it's we're they're that's there's what's let's
  i've you've we've they've i'll you'll he'll she'll it'll we'll they'll
  i'd you'd he'd she'd we'd they'd
  내가 제가
`);

/** The word that they modify must follow. */
export const PREMODIFIERS = createWordSet(`
  very quite just especially
  너무 아주 약간 좀 막 이제
`);

/** An object follows, except in a question such as "Where are you from?". */
export const PREPOSITIONS = createWordSet(`
  of to at for from with without in into about by as during until since
  between among against toward towards
`);

/** A verb or a complement follows, except in a short answer such as "Yes, I am". */
export const AUXILIARIES = createWordSet(`
  am is are was were be been have has had do does did
  will would can could shall should must might gonna wanna
  isn't aren't wasn't weren't haven't hasn't hadn't don't doesn't didn't
  won't wouldn't can't cannot couldn't shouldn't
`);

/** Common verbs that nearly always take an object or a complement. */
export const TRANSITIVE_VERBS = createWordSet(`
  like likes liked want wants wanted need needs needed enjoy enjoyed
  get gets got make makes made take takes took give gives gave put
  buy bought use used visit visited meet met find found saw told said
  went become became feel felt called
`);

/**
 * Words that end a sentence about as often as they continue one: determiners that are also
 * pronouns, prepositions that are also particles, verbs with an optional object, interjections.
 */
export const AMBIGUOUS_ENDINGS = createWordSet(`
  that this these those his some any many more most other another last next
  on after before while not
  think thought guess say go going see watch watched play played
  well oh
`);

/** Ambiguous after other words, and a whole answer alone. */
export const STANDALONE_WORDS = createWordSet(`
  then also maybe probably actually really definitely only still
  always usually often sometimes never
  mhm mhmm huh
`);

export const QUESTION_WORDS = createWordSet(`
  what which who where when why how
`);

export const PERSONAL_PRONOUNS = createWordSet(`
  i you he she it we they that there
`);

/** Words that answer by themselves. */
export const RESPONSE_WORDS = createWordSet(`
  yes yeah no sure course okay ok right sorry thanks bye
`);

/** Set phrases that are complete although their last word is in an open class. */
export const CLOSING_PHRASES = [
  'think so',
  'hope so',
  'guess so',
  'so so',
  'or so',
  'so on',
  'as well',
  'very well',
  'went well',
  "i'd love to",
  'not really',
  'why not',
  'of course not',
  'like that',
  'i see',
  'what to do',
  'and you',
  'see you then',
];

/** Set phrases that announce more speech. */
export const OPENING_PHRASES = [
  'you know',
  'i mean',
  'for example',
  'how to say',
  'how can i say',
  'how do you say',
  'how do i say',
  'let me see',
  "let's see",
];

/** Phrases with which the learner asks for time. */
export const WAIT_REQUEST_PATTERN =
  /(?:^| )(?:(?:wait|just|give me) (?:a|one) (?:sec|second|moment|minute)|one (?:sec|moment)|wait|(?:hold|hang) on|let me think|(?:잠깐|잠시)만?요?|기다려 ?(?:줘|봐|주세)?요?)$/;

/** "Wait" inside a statement, as in "I can't wait" or "We had to wait a minute". */
export const WAIT_STATEMENT_PATTERN =
  /\b(?:can't|cannot|couldn't|can|will|i'll|long|(?:have|has|had|need|want|like) to) wait(?: a \w+)?$/;

/** Korean connective endings and particles that rarely end a noun. "-ㅂ니까" asks a question. */
export const KOREAN_OPEN_ENDING_PATTERN =
  /(?:[는은인한]데|지만|[으하이]니까|[아어해돼와가라에면]서|[으하다]면|[려했었았하]고|다가|거나|한테|에게|이랑|는|를)$/;

/** Korean endings that also end common nouns, such as 사고, 라면 and 휴가. */
export const KOREAN_AMBIGUOUS_ENDING_PATTERN = /[고서면이가은을에도로랑]$/;
