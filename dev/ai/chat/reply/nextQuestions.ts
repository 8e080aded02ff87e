import { JOB } from '../english/wordClasses';
import { findTopic, TOPICS, type Topic } from '../topics';
import { sortByLastUse, type Conversation } from './conversation';

const NAME_QUESTION = "What's your name?";
const TRANSITIONS = ['So,', 'By the way,', 'Tell me,', "I'm curious,"];

/** Pairs a question with the words of a fact or a learner line that already answer it. */
const ANSWER_PATTERNS: [questionPattern: RegExp, answerPattern: RegExp][] = [
  [
    /your name/,
    /\bname is\b|\bcall me\b|^(?:\w+, )?I(?:'m| am) [A-Z]|^Name is/m,
  ],
  [
    /do for work/,
    new RegExp(`\\bwork(?:s|ing)? (?:as|at|in|for)\\b|\\b${JOB}`, 'i'),
  ],
  [/do you live/, /\b(?:lives? in|moved to)\b/i],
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

function isUnanswered(
  question: string,
  learnerText: string,
  { facts, recentLines }: Conversation,
): boolean {
  const learnerLines = recentLines.filter(line => line.speaker === 'user');
  const knownText = [...facts, ...learnerLines, { text: learnerText }]
    .map(({ text }) => text)
    .join('\n');
  return !ANSWER_PATTERNS.some(
    ([questionPattern, answerPattern]) =>
      questionPattern.test(question) && answerPattern.test(knownText),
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
  learnerText: string,
  conversation: Conversation,
): string[] {
  const topics = listTopics(conversation);
  const questions = [
    ...relevantQuestions,
    NAME_QUESTION,
    ...topics.flatMap(topic => topic.questions.slice(0, 1)),
    ...topics.map(topic => topic.eitherOrQuestion),
  ].filter(question => isUnanswered(question, learnerText, conversation));
  const [transition] = sortByLastUse(TRANSITIONS, conversation);
  return sortByLastUse(questions, conversation).map(question =>
    relevantQuestions.includes(question)
      ? question
      : `${transition} ${question.charAt(0).toLowerCase()}${question.slice(1)}`,
  );
}
