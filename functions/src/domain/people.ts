/** Nouns for the people and pets in a learner's life, as singular regular expression sources. */
export const RELATIVE =
  '(?:wife|husband|partner|(?:girl|boy)friend|(?:grand)?(?:son|daughter|child|kid|mother|father|parent)|baby|grandma|grandpa|mom|mum|dad|sister|brother|aunt|uncle|cousin|niece|nephew)';
const PET = '(?:dog|cat|puppy)';
export const PERSON = `(?:${RELATIVE}|${PET}|friend|boss|manager|team (?:leader|member)|co-?worker|colleague|neighbou?r|roommate|teacher)`;

export const FAMILY_MEMBER = new RegExp(
  `\\b(?:(?:${RELATIVE}|${PET})s?|children|family)\\b`,
  'i',
);
export const OTHER_PERSON = new RegExp(
  `\\b(?:${PERSON}s?|children|family)\\b`,
  'i',
);
