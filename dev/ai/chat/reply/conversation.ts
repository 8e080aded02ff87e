/** Derives the state of a session from the request, because the service stores nothing. */
import type { ConversationData } from '../../../../functions/src/ai/prompts/persona';

export interface Conversation extends ConversationData {
  companionTexts: string[];
  lastCompanionText: string;
}

/** Alternative wordings of the two halves of a reply, each in order of preference. */
export interface ReplyCandidates {
  reactions: string[];
  questions: string[];
}

export function createConversation(data: ConversationData): Conversation {
  const companionTexts = data.recentLines
    .filter(line => line.speaker === 'companion')
    .map(line => line.text);
  return {
    ...data,
    companionTexts,
    lastCompanionText: companionTexts.at(-1) ?? '',
  };
}

/** Orders `candidates` from the least to the most recently spoken. Unspoken ones keep their order. */
export function sortByLastUse(
  candidates: string[],
  { companionTexts }: Conversation,
): string[] {
  const spokenText = companionTexts.join('\n').toLowerCase();
  return candidates
    .map(text => ({ text, index: spokenText.lastIndexOf(text.toLowerCase()) }))
    .sort((first, second) => first.index - second.index)
    .map(({ text }) => text);
}
