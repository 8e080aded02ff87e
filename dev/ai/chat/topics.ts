import { RELATIVE } from '../../../functions/src/domain/people';
import type { LocalizedText } from './correction/rule';
import { compileWordList, JOB } from './english/wordClasses';

export interface Topic {
  label: LocalizedText;
  keywordPattern: RegExp;
  /** From easiest to hardest. The first can open the topic, and the last asks for an opinion. */
  questions: string[];
  eitherOrQuestion: string;
}

/** `questions` starts with the either-or question. */
function defineTopic(
  en: string,
  ko: string,
  keywords: string,
  questions: string,
): Topic {
  const [eitherOrQuestion = '', ...openQuestions] =
    questions.split(/(?<=\?)\s+/);
  return {
    label: { en, ko },
    keywordPattern: compileWordList(keywords),
    questions: openQuestions,
    eitherOrQuestion,
  };
}

/** Specific topics come before general ones, because the first match wins. */
export const TOPICS = [
  defineTopic(
    'pets',
    '반려동물',
    'dogs?, cats?, puppy, kitten, pets?, animals?',
    `Do you prefer dogs or cats? What animal do you like best? What's the cutest thing pets do?
    Why do you think pets make people so happy?`,
  ),
  defineTopic(
    'coffee',
    '커피',
    'coffee, latte, americano, cafes?, tea',
    `Do you prefer coffee or tea? What do you usually order at a cafe? How many cups do you drink a day?
    What makes a cafe worth going back to?`,
  ),
  defineTopic(
    'movies and shows',
    '영화와 드라마',
    'movies?, films?, dramas?, netflix, youtube, tv, shows, series, actors?',
    `Do you prefer movies or dramas? What kind of movies do you like? Who's your favorite actor?
    What do you want to watch next? What makes a story stay with you?`,
  ),
  defineTopic(
    'music',
    '음악',
    'music, songs?, sing(?:ing|er)?, concert, guitar, piano, band, jazz, k-?pop, karaoke',
    `Do you prefer fast songs or slow songs? What kind of music do you like? Who's your favorite singer?
    When do you listen to music? How has your taste in music changed?`,
  ),
  defineTopic(
    'books',
    '책',
    'books?, novels?, read(?:ing)?, library, webtoons?',
    `Do you prefer paper books or e-books? What kind of books do you like? When do you find time to read?
    Which book changed the way you think?`,
  ),
  defineTopic(
    'the outdoors',
    '야외 활동',
    'hik(?:e|ed|ing), mountains?, camping, fishing, park, river, a walk',
    `Do you prefer the mountains or the sea? Where do you go for fresh air? Who do you usually go with?
    What does time outdoors do for your mood?`,
  ),
  defineTopic(
    'sports',
    '운동',
    `sports?, exercis(?:e|ed|ing), gym, work(?:ed|ing)? out, running, jogging, swim(?:ming)?, yoga,
    pilates, soccer, football, baseball, basketball, tennis, golf, badminton, bike, marathon`,
    `Do you prefer playing sports or watching them? What sport do you like best? How often do you exercise?
    How did you get into it? What keeps you going when you'd rather rest?`,
  ),
  defineTopic(
    'travel',
    '여행',
    'trips?, travel(?:l?ed|l?ing)?, vacation, flight, airport, hotel, beach, abroad, Jeju, Japan, Europe',
    `Do you prefer short trips or long trips? Where would you love to travel? What do you like to do on a trip?
    What was your best trip? What has traveling taught you about home?`,
  ),
  defineTopic(
    'health',
    '건강',
    'health, sick, \\w+ache, a cold, fever, medicine, sleep, slept, sleepy, tired, exhausted, stress(?:ed)?, relax',
    `Are you a morning person or a night person? What helps you relax? Are you getting enough rest?
    What time do you usually go to bed? Which habit would you most like to change?`,
  ),
  defineTopic(
    'food',
    '음식',
    `food, eat(?:ing)?, ate, cook(?:ed|ing)?, breakfast, lunch, dinner, restaurants?, hungry, delicious,
    spicy, pizza, chicken, noodles, pasta, rice, stew, soup, pork, sushi, kimchi, bread, cake, snacks?`,
    `Do you prefer rice or noodles? What food do you like best? Do you cook at home much? What's your favorite snack?
    Which Korean dish should every visitor try, and why?`,
  ),
  defineTopic(
    'English',
    '영어',
    'English, grammar, pronunciation, toeic, vocabulary',
    `Is speaking or listening easier for you? Why are you learning English? When do you use English?
    What would change if English felt easy?`,
  ),
  defineTopic(
    'the weather',
    '날씨',
    'weather, rain(?:y|ed|ing)?, snow(?:ed|ing)?, sunny, cloudy, windy, seasons?, summer, winter, spring, autumn, (?:is|so|very|too) (?:hot|cold)',
    `Do you prefer summer or winter? What's your favorite season? What do you do on rainy days?
    How much does the weather affect your mood?`,
  ),
  defineTopic(
    'work',
    '회사 생활',
    `work(?:s|ed|ing)?, job, office, company, boss, manager, team, coworkers?, colleagues?, clients?,
    meetings?, project, report, deadline, overtime, presentation, ${JOB}`,
    `Is work busy or quiet these days? What do you do for work? What's a normal workday like for you?
    What are your coworkers like? What's the best part of your job? What would you change about your job?`,
  ),
  defineTopic(
    'shopping',
    '쇼핑',
    'shopping, buy, bought, clothes, shoes, mall, store',
    `Do you shop online or in stores? Where do you usually shop? What do you want to buy next?
    What's the best thing you've ever spent money on?`,
  ),
  defineTopic(
    'family',
    '가족',
    `family, parents, kids?, child(?:ren)?, ${RELATIVE}s?`,
    `Is your family big or small? What does your family do together? Who are you closest to in your family?
    Which family tradition matters most to you?`,
  ),
  defineTopic(
    'friends',
    '친구',
    'friends?, party',
    `Do you prefer calling or texting? What do you usually do with your friends? How did you meet your best friend?
    What do you value most in a friend?`,
  ),
  defineTopic(
    'your neighborhood',
    '동네',
    'neighborhood, lives?, apartment, hometown, city, moved, moving',
    `Is your neighborhood quiet or lively? Where do you live? What's nice about your neighborhood?
    Where would you live if you could choose anywhere?`,
  ),
  defineTopic(
    'free time',
    '여가',
    'free time, hobby, hobbies, games?, for fun',
    `Do you prefer staying in or going out? What do you like to do for fun? What new hobby would you try?
    What would you do with an extra hour every day?`,
  ),
  defineTopic(
    'the weekend',
    '주말',
    'weekends?, day off',
    `Do you prefer Saturdays or Sundays? What do you usually do on weekends? Do you sleep late on Sundays?
    What does your perfect day off look like?`,
  ),
  defineTopic(
    'your day',
    '하루 일과',
    'day, today, morning, evening, subway, bus, commute',
    `Was your day long or short? How is your day going? What's the best part of your day?
    What do you usually do in the evening? Which part of your routine would you happily skip?`,
  ),
];

export function findTopic(text: string): Topic | undefined {
  return TOPICS.find(topic => topic.keywordPattern.test(text));
}
