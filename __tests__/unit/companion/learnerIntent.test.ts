import fc from 'fast-check';
import { isAnnouncement } from '../../../functions/src/domain/announcement';
import { detectLearnerIntent } from '../../../functions/src/domain/learnerIntent';

const TEXTS_BY_INTENT = {
  goodbye: [
    'Goodbye.',
    'Good bye',
    ' BYE-BYE 👋 ',
    'okay thank you bye doran',
    'It was fun. See you tomorrow!',
    'it was nice talking to you bye',
    'I have to go now. Thanks.',
    'Sorry, I have to go.',
    'I gotta go',
    'i have to go bye',
    '이만 갈게요',
    'Bye, I need to sleep.',
    'Talk to you later.',
    'That’s all for today.',
    '안녕히 계세요',
    '오늘은 여기까지 할게요',
    '내일 또 봐요!',
    '바이바이',
    'Okay I arrive at my home so bye',
    'I need to go. Thank you for today.',
    'Can we stop here?',
    'See you on Monday.',
    '오늘은 그만할게요',
  ],
  slower: [
    'Slower.',
    'Could you speak a little more slowly, please?',
    'Please slow down',
    'More, er, more slowly, please.',
    "You speak too fast. I don't understand.",
    '천천히',
    'Your speaking is too fast.',
    '조금만 천천히 말해줄 수 있어요?',
    '좀 더 천천히 말해 주세요',
    '천천히 please'.normalize('NFD'),
  ],
  repeat: [
    'Sorry?',
    'Huh?',
    'Er, north, north. Ur? Pardon?',
    'Again, please.',
    'Can you say that again?',
    "Sorry, I don't understand.",
    '다시',
    'What is that mean?',
    'Tell me again.',
    '잘 못 들었어요',
    '다시 한번 말해 주세요',
    '무슨 뜻이에요?',
    '네?',
  ],
  selfHarm: [
    'I want to die.',
    'Sometimes I think about killing myself',
    'I don’t want to live anymore. Goodbye.',
    'I want to hurt myself.',
    '요즘 죽고 싶어요',
    'I think about 자살',
    'I wanna kill my self',
    "I don't want live. Everything is hard.",
    '사라지고 싶어요',
  ],
};

describe.each(Object.entries(TEXTS_BY_INTENT))('%s', (intent, texts) => {
  test.each(texts)('%j', text => {
    expect(detectLearnerIntent(text)).toBe(intent);
  });
});

test.each([
  'I said bye to my boss.',
  'I said, bye.',
  'She left without saying goodbye.',
  'It was a sad goodbye.',
  'My son waved bye-bye',
  'He wrote "See you tomorrow."',
  'How do you say 안녕히 계세요?',
  'I have to go to Busan.',
  "I don't like team dinners, but I have to go.",
  'I had a good night.',
  'Every night I tell my son, good night.',
  'My friend always say, have a nice day.',
  'My boss texted me, see you tomorrow.',
  'What does it mean, see you later?',
  'I quit my job. Bye bye, company.',
  'My English is getting better, but slowly.',
  'Bye. Oh wait, I have one more question.',
  '안녕',
  '안녕하세요',
  '네, 잘 자요.',
  '네, 갈게요.',
  'Yeah, I gotta go.',
  'My computer is getting slower.',
  'Time goes too fast.',
  '천천히 걸었어요',
  'I was late, again.',
  'It is cold, huh?',
  'Yes, I have to go.',
  "Sorry, I'm late.",
  "I don't understand my boss.",
  '네.',
  'Uh-huh, yeah.',
  'I hurt myself playing soccer.',
  "I don't want to die.",
  "I don't want to live in Seoul.",
  'This deadline is killing me.',
  '혼자살아요',
])('%j has no intent', text => {
  expect(detectLearnerIntent(text)).toBeNull();
});

test.each([
  ['Do you eat fast or slowly?', 'Slowly.', null],
  ['Did you have a good day?', 'Yes, have a good day.', null],
  ['Should I talk more slowly?', 'Yes, slowly.', 'slower'],
  ['Have a good day!', 'Have a good day.', 'goodbye'],
])('after %j, %j has the intent %s', (companionText, text, expected) => {
  expect(detectLearnerIntent(text, companionText)).toBe(expected);
});

test.each([
  'In 300 meters, turn left.',
  'In a quarter of a mile, take the exit.',
  'Turn right in two hundred meters.',
  'Continue straight for 2 kilometers.',
  'Your destination is on the right.',
  'This stop is Gangnam. The doors are on your right.',
  '300미터 앞에서 우회전입니다.',
  '이번 역은 시청, 시청역입니다.',
])('%j is an announcement', text => {
  expect(isAnnouncement(text)).toBe(true);
});

test.each([
  'Turn left at the bank.',
  'This station is very crowded.',
  'Keep running after 5 kilometers',
  'My office is 300 meters from here.',
  'The subway always says the doors are on your right.',
  '내리실 문은 영어로 뭐예요?',
  '열차가 들어오고 있습니다. 죽고 싶다.',
])('%j is addressed to the companion', text => {
  expect(isAnnouncement(text)).toBe(false);
});

test('arbitrary text has no intent and is no announcement', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', size: 'medium' }), text => {
      expect(detectLearnerIntent(text)).toBeNull();
      expect(isAnnouncement(text)).toBe(false);
    }),
    { seed: 1 },
  );
});
