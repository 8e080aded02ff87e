import type { SilenceData } from '../../../../functions/src/ai/prompts/silencePrompt';
import { createConversation, sortByLastUse } from './conversation';
import { findCurrentTopic, listTopics } from './nextQuestions';

export function createSilenceQuestion(data: SilenceData): string {
  const conversation = createConversation(data);
  const questions = [
    findCurrentTopic(conversation),
    ...listTopics(conversation),
  ].flatMap(topic => topic?.eitherOrQuestion ?? []);
  return sortByLastUse(questions, conversation)[0]!;
}
