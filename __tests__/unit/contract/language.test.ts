import { detectLineLanguage } from '../../../contract/language';

const TEXTS_BY_LANGUAGE = {
  en: [
    'I had a meeting.',
    '123 😊',
    '아이 해드 어 미팅',
    '아이 해드 어 미팅'.normalize('NFD'),
    '마이 보스 이즈 베리 비지 투데이.',
    '아임 타이어드',
    '아이 웬트 투 the office',
    '땡큐!',
  ],
  ko: [
    '오늘 너무 피곤해요',
    '어, 우리 아이 미팅',
    '아이 두 명',
    '아이스 아메리카노',
    '마이 페이지 업데이트 작업',
    '친구가 나를 디스 했어',
    'ㅋㅋ',
  ],
  mixed: [
    "Yesterday I did 야근 so I'm sleepy",
    'meeting이 길었어요',
    'I have one 아이',
    '아이 해드 어 미팅 근데 힘들었어요',
  ],
};

describe.each(Object.entries(TEXTS_BY_LANGUAGE))('%s', (language, texts) => {
  test.each(texts)('%j', text => {
    expect(detectLineLanguage(text)).toBe(language);
  });
});
