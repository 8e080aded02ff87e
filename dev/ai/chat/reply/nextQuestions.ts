import { detectSentiment } from '../english/sentiment';
import { addLeadIn, LEAD_INS_BY_LEVEL } from '../leadIns';
import type { TurnClause } from '../parsing/learnerTurn';
import { findTopic, TOPICS, type Topic } from '../topics';
import { sortByLastUse, type Conversation } from './conversation';

/** Asked before any other new topic, because their answers are worth remembering. */
const PROFILE_QUESTIONS = [
  "What's your name?",
  'What do you do for work?',
  'What do you like to do for fun?',
  'What are your plans this week?',
];

/** Pairs a question with the facts that already answer it. */
const ANSWERING_FACTS: [questionPattern: RegExp, factPattern: RegExp][] = [
  [/your name/, /^Name is /],
  [/do for work/, /^Works /],
  [/do you live/, /^Lives in /],
  [/do for fun/, /^Likes (?:to |\w+ing)/],
];

/** Returns the topic of the companion's last question, or else of the last two lines. */
export function findCurrentTopic({
  lastCompanionText,
  recentLines,
}: Conversation): Topic | undefined {
  const lastText = lastCompanionText.toLowerCase();
  return (
    TOPICS.find(({ questions, eitherOrQuestion }) =>
      [...questions, eitherOrQuestion].some(question =>
        lastText.endsWith(question.toLowerCase()),
      ),
    ) ??
    findTopic(
      recentLines
        .slice(-2)
        .map(line => line.text)
        .join(' '),
    )
  );
}

/** The order changes with the date, so that sessions differ. */
export function listTopics({ localDate }: Conversation): Topic[] {
  const startIndex = Number(localDate.slice(-2)) % TOPICS.length;
  return [...TOPICS.slice(startIndex), ...TOPICS.slice(0, startIndex)];
}

function isAnsweredBy(question: string, factText: string): boolean {
  if (/^What (?:kind of )?\w+ do you like/.test(question)) {
    return (
      factText.startsWith('Likes ') &&
      findTopic(factText) === findTopic(question)
    );
  }
  return ANSWERING_FACTS.some(
    ([questionPattern, factPattern]) =>
      questionPattern.test(question) && factPattern.test(factText),
  );
}

/** A beginner is not asked for an opinion, and an advanced learner is asked for one first. */
export function listTopicQuestions(
  topic: Topic | undefined,
  { level }: Conversation,
): string[] {
  const easyQuestions = topic?.questions.slice(0, -1) ?? [];
  const opinionQuestions = topic?.questions.slice(-1) ?? [];
  return {
    beginner: easyQuestions,
    intermediate: [...easyQuestions, ...opinionQuestions],
    advanced: [...opinionQuestions, ...easyQuestions],
  }[level];
}

/** Orders `relevantQuestions`, then questions that change the topic, so that unasked ones lead. */
export function rankQuestions(
  relevantQuestions: string[],
  clauses: TurnClause[],
  conversation: Conversation,
): string[] {
  const factTexts = [
    ...clauses.flatMap(clause => clause.statement?.factText ?? []),
    ...conversation.factTexts,
  ];
  const hasStatedFeeling = clauses.some(
    ({ text }) =>
      /^I (?:am|feel) /.test(text) && detectSentiment(text) !== 'neutral',
  );
  const topics = listTopics(conversation);
  const questions = [
    ...relevantQuestions,
    ...PROFILE_QUESTIONS,
    ...topics.flatMap(topic => topic.questions.slice(0, 1)),
    ...topics.map(topic => topic.eitherOrQuestion),
  ]
    .filter(question => !factTexts.some(text => isAnsweredBy(question, text)))
    .filter(
      question => !(hasStatedFeeling && /^How \w+ you feel/.test(question)),
    );
  const { sameTopic, newTopic } = LEAD_INS_BY_LEVEL[conversation.level];
  const [sameTopicLeadIn] = sortByLastUse(sameTopic, conversation);
  const [newTopicLeadIn] = sortByLastUse(newTopic, conversation);
  return sortByLastUse(questions, conversation).map(question =>
    addLeadIn(
      question,
      relevantQuestions.includes(question) ? sameTopicLeadIn : newTopicLeadIn,
    ),
  );
}
