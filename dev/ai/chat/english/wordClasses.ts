/** Closed word lists, as regular expression sources. A word outside them is never corrected. */
import { WEEKDAY } from '../../../../functions/src/domain/datePhrases';

/** Joins a comma-separated list into a non-capturing alternation. */
export function createAlternation(list: string): string {
  return `(?:${list.trim().replace(/,\s*/g, '|')})`;
}

/** Compiles a case-insensitive pattern that matches whole words only. */
export function compileWordPattern(source: string): RegExp {
  return new RegExp(`\\b(?:${source})(?![\\w'-])`, 'i');
}

export function compileWordList(list: string): RegExp {
  return compileWordPattern(createAlternation(list));
}

export const JOB = createAlternation(`
  student, teacher, nurse, doctor, engineer, developer, programmer, designer, worker, accountant,
  lawyer, marketer, researcher, writer, artist, salesman, salesperson, pharmacist, dentist, chef,
  driver, banker, consultant, analyst, architect, officer, civil servant, freelancer, housewife,
  barista, professor, musician, pilot, firefighter, librarian, scientist, cashier, editor,
  journalist, translator, photographer, therapist, mechanic, secretary, (?:project|product|sales) manager`);

/** Events that can be planned and then asked about. */
export const EVENT = createAlternation(`
  job interview, business trip, blind date, team dinner, presentation, interview, meeting, exam,
  test, trip, wedding, party, concert, appointment, workshop, conference, audition, checkup,
  marathon, speech, seminar, picnic, date, demo`);

/** Nouns that are countable in every everyday sense. */
export const COUNT_NOUN = createAlternation(`
  ${EVENT}, dog, cat, puppy, car, bike, bicycle, phone, computer, laptop, camera, bag, book,
  movie, song, house, apartment, job, question, problem, plan, project, report, deadline, ticket,
  headache, sandwich, umbrella, idea, mistake, sister, brother, son, daughter, friend, boyfriend,
  girlfriend, jacket, gift, hobby`);

/** Verbs for single actions, whose past form differs from their base form. */
export const ACTION_VERB = createAlternation(`
  go, come, eat, drink, meet, see, watch, buy, make, take, get, have, do, play, work, study, visit,
  cook, walk, run, sleep, wake, stay, talk, call, finish, start, clean, drive, ride, travel, write,
  send, give, lose, find, leave, arrive, move, spend, swim, sing, dance, exercise, order, try, learn,
  help, join, climb, fight, pay, win, break, catch, bring, wash, wait, listen, practice, prepare,
  attend, pass, fail, teach, cry, rest, use, wear, speak, enjoy, feel, live, change, sell`);

export const STATE_VERB = createAlternation(
  'like, love, hate, want, need, know, think, agree, understand, say',
);

export const PAST_TIME = createAlternation(`
  yesterday(?: morning| afternoon| evening| night)?,
  last (?:night|weekend|week|month|year|spring|summer|fall|winter|${WEEKDAY}),
  (?:a few|\\w+) (?:minute|hour|day|week|month|year)s? ago`);

export const TIME = createAlternation(`
  ${PAST_TIME}, today, tonight, tomorrow(?: morning| afternoon| evening| night)?, now, these days,
  (?:this|next|every) (?:morning|afternoon|evening|night|day|weekend|week|month|year|${WEEKDAY}),
  on (?:${WEEKDAY}|(?:the )?weekend)s?`);

export const INTENSIFIER = createAlternation(
  'very, so, really, too, a little, a bit, quite, pretty, kind of',
);

/** A lookahead for the end of a noun phrase. It tells "to office" from "to office parties". */
export const PHRASE_END = `(?=$|,| (?:${TIME}|and|at|in|on|with|for|by|from|to|near|about|after|before|again|early|late)\\b)`;
