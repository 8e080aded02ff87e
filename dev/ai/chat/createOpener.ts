import dayjs from 'dayjs';
import type { OpenerData } from '../../../functions/src/ai/prompts/openerPrompt';
import { removeDatePhrases } from '../../../functions/src/domain/datePhrases';
import { describeFact, findEventName, findLearnerName } from './factPhrases';
import { addLeadIn, LEAD_INS_BY_LEVEL } from './leadIns';
import { findTopic } from './topics';

const DEFAULT_QUESTION = 'How is your day going?';

function createGreeting({
  localTime,
  sessionCount,
  facts,
}: OpenerData): string {
  const partOfDay =
    localTime < '12:00'
      ? 'morning'
      : localTime < '18:00'
        ? 'afternoon'
        : 'evening';
  const greetings = [`Good ${partOfDay}`, 'Welcome back', 'Hi again'];
  const name = findLearnerName(facts);
  return `${greetings[sessionCount % greetings.length]}${name ? `, ${name}` : ''}!`;
}

function createFollowUp(
  { fact, timing }: NonNullable<OpenerData['followUp']>,
  localDate: string,
): string {
  const description = describeFact(removeDatePhrases(fact.text));
  const reminder = `You told me ${description ?? 'what was on your mind'}.`;
  const pastReminder = reminder
    .replace("you're", 'you were')
    .replace('you have', 'you had');
  const eventName = findEventName(fact.text);
  if (timing === 'upcoming') {
    const isTomorrow = dayjs(fact.eventDate).diff(localDate, 'day') === 1;
    return eventName
      ? `Ready for ${isTomorrow ? "tomorrow's" : 'the'} ${eventName}?`
      : `${reminder} Are you ready?`;
  }
  if (eventName) {
    return `How did the ${eventName} go?`;
  }
  return `${pastReminder} ${fact.category === 'concerns' ? 'How is that now?' : 'How did it go?'}`;
}

function createThemeQuestion({ theme, facts, level }: OpenerData): string {
  const topic = findTopic(theme);
  if (!topic) {
    return DEFAULT_QUESTION;
  }
  const [openingQuestion = DEFAULT_QUESTION, nextQuestion = DEFAULT_QUESTION] =
    topic.questions;
  const fact = facts.find(
    ({ text }) =>
      /^(?:Likes|Works|Lives) /.test(text) && findTopic(text) === topic,
  );
  const description = fact && describeFact(fact.text);
  const [leadIn] = LEAD_INS_BY_LEVEL[level].sameTopic;
  return description
    ? `I remember ${description}. ${addLeadIn(nextQuestion, leadIn)}`
    : addLeadIn(openingQuestion, leadIn);
}

export function createOpener(data: OpenerData): string {
  if (data.isFirstSession) {
    return DEFAULT_QUESTION;
  }
  const question = data.followUp
    ? createFollowUp(data.followUp, data.localDate)
    : createThemeQuestion(data);
  return `${createGreeting(data)} ${question}`;
}
