/** Replies to social formulas, bare answers and personal news. */
import { splitWords } from '../../../../contract/text';
import {
  findReply,
  type ReplyCandidates,
  type ReplyRule,
} from './conversation';

/** Answers after which the topic changes. */
const DECLINING_PATTERN =
  /^((no|nope|not really|not much|never|nothing( special| much)?) ?)+( (i|it) \w+ not)?$|^(i )?(do not know|am not sure|not sure|have no idea|no idea)$|change the (topic|subject)|something else/;

/** The patterns see a whole turn, in lower case and without punctuation or contractions. */
const SET_PHRASE_RULES: ReplyRule[] = [
  [
    /\b(passed away|(?<!(phone|battery|laptop|car) )died|funeral|cancer|broke up|surgery)\b/,
    ["Oh, I'm so sorry.", 'That must be really hard.'],
    ['How are you holding up?', 'Is someone there for you?'],
  ],
  [
    /^(today|it) is my birthday|my birthday is today/,
    ['Happy birthday!'],
    ['How are you celebrating?'],
  ],
  [
    /\b(got (promoted|married|engaged|a (raise|promotion|bonus)|(a new|the) job)|having a baby|(i|we) won)\b/,
    ['Wow, congratulations!', "That's wonderful news!"],
    ['How does it feel?', 'How will you celebrate?'],
  ],
  [DECLINING_PATTERN, ["That's okay.", 'No problem.', 'Fair enough.']],
  [
    /^(hi|hello|hey|good (morning|afternoon|evening))( there| again| doran)?$/,
    ['Hi there!', "Hello, it's good to hear you!"],
    ['How is your day going?', "What's new with you?"],
  ],
  [
    /\b(nice|glad|good) to (meet|see|talk to|hear) you\b/,
    ["Likewise, I'm glad you're here!"],
  ],
  [/^(thanks|thank you)( \w+){0,3}$/, ["You're welcome!", 'My pleasure!']],
  [
    /\bmy english is (\w+ )?(not|bad|poor|terrible)|\bnot (good at|speak) english|\benglish is (\w+ )?(hard|difficult)/,
    ["You're doing fine, and mistakes are welcome here.", 'Take your time.'],
  ],
  [/^(i am )?(so )?sorry$/, ['No need to be sorry!', "That's all right!"]],
  [/\bforget (that|it|what i said)$/, ["Sure, I won't keep that."]],
  [
    /(?<!not )\b(love|like|miss) you$|^you are (a |so |very |really )*(nice|kind|funny|smart|sweet|great|good|cute)/,
    ["Aw, that's kind of you!", 'Thank you, I like talking with you!'],
  ],
  [
    /^you (are|do not|did not|already)\b|\bi (already |just )?told you\b|\bnot what i (said|mean)/,
    ['Sorry, I miss things sometimes.', 'Thanks for being patient with me.'],
    ['What would you like to talk about?'],
  ],
  [
    /\b(let's|let us|want to|like to) talk about\b/,
    ["Sure, let's do that!", 'Good idea!'],
    ['Where should we start?'],
  ],
  [
    /^((yes|yeah|yep|yup|sure|of course|right|exactly) ?)+( (i|it) \w+| very much| a lot)?$/,
    ['Ah, I see.', 'Oh, okay!', 'Good to know.', 'Got it!'],
  ],
  [
    /^((ok|okay|oh|ah|um|uh|huh|mm|hmm|mhm|i see|all right|alright|me too|wow|haha) ?)*$/,
    ['Okay!', 'All right!'],
  ],
  [
    /^(maybe|sometimes|a little|so[ -]so|kind of|it depends|not yet|both|neither)$/,
    ['Fair enough.', 'I get that.'],
  ],
];

export function isDecliningAnswer(text: string): boolean {
  return DECLINING_PATTERN.test(splitWords(text).join(' '));
}

export function replyToSetPhrase(text: string): ReplyCandidates | null {
  return findReply(SET_PHRASE_RULES, splitWords(text).join(' '));
}
